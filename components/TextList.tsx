import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { Column, Row } from './Layout';
import { Typography } from './Typography';
import { useWindowLayout } from './windowLayout';

export function BulletItem({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { hasLargeText } = useWindowLayout();
  return (
    <Row alignment="top" gap={hasLargeText ? 'xs' : 'sm'}>
      <Typography variant="stem" tone="accent" aria-hidden style={styles.bullet}>
        •
      </Typography>
      <Column isFlexible>{children}</Column>
    </Row>
  );
}

export function NumberedItem({ number, children }: { number: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row alignment="top">
      <View style={styles.number}>
        <Typography variant="tag" tone="onFill" isCentered>
          {number}
        </Typography>
      </View>
      <Column gap="none" isFlexible>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  bullet: { flexShrink: 0 },
  number: { minWidth: 24, padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: palette.accentFill },
}));
