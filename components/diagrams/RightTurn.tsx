import { diagramStrings } from '../../i18n/diagrams';
import { Arrow, ArrowHead } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { buildLinePath, movePoint, type Point } from './parts/geometry';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { CenterLine, LANE_DASH } from './parts/road';
import { Shape, type ColorToken } from './parts/shapes';
import { TopCar, TopTruck } from './parts/topVehicles';
import { createArcSegment, createStraightSegment, simulateTurn, type TurnStep } from './parts/turnSimulation';
import { Verdict } from './parts/Verdict';

const strings = diagramStrings.rightTurn;

const PANEL_TOP = 28;
const PANEL_HEIGHT = 224;
const RIGHT_LANE_START: Point = [58, 250];

const LATE_SWING_STEPS = simulateTurn(RIGHT_LANE_START, [
  createStraightSegment(182),
  createArcSegment(21, 135),
  createStraightSegment(18),
  createArcSegment(38, -45),
]);
const EARLY_SWING_STEPS = simulateTurn(RIGHT_LANE_START, [
  createStraightSegment(32),
  createArcSegment(36, -49),
  createArcSegment(36, 49),
  createStraightSegment(44),
  createArcSegment(44, 90),
  createStraightSegment(55),
]);

/** Two lanes run up the page and two run to the right, each beside a centre line. */
function Intersection() {
  return (
    <>
      <Shape
        path="M-4 -4H71V4Q71 14 81 14H150V92H111A40 40 0 0 0 71 132V230H-4Z"
        fill="diagramRoad"
        stroke="diagramShoulder"
        strokeWidth={3}
      />
      <CenterLine path="M20 120V224M104 38H146" />
      <Shape path="M46 120V224M104 65H146" stroke="onFill" strokeWidth={1} dash={LANE_DASH} opacity={0.7} />
    </>
  );
}

function TurningTruck({ steps, poseIndex, color }: { steps: TurnStep[]; poseIndex: number; color: ColorToken }) {
  const points = steps.map((step) => step.frontAxle);
  return (
    <>
      <Shape path={buildLinePath(points)} stroke={color} strokeWidth={3} />
      <ArrowHead at={movePoint(points[points.length - 1]!, 0, 8)} scale={1.3} color={color} />
      <TopTruck pose={steps[poseIndex]!} />
    </>
  );
}

export function RightTurn() {
  return (
    <Canvas height={292}>
      <Verdict at={[11, 11]} tone="right" text={strings.correct} />
      <Panel column="left" y={PANEL_TOP} height={PANEL_HEIGHT} fill="diagramVerge">
        <Intersection />
        <TurningTruck steps={LATE_SWING_STEPS} poseIndex={108} color="diagramGreenTrack" />
        <TopCar at={[58, 160]} angle={-90} />
      </Panel>
      <Label at={[2, 270]} text={strings.correctNote} variant="note" color="ink" />

      <Verdict at={[165, 11]} tone="wrong" text={strings.incorrect} />
      <Panel column="right" y={PANEL_TOP} height={PANEL_HEIGHT} fill="diagramVerge">
        <Intersection />
        <TurningTruck steps={EARLY_SWING_STEPS} poseIndex={87} color="diagramRedTrack" />
        <TopCar at={[58, 150]} angle={-90} />
        <Arrow from={[58, 133]} to={[58, 108]} color="onFill" />
      </Panel>
      <Label at={[156, 270]} text={strings.incorrectNote} variant="note" color="ink" />
    </Canvas>
  );
}
