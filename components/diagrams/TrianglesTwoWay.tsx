import { diagramStrings } from '../../i18n/diagrams';
import { Arrow } from './parts/Arrow';
import { Canvas, CANVAS_WIDTH } from './parts/Canvas';
import { DimensionLine, ExtensionLine } from './parts/DimensionLine';
import { Panel } from './parts/Panel';
import { SHOULDER_OFFSET, TwoWayRoad, WarningTriangle } from './parts/road';
import { ParkedTruck, TOP_TRUCK_LENGTH, TopCar } from './parts/topVehicles';

const strings = diagramStrings.triangles;

const HEIGHT = 182;
const ROAD_Y = 62;
const SHOULDER_Y = ROAD_Y + SHOULDER_OFFSET;
const TRUCK_REAR_X = 110;
const TRUCK_FRONT_X = TRUCK_REAR_X + TOP_TRUCK_LENGTH;
const NEAR_X = 95;
const BEHIND_X = 16;
const AHEAD_X = 284;

export function TrianglesTwoWay() {
  return (
    <Canvas height={HEIGHT}>
      <Panel height={HEIGHT} fill="diagramVerge">
        <TwoWayRoad path={`M0 ${ROAD_Y}H${CANVAS_WIDTH}`} />
        <TopCar at={[272, 48]} angle={180} />
        <Arrow from={[253, 48]} to={[227, 48]} color="onFill" />
        <TopCar at={[28, 75]} />
        <Arrow from={[47, 75]} to={[73, 75]} color="onFill" />

        <ExtensionLine x={BEHIND_X} startY={SHOULDER_Y} endY={153} />
        <ExtensionLine x={TRUCK_FRONT_X} startY={SHOULDER_Y} endY={153} />
        <ExtensionLine x={AHEAD_X} startY={SHOULDER_Y} endY={153} />
        <ParkedTruck at={[TRUCK_REAR_X, SHOULDER_Y]} />
        <WarningTriangle at={[BEHIND_X, SHOULDER_Y]} />
        <WarningTriangle at={[NEAR_X, SHOULDER_Y - 6]} />
        <WarningTriangle at={[AHEAD_X, SHOULDER_Y]} />

        <DimensionLine startX={NEAR_X} endX={TRUCK_REAR_X} y={122} text={strings.tenFeet} />
        <DimensionLine startX={BEHIND_X} endX={TRUCK_REAR_X} y={153} text={strings.behind} />
        <DimensionLine startX={TRUCK_FRONT_X} endX={AHEAD_X} y={153} text={strings.ahead} />
      </Panel>
    </Canvas>
  );
}
