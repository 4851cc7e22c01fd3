import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../constants/tokens';
import { Row } from './Layout';
import { StatusChip } from './StatusChip';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type TestHeadingProps = { name: string; actionLabel: string; onPress: () => void };

export function TestHeading({ name, actionLabel, onPress }: TestHeadingProps) {
  return (
    <Touchable onPress={onPress} style={styles.heading}>
      <Row alignment="spread" gap="xs">
        <Typography variant="section">{name}</Typography>
        <StatusChip tone="accent">{actionLabel}</StatusChip>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderRadius: RADIUS.card },
});
