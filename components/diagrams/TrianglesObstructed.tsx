import { diagramStrings } from '../../i18n/diagrams';
import { Arrow } from './parts/Arrow';
import { Canvas, CANVAS_WIDTH } from './parts/Canvas';
import { DimensionLine } from './parts/DimensionLine';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { SHOULDER_OFFSET, Tree, TwoWayRoad, WarningTriangle } from './parts/road';
import { Shape } from './parts/shapes';
import { SideCar, SideTruck } from './parts/sideVehicles';
import { ParkedTruck, TOP_TRUCK_LENGTH, TopCar } from './parts/topVehicles';

const strings = diagramStrings.triangles;

const ROAD_Y = 56;
const SHOULDER_Y = ROAD_Y + SHOULDER_OFFSET;
const TRUCK_SCALE = 0.7;
const TRUCK_REAR_X = 166;
const AHEAD_X = 286;
const HILL_PATH = 'M0 84H36C70 84 76 50 106 50S142 84 172 84H300';

function CurveView() {
  return (
    <>
      <TwoWayRoad path={`M56 240V146A90 90 0 0 1 146 ${ROAD_Y}H${CANVAS_WIDTH}`} />
      <TopCar at={[70, 214]} angle={-90} />
      <Arrow from={[70, 195]} to={[70, 169]} color="onFill" />
      {/* The trees must intersect the line of sight from the car to the rear of the truck. */}
      <Tree at={[136, 138]} scale={1.2} />
      <Tree at={[161, 136]} />
      <Tree at={[132, 163]} scale={0.9} />
      <Tree at={[154, 158]} scale={1.1} />

      <ParkedTruck at={[TRUCK_REAR_X, SHOULDER_Y]} scale={TRUCK_SCALE} />
      <WarningTriangle at={[94, 204]} />
      <WarningTriangle at={[152, SHOULDER_Y - 6]} />
      <WarningTriangle at={[AHEAD_X, SHOULDER_Y]} />

      <Shape path={`M112 204h8m-4 0V146A30 30 0 0 1 146 116H${TRUCK_REAR_X}m0 -4v8`} stroke="ink" />
      <Label at={[152, 74]} text={strings.tenFeet} anchor="middle" color="onFill" />
      <Label at={[126, 208]} text={strings.obstructedRange} variant="heading" />
      <DimensionLine
        startX={TRUCK_REAR_X + TOP_TRUCK_LENGTH * TRUCK_SCALE}
        endX={AHEAD_X}
        y={116}
        text={strings.hundredFeet}
      />
      <Label at={[186, 164]} text={strings.curve} variant="note" />
    </>
  );
}

function HillView() {
  return (
    <>
      <Shape path={`${HILL_PATH}V132H0Z`} fill="diagramVerge" />
      <Shape path={HILL_PATH} stroke="diagramShoulder" strokeWidth={4} />
      <Label at={[106, 30]} text={strings.hill} anchor="middle" variant="note" />
      <SideCar at={[8, 82]} scale={0.3} />
      <WarningTriangle at={[46, 74]} scale={0.8} />
      <WarningTriangle at={[174, 76]} scale={0.8} />
      <WarningTriangle at={[289, 76]} scale={0.8} />
      <SideTruck at={[232, 82]} scale={0.26} />
      <DimensionLine startX={46} endX={185} y={100} text={strings.obstructedRange} />
      <DimensionLine startX={232} endX={289} y={100} text={strings.hundredFeet} />
    </>
  );
}

export function TrianglesObstructed() {
  return (
    <Canvas height={370}>
      <Panel height={234} fill="diagramVerge">
        <CurveView />
      </Panel>
      <Panel y={242} height={128}>
        <HillView />
      </Panel>
    </Canvas>
  );
}
