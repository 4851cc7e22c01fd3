import { BadgeCell } from '../components/BadgeCell';
import { Deferred } from '../components/Deferred';
import { Grid } from '../components/Grid';
import { Meter } from '../components/Meter';
import { Typography } from '../components/Typography';
import { useBank } from '../hooks/useAppContext';
import { useLearner } from '../hooks/useLearner';
import { commonStrings } from '../i18n/common';
import { badgeStrings } from '../i18n/progress';
import { getBadgeProgress } from '../study/badges';
import { countMatches } from '../utils/collections';
import { Page } from './parts/Page';

/** Most of a small phone's screen, and a whole number of rows at every column count. */
const FIRST_PAINT_COUNT = 4;

export function BadgesScreen() {
  const bank = useBank();
  const { learner } = useLearner();
  const earnedCount = countMatches(bank.badges, ({ id }) => id in learner.badgeAwards);
  const cells = bank.badges.map((badge) => (
    <BadgeCell
      key={badge.id}
      badge={badge}
      award={learner.badgeAwards[badge.id]}
      progress={getBadgeProgress(learner, bank, badge)}
    />
  ));

  return (
    <Page title={commonStrings.drawer.Badges}>
      <Typography variant="heading" headingLevel={2}>
        {badgeStrings.earnedCount(earnedCount, bank.badges.length)}
      </Typography>
      <Meter value={earnedCount} max={bank.badges.length} />
      <Grid>{cells.slice(0, FIRST_PAINT_COUNT)}</Grid>
      <Deferred>
        <Grid>{cells.slice(FIRST_PAINT_COUNT)}</Grid>
      </Deferred>
    </Page>
  );
}
