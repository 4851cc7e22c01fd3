/** Coordinates are viewBox units, with y pointing down. Angles are degrees, clockwise from the positive x axis. */
export type Point = readonly [x: number, y: number];

export type Bounds = { x: number; y: number; width: number; height: number };

export const RADIANS_PER_DEGREE = Math.PI / 180;
const HALF_TURN_DEGREES = 180;

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + distance * Math.cos(angle * RADIANS_PER_DEGREE), y + distance * Math.sin(angle * RADIANS_PER_DEGREE)];
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]) / RADIANS_PER_DEGREE;
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function buildLinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Returns a clockwise arc. `endAngle` must be greater than `startAngle`. */
export function buildArcPath(center: Point, radius: number, startAngle: number, endAngle: number): string {
  const start = formatPoint(movePoint(center, startAngle, radius));
  const end = formatPoint(movePoint(center, endAngle, radius));
  const largeArcFlag = endAngle - startAngle > HALF_TURN_DEGREES ? 1 : 0;
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}
