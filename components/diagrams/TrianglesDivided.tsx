import { diagramStrings } from '../../i18n/diagrams';
import { Arrow } from './parts/Arrow';
import { Canvas, CANVAS_WIDTH } from './parts/Canvas';
import { DimensionLine, ExtensionLine } from './parts/DimensionLine';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { OneWayRoad, SHOULDER_OFFSET, WarningTriangle } from './parts/road';
import { ParkedTruck, TopCar } from './parts/topVehicles';

const strings = diagramStrings.triangles;

const HEIGHT = 272;
const ROAD_Y = 120;
const SHOULDER_Y = ROAD_Y + SHOULDER_OFFSET;
const TRUCK_REAR_X = 210;
const NEAR_X = 195;
const MIDDLE_X = 113;
const FAR_X = 16;

export function TrianglesDivided() {
  return (
    <Canvas height={HEIGHT}>
      <Panel height={HEIGHT} fill="diagramVerge">
        <OneWayRoad at={[CANVAS_WIDTH / 2, 38]} angle={180} />
        <TopCar at={[262, 25]} angle={180} />
        <Arrow from={[243, 25]} to={[217, 25]} color="onFill" />
        <Arrow from={[243, 51]} to={[217, 51]} color="onFill" />
        <Label at={[CANVAS_WIDTH / 2, 83.5]} text={strings.median} anchor="middle" variant="note" />

        <OneWayRoad at={[CANVAS_WIDTH / 2, ROAD_Y]} />
        <TopCar at={[38, 107]} />
        <Arrow from={[57, 107]} to={[83, 107]} color="onFill" />
        <Arrow from={[57, 133]} to={[83, 133]} color="onFill" />

        <ExtensionLine x={MIDDLE_X} startY={SHOULDER_Y} endY={211} />
        <ExtensionLine x={FAR_X} startY={SHOULDER_Y} endY={242} />
        <ParkedTruck at={[TRUCK_REAR_X, SHOULDER_Y]} />
        <WarningTriangle at={[FAR_X, SHOULDER_Y]} />
        <WarningTriangle at={[MIDDLE_X, SHOULDER_Y]} />
        <WarningTriangle at={[NEAR_X, SHOULDER_Y - 6]} />

        <DimensionLine startX={NEAR_X} endX={TRUCK_REAR_X} y={180} text={strings.tenFeet} />
        <DimensionLine startX={MIDDLE_X} endX={TRUCK_REAR_X} y={211} text={strings.hundredFeet} />
        <DimensionLine startX={FAR_X} endX={TRUCK_REAR_X} y={242} text={strings.twoHundredFeet} />
      </Panel>
    </Canvas>
  );
}
