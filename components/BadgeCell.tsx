import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/tokens';
import { commonStrings } from '../i18n/common';
import { formatShortDate } from '../i18n/format';
import { badgeStrings } from '../i18n/progress';
import type { BadgeProgress } from '../study/badges';
import type { BadgeDef } from '../study/bank';
import type { BadgeAward } from '../study/learner';
import { BadgeMedal } from './BadgeMedal';
import { Card } from './Card';
import { Meter } from './Meter';
import { Typography } from './Typography';

type BadgeCellProps = { badge: BadgeDef; award: BadgeAward | undefined; progress: BadgeProgress };

export function BadgeCell({ badge, award, progress }: BadgeCellProps) {
  const describeProgress = progress.unit === 'percent' ? badgeStrings.percentProgress : commonStrings.fraction;
  return (
    <Card accessible testID={`badge-${badge.id}`} style={styles.cell}>
      <BadgeMedal badgeId={badge.id} isEarned={award !== undefined} />
      <View style={styles.text}>
        <Typography variant="label" isCentered>
          {badge.name}
        </Typography>
        <Typography variant="caption" tone="secondary" isCentered>
          {badge.description}
        </Typography>
      </View>
      {!award && <Meter value={progress.current} max={progress.target} />}
      <Typography variant="tag" tone={award ? 'right' : 'secondary'} isCentered>
        {award
          ? badgeStrings.earnedOn(formatShortDate(new Date(award.earnedAt)))
          : badgeStrings.locked(describeProgress(progress.current, progress.target))}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignItems: 'center', padding: SPACE.md, gap: SPACE.sm },
  text: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
});
