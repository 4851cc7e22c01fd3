import { useState } from 'react';
import { View } from 'react-native';

import { LiveRegion } from '../components/LiveRegion';
import { OptionList } from '../components/OptionList';
import { PositionMeter } from '../components/PositionMeter';
import { StepButtons } from '../components/StepButtons';
import { Typography } from '../components/Typography';
import { useBank, useDispatch, useServices } from '../hooks/useAppContext';
import { useQuestionScroll } from '../hooks/useQuestionScroll';
import { useReadAloud } from '../hooks/useReadAloud';
import { useTapGuard } from '../hooks/useTapGuard';
import { coachStrings } from '../i18n/coach';
import { commonStrings } from '../i18n/common';
import { questionStrings } from '../i18n/practice';
import { getScopeName } from '../study/bank';
import type { PracticeSet } from '../study/learner';
import { advanceSet, answerQuestion, markQuestionAssisted } from '../study/practice';
import { requireSessionItem } from '../study/session';
import { BookmarkButton } from './parts/BookmarkButton';
import { describeExplanation, getVerdict } from './parts/describeAnswer';
import { ExplanationCard } from './parts/ExplanationCard';
import { LinkedText } from './parts/LinkedText';
import { Page } from './parts/Page';
import { StemCard } from './parts/StemCard';

export function QuestionScreen({ set }: { set: PracticeSet }) {
  const bank = useBank();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const [lookBackCount, setLookBackCount] = useState(0);

  const item = requireSessionItem(set, bank, set.currentIndex - lookBackCount);
  const { question, index } = item;
  const isAnswered = item.chosenIndex !== null;
  const isTapGuarded = useTapGuard(question.id);
  const readAloud = useReadAloud(question.id);
  const { scrollRef, stemRef, measureViewport, measureOptions, revealExplanation } = useQuestionScroll(question.id);

  function chooseOption(optionIndex: number): void {
    if (isTapGuarded()) return;
    const { settings } = dispatch(answerQuestion, question.id, optionIndex);
    readAloud.stop();
    if (!settings.sound) return;
    const isCorrect = optionIndex === question.correctIndex;
    haptics.signalAnswer(isCorrect);
    if (readAloud.hasSpoken()) readAloud.speak(questionStrings.verdicts[isCorrect ? 'correct' : 'wrong']);
  }

  function goToPrevious(): void {
    if (!isTapGuarded()) setLookBackCount(lookBackCount + 1);
  }

  function goToNext(): void {
    if (isTapGuarded()) return;
    if (lookBackCount > 0) setLookBackCount(lookBackCount - 1);
    else dispatch(advanceSet, question.id);
  }

  return (
    <Page
      title={commonStrings.drawer.Practice}
      trailing={<BookmarkButton questionId={question.id} />}
      scrollRef={scrollRef}
      onScrollLayout={measureViewport}
      managesFocus
      footer={
        <StepButtons
          hasPrevious={index > 0}
          onPrevious={goToPrevious}
          nextLabel={commonStrings.next}
          isNextDisabled={!isAnswered}
          onNext={goToNext}
        />
      }
    >
      <PositionMeter
        position={index + 1}
        count={set.questionIds.length}
        describePosition={commonStrings.questionPosition}
      />
      {index === 0 && set.studyNextReason && (
        <Typography variant="caption" tone="secondary">
          {coachStrings.studyNextReason(set.studyNextReason, getScopeName(bank, set.studyNextReason.testId))}
        </Typography>
      )}
      <StemCard item={item} caption={getScopeName(bank, question.topicId)} readAloud={readAloud}>
        <LinkedText
          ref={stemRef}
          variant="stem"
          text={question.stem}
          hidesDiagrams={!isAnswered}
          onTermOpen={isAnswered ? undefined : () => dispatch(markQuestionAssisted, question.id)}
          testID="stem"
        />
      </StemCard>
      <View onLayout={measureOptions}>
        <OptionList item={item} mode={isAnswered ? 'revealed' : 'open'} onChoose={chooseOption} />
      </View>
      {isAnswered && (
        <ExplanationCard
          key={question.id}
          item={item}
          readAloud={readAloud}
          onLayout={lookBackCount === 0 ? revealExplanation : undefined}
        />
      )}
      <LiveRegion
        message={isAnswered && lookBackCount === 0 ? `${getVerdict(item).label}. ${describeExplanation(item)}` : ''}
      />
    </Page>
  );
}
