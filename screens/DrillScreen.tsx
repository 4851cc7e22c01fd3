import { useState } from 'react';

import { Card } from '../components/Card';
import { Column, Row } from '../components/Layout';
import { LiveRegion } from '../components/LiveRegion';
import { OptionCard } from '../components/OptionCard';
import { PillButton } from '../components/PillButton';
import { NumberedItem } from '../components/TextList';
import { Typography } from '../components/Typography';
import { useServices } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLessons } from '../hooks/useLessons';
import { useQuestionScroll } from '../hooks/useQuestionScroll';
import { useTapGuard } from '../hooks/useTapGuard';
import { commonStrings } from '../i18n/common';
import { drillStrings, learnStrings } from '../i18n/learn';
import type { RouteProps } from '../navigation/routes';
import { chooseDrillStep, startDrillRound } from '../study/drill';
import { sumValues } from '../utils/collections';
import { NotFoundScreen } from './NotFoundScreen';
import { Page } from './parts/Page';

export function DrillScreen({ route }: RouteProps<'Drill'>) {
  const navigation = useAppNavigation();
  const { random } = useServices();
  const drill = useLessons().drills.find(({ id }) => id === route.params.drillId);

  const createPartState = (index: number) => ({
    partIndex: index,
    round: startDrillRound(drill?.parts[index]?.steps.length ?? 0, random),
  });
  const [{ partIndex, round }, setPartState] = useState(() => createPartState(0));
  const promptKey = `${partIndex}:${round.orderedCount}`;
  const isTapGuarded = useTapGuard(promptKey);
  const { scrollRef, stemRef } = useQuestionScroll(promptKey);

  const part = drill?.parts[partIndex];
  if (!drill || !part) return <NotFoundScreen />;

  const isComplete = round.remainingIndexes.length === 0;
  const isLastPart = partIndex === drill.parts.length - 1;
  const earlierStepCount = sumValues(drill.parts.slice(0, partIndex).map(({ steps }) => steps.length));
  const prompt = round.orderedCount === 0 ? drillStrings.firstPrompt : drillStrings.nextPrompt;

  function chooseStep(stepIndex: number): void {
    if (!isTapGuarded()) setPartState({ partIndex, round: chooseDrillStep(round, stepIndex) });
  }

  /** An `index` past the last part leaves the drill. */
  function goToPart(index: number): void {
    if (isTapGuarded()) return;
    if (drill?.parts[index]) setPartState(createPartState(index));
    else navigation.goBack();
  }

  const orderedSteps = round.orderedCount > 0 && (
    <Card>
      {part.steps.slice(0, round.orderedCount).map((step, index) => (
        <NumberedItem key={step.text} number={earlierStepCount + index + 1}>
          <Typography variant="label" testID="ordered-step">
            {step.text}
          </Typography>
          {(isComplete || index === round.orderedCount - 1) && (
            <Typography variant="caption" tone="secondary">
              {step.reason}
            </Typography>
          )}
        </NumberedItem>
      ))}
    </Card>
  );

  const footer = isComplete && (
    <Row alignment="wrap" gap="sm">
      <PillButton variant="outlined" label={commonStrings.tryAgain} onPress={() => goToPart(partIndex)} isFlexible />
      <PillButton
        label={isLastPart ? commonStrings.done : drillStrings.nextPart}
        onPress={() => goToPart(partIndex + 1)}
        isFlexible
      />
    </Row>
  );

  return (
    <Page title={learnStrings.drills} footer={footer} scrollRef={scrollRef} managesFocus>
      <Column gap="none">
        <Typography variant="section" headingLevel={2}>
          {drill.title}
        </Typography>
        {drill.parts.length > 1 && (
          <Typography variant="caption" tone="secondary">
            {drillStrings.part(partIndex + 1, drill.parts.length, part.title)}
          </Typography>
        )}
      </Column>
      {!isComplete && orderedSteps}
      <Typography ref={stemRef} variant="stem" tone={isComplete ? 'right' : 'ink'}>
        {isComplete ? drillStrings.result(round.mistakeCount) : prompt}
      </Typography>
      {/* With every reason shown, the list would push the result off the screen. */}
      {isComplete && orderedSteps}
      <Column gap="sm">
        {round.remainingIndexes.map((stepIndex) => (
          <OptionCard
            key={stepIndex}
            text={part.steps[stepIndex]?.text ?? ''}
            state={stepIndex === round.wrongIndex ? 'wrong' : 'idle'}
            resultLabel={stepIndex === round.wrongIndex ? drillStrings.tooEarly : undefined}
            onPress={() => chooseStep(stepIndex)}
            testID="drill-step"
          />
        ))}
        <Typography variant="caption" tone="secondary">
          {commonStrings.source(drill.sourceRef)}
        </Typography>
      </Column>
      <LiveRegion
        message={round.wrongIndex === null ? '' : `${part.steps[round.wrongIndex]?.text}. ${drillStrings.tooEarly}`}
      />
    </Page>
  );
}
