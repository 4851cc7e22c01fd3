import { buildLinePath, getAngle, movePoint, type Point } from './geometry';
import { Group, Shape, type ColorToken, type Placement } from './shapes';

const HEAD_LENGTH = 7;

/** `at` is the tip. At angle 0 it points right. */
export function ArrowHead({ color, ...placement }: Placement & { color: ColorToken }) {
  return (
    <Group {...placement}>
      <Shape path={`M0 0L${-HEAD_LENGTH} -4V4Z`} fill={color} stroke={color} strokeWidth={1} />
    </Group>
  );
}

type ArrowProps = { from: Point; to: Point; color?: ColorToken };

export function Arrow({ from, to, color = 'ink' }: ArrowProps) {
  const angle = getAngle(from, to);
  return (
    <>
      <Shape path={buildLinePath([from, movePoint(to, angle, -HEAD_LENGTH)])} stroke={color} strokeWidth={2} />
      <ArrowHead at={to} angle={angle} color={color} />
    </>
  );
}
