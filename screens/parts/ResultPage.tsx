import type { ComponentProps, ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { type Figure, FigureStrip } from '../../components/FigureStrip';
import { PillButton } from '../../components/PillButton';
import { ScoreDial } from '../../components/ScoreDial';
import { SlantedBanner } from '../../components/SlantedBanner';
import { Typography } from '../../components/Typography';
import type { Tone } from '../../constants/palette';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTapGuard } from '../../hooks/useTapGuard';
import { commonStrings } from '../../i18n/common';
import { formatPercent } from '../../i18n/format';
import { practiceStrings } from '../../i18n/practice';
import type { SessionItem } from '../../study/session';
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
  children: ReactNode;
};

/** The layout that a set's summary and an exam's result share. */
export function ResultPage({ title, banner, percent, tone, figures, missedItems, children }: ResultPageProps) {
  const navigation = useAppNavigation();
  const { launchSet, replaceDialog } = useSetLauncher();
  const isTapGuarded = useTapGuard(title);
  const questionIds = missedItems.map((item) => item.question.id);

  function practiceMisses(): void {
    if (!isTapGuarded()) launchSet({ questionIds, isShuffled: true, filter: 'missed' });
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
      {questionIds.length > 0 && <PillButton label={practiceStrings.practiceMisses} onPress={practiceMisses} />}
      <PillButton
        variant={questionIds.length > 0 ? 'outlined' : 'filled'}
        label={commonStrings.goHome}
        onPress={goHome}
      />
      <Deferred>{children}</Deferred>
      {replaceDialog}
    </Page>
  );
}
