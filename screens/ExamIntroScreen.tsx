import { useState } from 'react';
import { View } from 'react-native';

import { Card, ListCard } from '../components/Card';
import { Deferred } from '../components/Deferred';
import { Dialog } from '../components/Dialog';
import { FactCell } from '../components/FactCell';
import { Glyph } from '../components/Glyph';
import { Grid } from '../components/Grid';
import { ListRow } from '../components/ListRow';
import { PillButton } from '../components/PillButton';
import { SectionTitle } from '../components/SectionTitle';
import { NumberedItem } from '../components/TextList';
import { Typography } from '../components/Typography';
import { getScopeIcon } from '../constants/scopeIcons';
import { useBank, useDispatch } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useDialogState } from '../hooks/useDialogState';
import { useLearner } from '../hooks/useLearner';
import { commonStrings } from '../i18n/common';
import { examStrings } from '../i18n/exam';
import type { DrawerRoutes } from '../navigation/routes';
import { getScopeName, TEST_IDS } from '../study/bank';
import { countUnanswered, findOpenExam, startExam } from '../study/exam';
import { EXAM_LENGTHS, getPassCount, PASS_MARK_PERCENT } from '../study/examFormat';
import type { ExamSession } from '../study/learner';
import { getDefaultTestId } from '../study/settings';
import { Page } from './parts/Page';
import { ResumeExamRow } from './parts/ResumeExamRow';

export function ExamIntroScreen({ route }: { route: { params: DrawerRoutes['Exam'] } }) {
  const navigation = useAppNavigation();
  const bank = useBank();
  const dispatch = useDispatch();
  const { learner } = useLearner();
  const [testId, setTestId] = useState(
    TEST_IDS.find((id) => id === route.params?.testId) ?? getDefaultTestId(learner.settings),
  );
  const [isAskingToDiscard, setIsAskingToDiscard] = useDialogState(false);
  const openExam = findOpenExam(learner);
  const examLength = EXAM_LENGTHS[testId];

  function showExam(exam: ExamSession | undefined): void {
    setIsAskingToDiscard(false);
    if (exam) navigation.navigate('ExamSession', { examId: exam.id });
  }

  function startNewExam(): void {
    showExam(findOpenExam(dispatch(startExam, testId)));
  }

  function requestStart(): void {
    // The second tap of a double tap arrives while the new exam is already sliding in.
    if (!navigation.isFocused()) return;
    if (openExam) setIsAskingToDiscard(true);
    else startNewExam();
  }

  return (
    <Page
      title={commonStrings.drawer.Exam}
      footer={
        <PillButton label={examStrings.start} trailingIcon="arrow-forward" onPress={requestStart} testID="start" />
      }
    >
      {openExam && <ResumeExamRow exam={openExam} />}
      <Typography variant="heading" headingLevel={2}>
        {examStrings.chooseTest}
      </Typography>
      <View role="radiogroup" aria-label={examStrings.chooseTest}>
        <ListCard>
          {bank.tests.map(({ id, name }) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === testId}
              icon={getScopeIcon(id)}
              title={name}
              caption={examStrings.format(EXAM_LENGTHS[id], getPassCount(EXAM_LENGTHS[id]))}
              trailing={<Glyph name={id === testId ? 'radio-button-on' : 'radio-button-off'} tone="accent" size={24} />}
              onPress={() => setTestId(id)}
              testID={`exam-${id}`}
            />
          ))}
        </ListCard>
      </View>
      <Grid>
        <FactCell icon="help-circle-outline" label={examStrings.facts.questions} value={examLength} />
        <FactCell
          icon="ribbon-outline"
          label={examStrings.facts.passMark}
          value={examStrings.passMark(PASS_MARK_PERCENT, getPassCount(examLength))}
        />
        <FactCell icon="time-outline" label={examStrings.facts.timeLimit} value={examStrings.noTimeLimit} />
        <FactCell icon="bulb-outline" label={examStrings.facts.feedback} value={examStrings.feedbackAtEnd} />
      </Grid>
      <Deferred>
        <SectionTitle title={examStrings.rulesTitle} />
        <Card>
          {examStrings.rules(examLength, getScopeName(bank, testId)).map((rule, index) => (
            <NumberedItem key={rule} number={index + 1}>
              <Typography>{rule}</Typography>
            </NumberedItem>
          ))}
        </Card>
      </Deferred>

      {openExam && isAskingToDiscard && (
        <Dialog
          title={examStrings.inProgressTitle}
          message={examStrings.inProgressMessage(
            getScopeName(bank, openExam.testId),
            openExam.answers.length - countUnanswered(openExam),
            openExam.answers.length,
          )}
          onClose={() => setIsAskingToDiscard(false)}
        >
          <PillButton label={examStrings.resume} onPress={() => showExam(openExam)} />
          <PillButton variant="outlined" label={examStrings.discard} onPress={startNewExam} testID="confirm" />
        </Dialog>
      )}
    </Page>
  );
}
