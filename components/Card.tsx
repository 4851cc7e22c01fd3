import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { Touchable, type TouchableProps } from './Touchable';
import { useWindowLayout } from './windowLayout';

function usePaddedCardStyle() {
  const styles = useStyles();
  return [styles.card, useWindowLayout().hasLargeText ? styles.largeTextPadded : styles.padded];
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[usePaddedCardStyle(), style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  return <Touchable style={[usePaddedCardStyle(), style]} {...touchableProps} />;
}

/** A card of edge-to-edge rows with a hairline between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { backgroundColor: palette.surface, borderRadius: RADIUS.card, boxShadow: `0 4px 12px ${palette.shadow}` },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  largeTextPadded: { padding: SPACE.md, gap: SPACE.md },
  divider: { height: 1, marginHorizontal: SPACE.lg, backgroundColor: palette.hairline },
}));
