import { BadgeMedal } from '../../components/BadgeMedal';
import { Card } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { Column, Row } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { Typography } from '../../components/Typography';
import { useNewBadges } from '../../hooks/useNewBadges';
import { badgeStrings } from '../../i18n/progress';

export function BadgeCelebration() {
  const badges = useNewBadges();
  if (badges.length === 0) return null;
  return (
    <Card testID="new-badges">
      <Row>
        <StatusChip tone="amber" icon="sparkles">
          {badgeStrings.celebration(badges.length)}
        </StatusChip>
      </Row>
      {badges.map((badge) => (
        <Row key={badge.id}>
          <Entrance motion="pop">
            <BadgeMedal badgeId={badge.id} isEarned />
          </Entrance>
          <Column gap="none" isFlexible>
            <Typography variant="section">{badge.name}</Typography>
            <Typography tone="secondary">{badge.description}</Typography>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
