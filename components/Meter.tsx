import { View } from 'react-native';

import type { Tone } from '../constants/palette';
import { RADIUS } from '../constants/tokens';
import { createStyleHook, usePalette } from '../hooks/usePalette';

type MeterProps = {
  value: number;
  max: number;
  /** Omit it where adjacent text states the same figure: the bar is then hidden from screen readers. */
  label?: string;
  tone?: Tone;
};

export function Meter({ value, max, label, tone = 'accent' }: MeterProps) {
  const styles = useStyles();
  const fill = (
    <View style={[styles.fill, { width: `${Math.min(1, value / max) * 100}%`, backgroundColor: usePalette()[tone] }]} />
  );
  if (label === undefined) return <View style={styles.track}>{fill}</View>;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      {fill}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { alignSelf: 'stretch', height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.hairline },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
