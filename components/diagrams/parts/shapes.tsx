import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Palette } from '../../../constants/palette';
import { usePalette } from '../../../hooks/usePalette';
import type { Bounds, Point } from './geometry';

const OUTLINE_WIDTH = 1.5;

export type ColorToken = keyof Palette;

type PaintProps = { fill?: ColorToken; stroke?: ColorToken; strokeWidth?: number; dash?: number[]; opacity?: number };

export type Placement = { at: Point; angle?: number; scale?: number };

/** Resolves palette tokens to SVG paint props, with the line style that all diagrams share. */
function usePaint({ fill, stroke, strokeWidth = OUTLINE_WIDTH, dash, opacity }: PaintProps) {
  const palette = usePalette();
  return {
    fill: fill ? palette[fill] : 'none',
    stroke: stroke ? palette[stroke] : 'none',
    strokeWidth,
    strokeDasharray: dash,
    strokeLinejoin: 'round',
    opacity,
  } as const;
}

export function Shape({ path, ...paint }: { path: string } & PaintProps) {
  return <Path d={path} {...usePaint(paint)} />;
}

export function Box({ x, y, width, height, radius = 0, ...paint }: Bounds & { radius?: number } & PaintProps) {
  return <Rect x={x} y={y} width={width} height={height} rx={radius} ry={radius} {...usePaint(paint)} />;
}

export function Disc({ at, radius, ...paint }: { at: Point; radius: number } & PaintProps) {
  return <Circle cx={at[0]} cy={at[1]} r={radius} {...usePaint(paint)} />;
}

/** Draws `children` in a local coordinate system whose origin is `at`. */
export function Group({ at, angle = 0, scale = 1, children }: Placement & { children: ReactNode }) {
  return <G transform={`translate(${at[0]} ${at[1]}) rotate(${angle}) scale(${scale})`}>{children}</G>;
}

export const METAL_PAINT = { fill: 'diagramMetal', stroke: 'diagramMetalDark' } as const;
