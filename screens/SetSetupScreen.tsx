import { useState } from 'react';

import { Card, ListCard } from '../components/Card';
import { type Choice, ChoiceGroup } from '../components/ChoiceGroup';
import { Deferred } from '../components/Deferred';
import { EmptyNotice } from '../components/EmptyNotice';
import { Column, Row } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { PagedList } from '../components/PagedList';
import { PillButton } from '../components/PillButton';
import { SectionTitle } from '../components/SectionTitle';
import { StatusChip } from '../components/StatusChip';
import { NumberedItem } from '../components/TextList';
import { Typography } from '../components/Typography';
import { useBank } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLearner } from '../hooks/useLearner';
import { commonStrings } from '../i18n/common';
import { practiceStrings } from '../i18n/practice';
import type { RouteProps } from '../navigation/routes';
import { ALL_TOPICS, findScopeName, listScopeQuestions } from '../study/bank';
import { QUESTION_FILTERS } from '../study/learner';
import { DEFAULT_SET_SIZE } from '../study/practice';
import { filterQuestions } from '../study/statistics';
import { NotFoundScreen } from './NotFoundScreen';
import { Page } from './parts/Page';
import { useSetLauncher } from './parts/useSetLauncher';

const SIZE_CHOICES: Choice<number | undefined>[] = [
  ...[DEFAULT_SET_SIZE, 20].map((value) => ({ value, label: String(value) })),
  { value: undefined, label: practiceStrings.allRemaining },
];

const ORDER_CHOICES: Choice<boolean>[] = [
  { value: true, label: practiceStrings.shuffled },
  { value: false, label: practiceStrings.inOrder },
];

export function SetSetupScreen({ route }: RouteProps<'SetSetup'>) {
  const navigation = useAppNavigation();
  const bank = useBank();
  const { learner } = useLearner();
  const { launchSet, replaceDialog } = useSetLauncher();
  const [size, setSize] = useState<number | undefined>(DEFAULT_SET_SIZE);
  const [isShuffled, setIsShuffled] = useState(true);

  const { scopeId } = route.params;
  const scopeName = scopeId === ALL_TOPICS ? commonStrings.allTopics : findScopeName(bank, scopeId);
  if (!scopeName) return <NotFoundScreen />;

  const filter = QUESTION_FILTERS.find((candidate) => candidate === route.params.filter) ?? 'all';
  const topicId = bank.topics.find((topic) => topic.id === scopeId)?.id;
  const questions = filterQuestions(learner, listScopeQuestions(bank, scopeId), filter);
  const startSet = () => launchSet({ questionIds: questions.map(({ id }) => id), size, isShuffled, topicId, filter });

  return (
    <Page
      title={practiceStrings.setupTitle}
      footer={
        questions.length > 0 && (
          <PillButton label={commonStrings.start} trailingIcon="arrow-forward" onPress={startSet} testID="start" />
        )
      }
    >
      <Row alignment="spread" gap="xs">
        <Typography variant="heading" headingLevel={2}>
          {scopeName}
        </Typography>
        {filter !== 'all' && <StatusChip tone="amber">{practiceStrings.filters[filter]}</StatusChip>}
      </Row>
      {topicId !== undefined && (
        <ListCard>
          <ListRow
            icon="book-outline"
            title={practiceStrings.primerTitle}
            caption={practiceStrings.primerCaption}
            onPress={() => navigation.navigate('Primer', { topicId })}
          />
        </ListCard>
      )}
      {questions.length === 0 ? (
        <EmptyNotice icon="search" title={practiceStrings.noMatches}>
          <PillButton
            label={practiceStrings.showAll}
            onPress={() => navigation.navigate('SetSetup', { scopeId, filter: 'all' })}
          />
        </EmptyNotice>
      ) : (
        <>
          <Column gap="sm">
            <Typography variant="label">{practiceStrings.sizeGroup}</Typography>
            <ChoiceGroup
              label={practiceStrings.sizeGroup}
              choices={SIZE_CHOICES}
              selectedValue={size}
              onSelect={setSize}
            />
          </Column>
          <Column gap="sm">
            <Typography variant="label">{practiceStrings.orderGroup}</Typography>
            <ChoiceGroup
              label={practiceStrings.orderGroup}
              choices={ORDER_CHOICES}
              selectedValue={isShuffled}
              onSelect={setIsShuffled}
            />
          </Column>
          <SectionTitle title={practiceStrings.matching(questions.length)} />
          <Deferred>
            <PagedList
              items={questions}
              renderItems={(visibleQuestions) => (
                <Card>
                  {visibleQuestions.map((question, index) => (
                    <NumberedItem key={question.id} number={index + 1}>
                      <Typography testID="matching-question">{question.stem}</Typography>
                    </NumberedItem>
                  ))}
                </Card>
              )}
            />
          </Deferred>
        </>
      )}
      {replaceDialog}
    </Page>
  );
}
