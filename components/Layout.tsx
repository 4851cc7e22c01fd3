import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../constants/tokens';
import { useWindowLayout } from './windowLayout';

type LayoutProps = ViewProps & {
  gap?: 'none' | 'xs' | 'sm' | 'md' | 'lg';
  /** Takes the remaining space of its parent and lets its text wrap. */
  isFlexible?: boolean;
};

export function Column({ gap = 'md', isFlexible, style, ...viewProps }: LayoutProps) {
  return <View style={[styles[gap], isFlexible && styles.flexible, style]} {...viewProps} />;
}

type RowProps = LayoutProps & {
  /** `spread` pushes the children apart and wraps them when they do not fit. `center` wraps under large text. */
  alignment?: 'center' | 'top' | 'wrap' | 'spread';
};

export function Row({ gap = 'md', alignment = 'center', isFlexible, style, ...viewProps }: RowProps) {
  const fittedAlignment = useWindowLayout().hasLargeText && alignment === 'center' ? 'wrap' : alignment;
  return <View style={[styles[fittedAlignment], styles[gap], isFlexible && styles.flexible, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
  flexible: { flex: 1 },
  center: { flexDirection: 'row', alignItems: 'center' },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap' },
  spread: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', justifyContent: 'space-between' },
});
