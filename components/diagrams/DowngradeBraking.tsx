import { diagramStrings } from '../../i18n/diagrams';
import { createRange } from '../../utils/collections';
import { Arrow } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { buildLinePath, type Point } from './parts/geometry';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { Disc, Group, Shape } from './parts/shapes';
import { SideTruck } from './parts/sideVehicles';

const strings = diagramStrings.downgradeBraking;

// The truck stands on the level part, because the shift to a low gear precedes the descent.
const SLOPE_PATH = 'M-4 62H130Q150 62 170 67L304 101';
const CHART_LEFT = 60;
const SAFE_SPEED_Y = 166;
const RELEASE_SPEED_Y = 220;
const CYCLE_COUNT = 3;
const BRAKE_WIDTH = 26;
const CYCLE_WIDTH = 80;

function BrakeLine({ points }: { points: Point[] }) {
  return <Shape path={buildLinePath(points)} stroke="diagramRed" strokeWidth={6} />;
}

export function DowngradeBraking() {
  return (
    <Canvas height={290}>
      <Panel height={120}>
        <Shape path={`${SLOPE_PATH}V120H-4Z`} fill="diagramVerge" />
        <Shape path={SLOPE_PATH} stroke="diagramShoulder" strokeWidth={4} />
        <SideTruck at={[132, 60]} scale={0.68} />
        <Arrow from={[170, 54]} to={[210, 64]} />
        <Label at={[288, 22]} text={strings.lowGear} anchor="end" />
      </Panel>

      <Label at={[2, 144]} text={strings.example} variant="heading" />
      <Label at={[2, SAFE_SPEED_Y + 4]} text={strings.safeSpeed} />
      <Label at={[2, RELEASE_SPEED_Y + 4]} text={strings.releaseSpeed} />
      <Shape
        path={`M54 ${SAFE_SPEED_Y}H300M54 ${RELEASE_SPEED_Y}H300`}
        stroke="outline"
        strokeWidth={1}
        dash={[3, 3]}
      />
      {createRange(CYCLE_COUNT).map((index) => (
        <Group key={index} at={[CHART_LEFT + index * CYCLE_WIDTH, 0]}>
          <Arrow from={[BRAKE_WIDTH, RELEASE_SPEED_Y]} to={[CYCLE_WIDTH - 4, SAFE_SPEED_Y + 4]} color="diagramGreen" />
          <BrakeLine
            points={[
              [0, SAFE_SPEED_Y],
              [BRAKE_WIDTH, RELEASE_SPEED_Y],
            ]}
          />
          <Disc at={[0, SAFE_SPEED_Y]} radius={4} fill="surface" stroke="diagramRed" strokeWidth={2.5} />
          <Disc at={[BRAKE_WIDTH, RELEASE_SPEED_Y]} radius={4} fill="surface" stroke="diagramGreen" strokeWidth={2.5} />
        </Group>
      ))}

      <BrakeLine
        points={[
          [42, 254],
          [66, 254],
        ]}
      />
      <Label at={[76, 258.5]} text={strings.brake} color="wrong" />
      <Arrow from={[42, 277]} to={[66, 277]} color="diagramGreen" />
      <Label at={[76, 281.5]} text={strings.release} color="right" />
    </Canvas>
  );
}
