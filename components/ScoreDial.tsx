import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '../constants/palette';
import { usePalette } from '../hooks/usePalette';
import { useFontScale } from './useFontScale';
import { useWindowLayout } from './windowLayout';

const RING_RADIUS = 44;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MAX_SCALE = 1.8;

type ScoreDialProps = { fraction: number; size: number; tone?: Tone; children?: ReactNode };

/** A ring filled clockwise to `fraction`. It grows with the system text size to keep `children` inside. */
export function ScoreDial({ fraction, size, tone = 'accent', children }: ScoreDialProps) {
  const palette = usePalette();
  const scaledSize = size * Math.min(MAX_SCALE, Math.max(1, useFontScale()));
  // Under large text it takes a line of its own, which leaves the whole width to the text that was beside it.
  const width = useWindowLayout().hasLargeText ? '100%' : scaledSize;
  const ring = { cx: 50, cy: 50, r: RING_RADIUS, strokeWidth: 10, fill: 'none' };
  return (
    <View style={[styles.dial, { width, height: scaledSize }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%">
          <Circle {...ring} stroke={palette.hairline} />
          {fraction > 0 && (
            <Circle
              {...ring}
              stroke={palette[tone]}
              strokeLinecap="round"
              strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
              transform="rotate(-90 50 50)"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' } });
