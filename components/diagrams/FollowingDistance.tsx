import { diagramStrings } from '../../i18n/diagrams';
import { createRange } from '../../utils/collections';
import { Canvas } from './parts/Canvas';
import { DimensionLine } from './parts/DimensionLine';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { SideRoad } from './parts/road';
import { Box, Group, Shape, type ColorToken } from './parts/shapes';
import { SIDE_TRUCK_LENGTH, SideCar, SideTruck } from './parts/sideVehicles';

const strings = diagramStrings.followingDistance;

const SEGMENT_COUNT = 6;
const SEGMENT_WIDTH = 40;
const TRUCK_LENGTH = SEGMENT_COUNT * SEGMENT_WIDTH;
const TRUCK_REAR_X = 10;
const TRUCK_FRONT_X = TRUCK_REAR_X + TRUCK_LENGTH;

function SecondTile({ text, color }: { text: string; color: ColorToken }) {
  return (
    <>
      <Box x={1} y={0} width={SEGMENT_WIDTH - 2} height={26} radius={6} fill={color} />
      <Label at={[SEGMENT_WIDTH / 2, 18]} text={text} anchor="middle" variant="heading" color="onFill" />
    </>
  );
}

function LengthRule() {
  return (
    <>
      <Label at={[12, 22]} text={strings.rule} variant="heading" />
      <SideTruck at={[TRUCK_FRONT_X, 98]} scale={TRUCK_LENGTH / SIDE_TRUCK_LENGTH} />
      <Label at={[95, 57]} text={strings.truckLength} anchor="middle" color="diagramTire" />
      {createRange(SEGMENT_COUNT).map((index) => (
        <Group key={index} at={[TRUCK_REAR_X + index * SEGMENT_WIDTH, 128]}>
          <DimensionLine startX={0} endX={SEGMENT_WIDTH} y={-24} text={strings.segmentLength} color="secondary" />
          <SecondTile text={String(index + 1)} color="accentFill" />
        </Group>
      ))}
      <Group at={[TRUCK_FRONT_X, 128]}>
        <SecondTile text={strings.extraSecond} color="amberFill" />
      </Group>
      <DimensionLine startX={TRUCK_REAR_X} endX={TRUCK_FRONT_X} y={165} text={strings.lowSpeed} color="accent" />
      <DimensionLine
        startX={TRUCK_REAR_X}
        endX={TRUCK_FRONT_X + SEGMENT_WIDTH}
        y={197}
        text={strings.highSpeed}
        color="amber"
      />
    </>
  );
}

function GapCount() {
  return (
    <>
      <Label at={[12, 22]} text={strings.countHeading} variant="heading" />
      <Shape path="M246 72V50" stroke="diagramMetalDark" strokeWidth={2} />
      <Shape path="M246 32L257 43L246 54L235 43Z" fill="gold" stroke="amberFill" />
      <SideRoad y={72} />
      <SideTruck at={[110, 72]} scale={0.56} />
      <SideCar at={[249, 72]} scale={0.56} />
      <DimensionLine startX={110} endX={246} y={85} text={strings.gap} />
    </>
  );
}

export function FollowingDistance() {
  return (
    <Canvas height={344}>
      <LengthRule />
      <Panel y={230} height={114}>
        <GapCount />
      </Panel>
    </Canvas>
  );
}
