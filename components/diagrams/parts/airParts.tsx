// Air brake hardware. Each part is centred on `at`.
import type { Point } from './geometry';
import { Label } from './Label';
import { Box, Disc, Group, METAL_PAINT, Shape, type ColorToken, type Placement } from './shapes';

const TANK_HEIGHT = 42;

export function AirLine({ path, color = 'diagramBlue' }: { path: string; color?: ColorToken }) {
  return <Shape path={path} stroke={color} strokeWidth={4} />;
}

export function AirTank({ at, width, text }: { at: Point; width: number; text: string }) {
  return (
    <Group at={at}>
      <Box
        x={-width / 2}
        y={-TANK_HEIGHT / 2}
        width={width}
        height={TANK_HEIGHT}
        radius={18}
        fill="diagramAir"
        stroke="diagramMetalDark"
      />
      <Label at={[0, 4.5]} text={text} anchor="middle" />
    </Group>
  );
}

export function BrakePedal(placement: Placement) {
  return (
    <Group {...placement}>
      <Shape path="M4 -9V-19" stroke="diagramMetalDark" strokeWidth={3} />
      <Box x={-14} y={-9} width={28} height={18} radius={4} {...METAL_PAINT} />
      <Group at={[-13, -10]} angle={-30}>
        <Box x={0} y={-4} width={36} height={6} radius={3} fill="diagramMetalDark" />
        <Shape path="M9 -5H33" stroke="diagramMetalDark" strokeWidth={3} dash={[3, 3]} />
      </Group>
      <Disc at={[-12, -11]} radius={3} {...METAL_PAINT} />
    </Group>
  );
}

/** The air inlet is on the right. The push rod leaves on the left and ends `rodLength` from the centre. */
export function BrakeChamber({ rodLength, ...placement }: Placement & { rodLength: number }) {
  return (
    <Group {...placement}>
      <Shape path={`M0 0H${-rodLength}`} stroke="diagramMetalDark" strokeWidth={5} />
      <Shape path="M0 -23H-14Q-23 -23 -23 -14V14Q-23 23 -14 23H0Z" {...METAL_PAINT} />
      <Shape path="M0 -23H6Q22 -21 22 -8V8Q22 21 6 23H0Z" fill="diagramAir" stroke="diagramMetalDark" />
      <Box x={-3} y={-27} width={6} height={54} radius={2} fill="diagramMetalDark" />
    </Group>
  );
}
