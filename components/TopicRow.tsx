import { getScopeIcon } from '../constants/scopeIcons';
import { formatPercent } from '../i18n/format';
import { practiceStrings } from '../i18n/practice';
import type { Topic } from '../study/bank';
import type { ScopeStatistics } from '../study/statistics';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { Meter } from './Meter';
import { Typography } from './Typography';

export function ScopeFigures({ statistics }: { statistics: ScopeStatistics }) {
  const { practicedCount, isExamOnly, totalCount, accuracyPercent } = statistics;
  const describeAccuracy = isExamOnly ? practiceStrings.examOnlyAccuracy : practiceStrings.accuracy;
  return (
    <Row alignment="spread" gap="xs">
      <Typography variant="caption" tone="secondary">
        {practiceStrings.answered(practicedCount, totalCount)}
      </Typography>
      <Typography variant="caption" tone="secondary">
        {describeAccuracy(formatPercent(accuracyPercent))}
      </Typography>
    </Row>
  );
}

type TopicRowProps = { topic: Topic; statistics: ScopeStatistics; note?: string; onPress: () => void; testID?: string };

export function TopicRow({ topic, statistics, note, onPress, testID }: TopicRowProps) {
  return (
    <ListRow icon={getScopeIcon(topic.id)} title={topic.name} trailing={false} onPress={onPress} testID={testID}>
      <ScopeFigures statistics={statistics} />
      <Meter value={statistics.practicedCount} max={statistics.totalCount} />
      {note !== undefined && (
        <Typography variant="chip" tone="accent">
          {note}
        </Typography>
      )}
    </ListRow>
  );
}
