// Vehicles seen from above. At angle 0 each faces right.
import { Box, Group, Shape, type Placement } from './shapes';
import { FRONT_AXLE_DISTANCE, TRAILER_AXLE_DISTANCE, type TruckPose } from './turnSimulation';

const KINGPIN_TO_FRONT = 25;
const KINGPIN_TO_REAR = 55;
const TANDEM_OFFSETS = [-3, 3];

export const TOP_TRUCK_LENGTH = KINGPIN_TO_FRONT + KINGPIN_TO_REAR;

function Axle({ x, isLocked = false }: { x: number; isLocked?: boolean }) {
  if (isLocked) {
    return (
      <Box x={x - 2.5} y={-9.5} width={5} height={19} radius={1} fill="diagramRed" stroke="onFill" strokeWidth={0.7} />
    );
  }
  return <Box x={x - 2.5} y={-8} width={5} height={16} radius={1} fill="diagramTire" />;
}

type TopTruckProps = { pose: TruckPose; lockedAxles?: 'drive' | 'trailer' };

export function TopTruck({ pose, lockedAxles }: TopTruckProps) {
  return (
    <>
      <Group at={pose.kingpin} angle={pose.tractorAngle}>
        {TANDEM_OFFSETS.map((offset) => (
          <Axle key={offset} x={offset} isLocked={lockedAxles === 'drive'} />
        ))}
        <Axle x={FRONT_AXLE_DISTANCE} />
        <Box x={-7} y={-3} width={16} height={6} fill="diagramTire" />
        <Shape
          path={`M7 -6.5H17L23 -5.5Q${KINGPIN_TO_FRONT} -5 ${KINGPIN_TO_FRONT} -3V3Q${KINGPIN_TO_FRONT} 5 23 5.5L17 6.5H7Z`}
          fill="diagramBlue"
          stroke="onFill"
          strokeWidth={0.7}
        />
        <Shape path="M14.5 -5L17.5 -4.5Q19 0 17.5 4.5L14.5 5Q15.5 0 14.5 -5Z" fill="diagramGlass" />
      </Group>
      <Group at={pose.kingpin} angle={pose.trailerAngle}>
        {TANDEM_OFFSETS.map((offset) => (
          <Axle key={offset} x={offset - TRAILER_AXLE_DISTANCE} isLocked={lockedAxles === 'trailer'} />
        ))}
        <Shape
          path={`M3 -6.5V6.5H${-KINGPIN_TO_REAR}V-6.5Z`}
          fill="diagramTrailer"
          stroke="diagramTire"
          strokeWidth={0.6}
        />
      </Group>
    </>
  );
}

/** A truck with its tractor and trailer in line. The origin is the middle of the rear bumper. */
export function ParkedTruck(placement: Placement) {
  return (
    <Group {...placement}>
      <TopTruck pose={{ kingpin: [KINGPIN_TO_REAR, 0], tractorAngle: 0, trailerAngle: 0 }} />
    </Group>
  );
}

export function TopCar(placement: Placement) {
  return (
    <Group {...placement}>
      <Box x={-12} y={-5.5} width={24} height={11} radius={4} fill="diagramWarning" stroke="onFill" strokeWidth={0.7} />
      <Shape
        path="M2 -3.5L5.5 -4.2Q7.5 0 5.5 4.2L2 3.5ZM-6 -3.5L-8.5 -3.8Q-9.5 0 -8.5 3.8L-6 3.5Z"
        fill="diagramGlass"
      />
    </Group>
  );
}
