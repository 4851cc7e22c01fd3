// Vehicles seen from the side. Each faces right, with y = 0 on the road surface.
import type { ReactNode } from 'react';

import { Box, Disc, Group, Shape, type Placement } from './shapes';

const WHEEL_RADIUS = 6;
const KINGPIN_TO_BUMPER = 62;
/** A parked trailer's floor is below the top of the fifth wheel, so that coupling lifts it. */
const PARKED_TRAILER_DROP = 1.2;

export const SIDE_TRUCK_LENGTH = 180;

function Wheels({ positions }: { positions: number[] }) {
  return positions.map((x) => (
    <Group key={x} at={[x, -WHEEL_RADIUS]}>
      <Disc at={[0, 0]} radius={WHEEL_RADIUS} fill="diagramTire" stroke="outline" strokeWidth={0.5} />
      <Disc at={[0, 0]} radius={3} fill="diagramTrailer" />
      <Disc at={[0, 0]} radius={1.1} fill="outline" />
    </Group>
  ));
}

function Cab() {
  return (
    <>
      <Shape path="M20 -8V-39Q20 -42 23 -42H29Q37 -42 40 -35L44 -26L57 -24Q61 -23 61 -19V-8Z" fill="diagramBlue" />
      <Shape path="M29 -35H37L41 -26H29Z" fill="diagramGlass" />
      <Box x={57.5} y={-19} width={3.5} height={3} radius={1} fill="gold" />
      <Box x={56} y={-11} width={6} height={5} radius={1.5} fill="outline" />
      <Box x={22} y={-11} width={17} height={7} radius={3} fill="outline" />
    </>
  );
}

/** The origin is below the fifth wheel. A negative `fifthWheelAngle` tilts the plate down at the rear. */
export function SideTractor({ fifthWheelAngle = 0, ...placement }: Placement & { fifthWheelAngle?: number }) {
  return (
    <Group {...placement}>
      <Shape path="M-16 -8V-12H-4L0 -17L4 -12H40V-8Z" fill="diagramMetalDark" />
      <Group at={[0, -16.7]} angle={fifthWheelAngle}>
        <Shape path="M-11 1.3L-7 -1.3H9V1.3Z" fill="diagramBlue" />
      </Group>
      <Cab />
      <Wheels positions={[-7, 7, 49]} />
    </Group>
  );
}

/** The origin is below the kingpin. A parked trailer stands on its landing gear, with the kingpin exposed. */
export function SideTrailer({ isParked = false, ...placement }: Placement & { isParked?: boolean }) {
  const footY = isParked ? -1 : -8;
  return (
    <Group {...placement}>
      <Shape path={`M-27 -18V${footY}m-3.5 0h7`} stroke="diagramMetalDark" strokeWidth={2} />
      <Group at={[0, isParked ? PARKED_TRAILER_DROP : 0]}>
        {isParked && <Shape path="M-2 -18H2V-16H1.2V-13.5H2V-12H-2V-13.5H-1.2V-16H-2Z" fill="diagramWarning" />}
        <Shape path="M-110 -18H-78L-82 -9H-106Z" fill="diagramMetalDark" />
        <Box
          x={-118}
          y={-47}
          width={128}
          height={29}
          radius={2}
          fill="diagramTrailer"
          stroke="outline"
          strokeWidth={1}
        />
        <Shape path="M-114 -21.5H6" stroke="diagramRed" strokeWidth={1.2} dash={[8, 8]} />
      </Group>
      <Wheels positions={[-101, -87]} />
    </Group>
  );
}

/** A coupled tractor and trailer. The origin is below the front bumper. */
export function SideTruck(placement: Placement) {
  return (
    <Group {...placement}>
      <SideTractor at={[-KINGPIN_TO_BUMPER, 0]} />
      <SideTrailer at={[-KINGPIN_TO_BUMPER, 0]} />
    </Group>
  );
}

/** A straight truck whose origin is below the drive axles. The origin of `children` is the middle of the deck. */
export function SideFlatbed({ children, ...placement }: Placement & { children: ReactNode }) {
  return (
    <Group {...placement}>
      <Shape path="M-30 -17H48V-8H-18V-13H-30Z" fill="diagramMetalDark" />
      <Group at={[28, 0]}>
        <Cab />
      </Group>
      <Wheels positions={[-7, 7, 77]} />
      <Group at={[9, -17]}>{children}</Group>
    </Group>
  );
}

/** The origin is below the rear bumper. */
export function SideCar(placement: Placement) {
  return (
    <Group {...placement}>
      <Shape path="M0 -5V-14Q0 -17 4 -17H8L16 -26H37L47 -17L59 -15Q63 -14 63 -10V-5Z" fill="diagramWarning" />
      <Shape path="M13 -17L18 -23.5H26V-17ZM28.5 -17V-23.5H36L43 -17Z" fill="diagramGlass" />
      <Wheels positions={[13, 50]} />
    </Group>
  );
}
