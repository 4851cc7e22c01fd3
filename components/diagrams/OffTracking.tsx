import { diagramStrings } from '../../i18n/diagrams';
import { Canvas } from './parts/Canvas';
import { buildLinePath } from './parts/geometry';
import { Callout, Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { Group, Shape } from './parts/shapes';
import { TopTruck } from './parts/topVehicles';
import { createArcSegment, createStraightSegment, simulateTurn } from './parts/turnSimulation';

const strings = diagramStrings.offTracking;

const HEIGHT = 250;
const SCENE_SCALE = 1.6;
const TURN_STEPS = simulateTurn(
  [26, 170],
  [createStraightSegment(92), createArcSegment(36, 90), createStraightSegment(112)],
);
const FRONT_POINTS = TURN_STEPS.map((step) => step.frontAxle);
const REAR_POINTS = TURN_STEPS.map((step) => step.trailerAxle);

export function OffTracking() {
  return (
    <Canvas height={HEIGHT}>
      <Panel height={HEIGHT} fill="diagramVerge">
        <Group at={[0, 6]} scale={SCENE_SCALE}>
          <Shape
            path="M10 170V76A50 50 0 0 1 60 26H200V64H100A52 52 0 0 0 48 116V170Z"
            fill="diagramRoad"
            stroke="diagramShoulder"
            strokeWidth={3}
          />
          <Shape path={buildLinePath([...FRONT_POINTS, ...[...REAR_POINTS].reverse()])} fill="onFillOverlay" />
          <Shape path={buildLinePath(FRONT_POINTS)} stroke="diagramGreenTrack" strokeWidth={2} />
          <Shape path={buildLinePath(REAR_POINTS)} stroke="diagramRedTrack" strokeWidth={2} dash={[4, 2.5]} />
          <TopTruck pose={TURN_STEPS[TURN_STEPS.length - 1]!} />
        </Group>
        <Callout at={[12, 20]} text={strings.frontPath} from={[38, 42]} to={[58, 90]} />
        <Callout at={[150, 164]} text={strings.rearPath} from={[144, 158]} to={[82, 116]} />
        <Label at={[150, 198]} text={strings.rearNote} variant="note" />
      </Panel>
    </Canvas>
  );
}
