import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../components/Card';
import { ChoiceGroup } from '../components/ChoiceGroup';
import { Typography } from '../components/Typography';
import { useBank } from '../hooks/useAppContext';
import { useLearner } from '../hooks/useLearner';
import { useLessons } from '../hooks/useLessons';
import { commonStrings } from '../i18n/common';
import { learnStrings } from '../i18n/learn';
import type { KeyNumberGroup } from '../study/lessons';
import { getDefaultTestId } from '../study/settings';
import { Page } from './parts/Page';

function KeyNumberCard({ group }: { group: KeyNumberGroup }) {
  return (
    <Card>
      <Typography variant="section" headingLevel={2}>
        {group.heading}
      </Typography>
      {group.rows.map(({ label, value }) => (
        <View key={label} accessible>
          <Typography>{label}</Typography>
          <Typography variant="stem" tone="accent">
            {value}
          </Typography>
        </View>
      ))}
      <Typography variant="caption" tone="secondary">
        {commonStrings.source(group.rows.map((row) => row.sourceRef).join('; '))}
      </Typography>
    </Card>
  );
}

export function KeyNumbersScreen() {
  const bank = useBank();
  const { settings } = useLearner().learner;
  const [testId, setTestId] = useState(getDefaultTestId(settings));
  const sheet = useLessons().keyNumbers.find((candidate) => candidate.testId === testId);

  return (
    <Page title={learnStrings.keyNumbers}>
      <ChoiceGroup
        label={learnStrings.testGroup}
        choices={bank.tests.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={testId}
        onSelect={setTestId}
      />
      {sheet?.groups.map((group) => (
        <KeyNumberCard key={group.heading} group={group} />
      ))}
    </Page>
  );
}
