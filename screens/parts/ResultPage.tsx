import type { ComponentProps, ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { type Figure, FigureStrip } from '../../components/FigureStrip';
import { PillButton } from '../../components/PillButton';
import { ScoreDial } from '../../components/ScoreDial';
import { SlantedBanner } from '../../components/SlantedBanner';
import { Typography } from '../../components/Typography';
import type { Tone } from '../../constants/palette';
import { useBank } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLearner } from '../../hooks/useLearner';
import { useTapGuard } from '../../hooks/useTapGuard';
import { commonStrings } from '../../i18n/common';
import { formatPercent } from '../../i18n/format';
import { homeStrings } from '../../i18n/home';
import { practiceStrings } from '../../i18n/practice';
import type { SessionItem } from '../../study/session';
import { createStudyNextRequest } from '../../study/studyNext';
import { BadgeCelebration } from './BadgeCelebration';
import { Page } from './Page';
import { useSetLauncher } from './useSetLauncher';

const DIAL_SIZE = 148;

type ResultPageProps = {
  title: string;
  banner: ComponentProps<typeof SlantedBanner>;
  percent: number;
  tone: Tone;
  figures: Figure[];
  missedItems: SessionItem[];
  /** Makes another Study next set the main action. */
  offersStudyNext?: boolean;
  children: ReactNode;
};

/** The layout that a set's summary and an exam's result share. */
export function ResultPage({
  title,
  banner,
  percent,
  tone,
  figures,
  missedItems,
  offersStudyNext,
  children,
}: ResultPageProps) {
  const navigation = useAppNavigation();
  const bank = useBank();
  const { learner, now } = useLearner();
  const { launchSet, replaceDialog } = useSetLauncher();
  const isTapGuarded = useTapGuard(title);
  const questionIds = missedItems.map((item) => item.question.id);

  function practiceMisses(): void {
    // This page shows the correct answers, also when an old result is reopened.
    if (!isTapGuarded())
      launchSet({ questionIds, isShuffled: true, filter: 'missed', assistedQuestionIds: questionIds });
  }

  function launchStudyNext(): void {
    if (!isTapGuarded()) launchSet(createStudyNextRequest(learner, bank, now));
  }

  function goHome(): void {
    if (!isTapGuarded()) navigation.goHome();
  }

  return (
    <Page title={title} banner={{ color: banner.gradient[0], content: <SlantedBanner {...banner} /> }}>
      <ScoreDial fraction={percent / 100} size={DIAL_SIZE} tone={tone}>
        <Typography variant="display" testID="score">
          {formatPercent(percent)}
        </Typography>
      </ScoreDial>
      <Card>
        <FigureStrip figures={figures} />
      </Card>
      <BadgeCelebration />
      {offersStudyNext && (
        <PillButton label={homeStrings.studyNext} trailingIcon="arrow-forward" onPress={launchStudyNext} />
      )}
      {questionIds.length > 0 && (
        <PillButton
          variant={offersStudyNext ? 'outlined' : 'filled'}
          label={practiceStrings.practiceMisses}
          onPress={practiceMisses}
        />
      )}
      <PillButton
        variant={offersStudyNext || questionIds.length > 0 ? 'outlined' : 'filled'}
        label={commonStrings.goHome}
        onPress={goHome}
      />
      <Deferred>{children}</Deferred>
      {replaceDialog}
    </Page>
  );
}
