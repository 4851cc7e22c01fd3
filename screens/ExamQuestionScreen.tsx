import { useState } from 'react';

import { Dialog } from '../components/Dialog';
import { OptionList } from '../components/OptionList';
import { PillButton } from '../components/PillButton';
import { PositionMeter } from '../components/PositionMeter';
import { QuestionGrid } from '../components/QuestionGrid';
import { StepButtons } from '../components/StepButtons';
import { Typography } from '../components/Typography';
import { useBank, useDispatch } from '../hooks/useAppContext';
import { useQuestionScroll } from '../hooks/useQuestionScroll';
import { useReadAloud } from '../hooks/useReadAloud';
import { useTapGuard } from '../hooks/useTapGuard';
import { commonStrings } from '../i18n/common';
import { examStrings } from '../i18n/exam';
import { getScopeName } from '../study/bank';
import { chooseExamAnswer, countUnanswered, goToExamQuestion, submitExam } from '../study/exam';
import type { ExamSession } from '../study/learner';
import { requireSessionItem } from '../study/session';
import { countMatches } from '../utils/collections';
import { ExamClock } from './parts/ExamClock';
import { type ExamDialog, ExamToolbar } from './parts/ExamToolbar';
import { Page } from './parts/Page';
import { StemCard } from './parts/StemCard';

export function ExamQuestionScreen({ exam }: { exam: ExamSession }) {
  const bank = useBank();
  const dispatch = useDispatch();
  const [openDialog, setOpenDialog] = useState<ExamDialog | null>(null);

  const item = requireSessionItem(exam, bank, exam.currentIndex);
  const { question, index } = item;
  const isLastQuestion = index === exam.questionIds.length - 1;
  const flaggedCount = countMatches(exam.flagged, Boolean);
  const isTapGuarded = useTapGuard(`${question.id}:${openDialog}`);
  const readAloud = useReadAloud(question.id);
  const { scrollRef, stemRef } = useQuestionScroll(question.id);

  const closeDialog = () => setOpenDialog(null);

  function chooseOption(optionIndex: number): void {
    if (!isTapGuarded()) dispatch(chooseExamAnswer, question.id, optionIndex);
  }

  function goToQuestion(targetIndex: number): void {
    closeDialog();
    dispatch(goToExamQuestion, targetIndex);
  }

  function goToPrevious(): void {
    if (!isTapGuarded()) goToQuestion(index - 1);
  }

  function goToNext(): void {
    if (isTapGuarded()) return;
    if (isLastQuestion) setOpenDialog('submit');
    else goToQuestion(index + 1);
  }

  return (
    <Page
      title={commonStrings.drawer.Exam}
      // Pausing saves the clock, so the submitted exam has its exact time.
      trailing={<ExamClock examId={exam.id} isPaused={openDialog === 'submit'} />}
      scrollRef={scrollRef}
      managesFocus
      footer={
        <StepButtons
          hasPrevious={index > 0}
          onPrevious={goToPrevious}
          nextLabel={isLastQuestion ? examStrings.finish : commonStrings.next}
          onNext={goToNext}
        />
      }
    >
      <PositionMeter
        position={index + 1}
        count={exam.questionIds.length}
        describePosition={commonStrings.questionPosition}
      />
      <ExamToolbar isFlagged={exam.flagged[index] === true} onOpenDialog={setOpenDialog} />
      <StemCard item={item} caption={getScopeName(bank, exam.testId)} readAloud={readAloud}>
        <Typography ref={stemRef} variant="stem" testID="stem">
          {question.stem}
        </Typography>
      </StemCard>
      <OptionList item={item} mode="exam" onChoose={chooseOption} />

      {openDialog === 'navigator' && (
        <Dialog title={examStrings.navigator} onClose={closeDialog}>
          <QuestionGrid exam={exam} onSelect={goToQuestion} />
        </Dialog>
      )}
      {openDialog === 'submit' && (
        <Dialog
          title={examStrings.submitTitle}
          message={examStrings.unansweredMessage(countUnanswered(exam))}
          onClose={closeDialog}
        >
          {flaggedCount > 0 && <Typography>{examStrings.flaggedMessage(flaggedCount)}</Typography>}
          <PillButton label={examStrings.submitConfirm} onPress={() => dispatch(submitExam)} testID="confirm" />
          <PillButton variant="outlined" label={examStrings.keepWorking} onPress={closeDialog} />
        </Dialog>
      )}
    </Page>
  );
}
