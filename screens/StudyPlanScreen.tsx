import { useState } from 'react';

import { Card, ListCard } from '../components/Card';
import { ChipButton } from '../components/ChipButton';
import { Deferred } from '../components/Deferred';
import { Glyph } from '../components/Glyph';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { LiveText } from '../components/LiveText';
import { MonthGrid } from '../components/MonthGrid';
import { PillButton } from '../components/PillButton';
import { SectionTitle } from '../components/SectionTitle';
import { Typography } from '../components/Typography';
import { getScopeIcon } from '../constants/scopeIcons';
import { useBank, useDispatch } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLearner } from '../hooks/useLearner';
import { planStrings } from '../i18n/coach';
import { commonStrings } from '../i18n/common';
import { formatMonth, formatWeekdayDate } from '../i18n/format';
import { TEST_IDS, type TestId } from '../study/bank';
import { getMonthStart, listMonthWeeks, toLocalDate } from '../study/day';
import { updateSettings } from '../study/settings';
import { Page } from './parts/Page';

export function StudyPlanScreen() {
  const navigation = useAppNavigation();
  const bank = useBank();
  const dispatch = useDispatch();
  const { learner, today } = useLearner();
  const { testIds, testDate } = learner.settings;
  const [month, setMonth] = useState(getMonthStart(testDate && testDate > today ? testDate : today));

  function toggleTest(toggledId: TestId): void {
    const nextIds = TEST_IDS.filter((id) => (id === toggledId ? !testIds.includes(id) : testIds.includes(id)));
    if (nextIds.length > 0) dispatch(updateSettings, { testIds: nextIds });
  }

  return (
    <Page title={planStrings.title} footer={<PillButton label={commonStrings.done} onPress={navigation.goBack} />}>
      <SectionTitle title={planStrings.testsHeading} caption={planStrings.testsHint} />
      <ListCard>
        {bank.tests.map(({ id, name }) => (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={testIds.includes(id)}
            icon={getScopeIcon(id)}
            title={name}
            trailing={<Glyph name={testIds.includes(id) ? 'checkbox' : 'square-outline'} tone="accent" size={26} />}
            onPress={() => toggleTest(id)}
          />
        ))}
      </ListCard>

      <SectionTitle title={planStrings.dateHeading} caption={planStrings.dateHint} />
      <Deferred>
        <Card>
          <Row gap="none">
            <IconButton
              icon="chevron-back"
              label={planStrings.previousMonth}
              isDisabled={month <= today}
              onPress={() => setMonth(getMonthStart(month, -1))}
            />
            <Column isFlexible>
              <LiveText variant="label" isCentered>
                {formatMonth(toLocalDate(month))}
              </LiveText>
            </Column>
            <IconButton
              icon="chevron-forward"
              label={planStrings.nextMonth}
              onPress={() => setMonth(getMonthStart(month, 1))}
            />
          </Row>
          <MonthGrid
            weeks={listMonthWeeks(month).map((week) => week.map((day) => day && { day, date: toLocalDate(day) }))}
            today={today}
            selectedDay={testDate}
            onSelect={(day) => dispatch(updateSettings, { testDate: day })}
          />
          {testDate !== null && (
            <>
              <Typography variant="label" isCentered>
                {planStrings.chosenDate(formatWeekdayDate(toLocalDate(testDate)))}
              </Typography>
              <ChipButton label={planStrings.clearDate} onPress={() => dispatch(updateSettings, { testDate: null })} />
            </>
          )}
        </Card>
      </Deferred>
    </Page>
  );
}
