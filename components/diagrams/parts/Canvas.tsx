import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Deferred } from '../../Deferred';

export const CANVAS_WIDTH = 300;

type CanvasProps = { height: number; children: ReactNode };

/** Fills the parent's width. One viewBox unit is about one point on a 360-point phone. */
export function Canvas({ height, children }: CanvasProps) {
  return (
    <View style={{ width: '100%', aspectRatio: CANVAS_WIDTH / height }}>
      <Deferred>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
          {children}
        </Svg>
      </Deferred>
    </View>
  );
}
