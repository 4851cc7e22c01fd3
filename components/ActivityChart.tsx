import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../hooks/usePalette';
import { progressStrings } from '../i18n/progress';
import type { DayActivity } from '../study/learner';
import { countMatches, sumValues } from '../utils/collections';
import { Card } from './Card';
import { Row } from './Layout';
import { LegendItem } from './LegendItem';
import { Typography } from './Typography';

const CHART_HEIGHT = 96;
const BAR_PITCH = 10;
const BAR_WIDTH = 7;
const MIN_BAR_HEIGHT = 3;

type ActivityChartProps = { days: DayActivity[]; firstDayLabel: string };

/** Draws all bars of one series as a single path. */
function createBarPath(heights: number[]): string {
  return heights
    .map((height, index) => `M${index * BAR_PITCH} ${CHART_HEIGHT}v${-height}h${BAR_WIDTH}v${height}z`)
    .join('');
}

export function ActivityChart({ days, firstDayLabel }: ActivityChartProps) {
  const palette = usePalette();
  const answerCounts = days.map((day) => day.questionsAnswered);
  const totalCounts = days.map((day) => day.questionsAnswered + day.cardsReviewed);
  const maxCount = Math.max(...totalCounts);
  const toHeight = (count: number) => (count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * CHART_HEIGHT));
  const chartWidth = (days.length - 1) * BAR_PITCH + BAR_WIDTH;

  return (
    <Card>
      <Typography variant="label">
        {progressStrings.activitySummary(
          sumValues(answerCounts),
          sumValues(days.map((day) => day.cardsReviewed)),
          countMatches(days, (day) => day.isActive),
        )}
      </Typography>
      <View aria-hidden>
        <Svg
          viewBox={`0 0 ${chartWidth} ${CHART_HEIGHT}`}
          preserveAspectRatio="none"
          width="100%"
          height={CHART_HEIGHT}
        >
          <Path d={createBarPath(days.map(() => MIN_BAR_HEIGHT))} fill={palette.hairline} />
          <Path d={createBarPath(totalCounts.map(toHeight))} fill={palette.amber} />
          <Path d={createBarPath(answerCounts.map(toHeight))} fill={palette.accent} />
        </Svg>
        <Row alignment="spread">
          <Typography variant="caption" tone="secondary">
            {firstDayLabel}
          </Typography>
          <Typography variant="caption" tone="secondary">
            {progressStrings.today}
          </Typography>
        </Row>
      </View>
      <Row alignment="wrap" aria-hidden>
        <LegendItem label={progressStrings.answers} swatchStyle={{ backgroundColor: palette.accent }} />
        <LegendItem label={progressStrings.cards} swatchStyle={{ backgroundColor: palette.amber }} />
      </Row>
    </Card>
  );
}
