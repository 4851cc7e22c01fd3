import { CANVAS_WIDTH } from './Canvas';
import { Box, Disc, Group, Shape, type Placement } from './shapes';

const LANE_WIDTH = 26;
const SHOULDER_WIDTH = 24;
const MARKING_WIDTH = 1.3;

export const LANE_DASH = [10, 10];
/** The distance from the centre line of a Road to the middle of its shoulder. */
export const SHOULDER_OFFSET = LANE_WIDTH + SHOULDER_WIDTH / 2;

/** The double yellow line that separates opposing traffic. */
export function CenterLine({ path }: { path: string }) {
  return (
    <>
      <Shape path={path} stroke="gold" strokeWidth={3 * MARKING_WIDTH} />
      <Shape path={path} stroke="diagramRoad" strokeWidth={MARKING_WIDTH} />
    </>
  );
}

/** A road from above, centred on `path`, with one lane and one shoulder in each direction. */
export function TwoWayRoad({ path }: { path: string }) {
  return (
    <>
      <Shape path={path} stroke="diagramShoulder" strokeWidth={2 * (LANE_WIDTH + SHOULDER_WIDTH)} />
      <Shape path={path} stroke="onFill" strokeWidth={2 * LANE_WIDTH} />
      <Shape path={path} stroke="diagramRoad" strokeWidth={2 * (LANE_WIDTH - MARKING_WIDTH)} />
      <CenterLine path={path} />
    </>
  );
}

/** Two lanes from above, centred on `at`. At angle 0 traffic moves right: yellow on its left, shoulder on its right. */
export function OneWayRoad(placement: Placement) {
  const buildPath = (y: number) => `M${-CANVAS_WIDTH / 2} ${y}h${CANVAS_WIDTH}`;
  return (
    <Group {...placement}>
      <Shape path={buildPath(0)} stroke="diagramRoad" strokeWidth={2 * (LANE_WIDTH + 3)} />
      <Shape path={buildPath(SHOULDER_OFFSET)} stroke="diagramShoulder" strokeWidth={SHOULDER_WIDTH} />
      <Shape path={buildPath(-LANE_WIDTH)} stroke="gold" strokeWidth={MARKING_WIDTH} />
      <Shape path={buildPath(0)} stroke="onFill" strokeWidth={MARKING_WIDTH} dash={LANE_DASH} />
      <Shape path={buildPath(LANE_WIDTH)} stroke="onFill" strokeWidth={MARKING_WIDTH} />
    </Group>
  );
}

/** A level road from the side, with its surface at `y`. */
export function SideRoad({ y }: { y: number }) {
  return <Box x={0} y={y} width={CANVAS_WIDTH} height={4} fill="diagramShoulder" />;
}

export function WarningTriangle(placement: Placement) {
  const path = 'M0 -7L7 5H-7Z';
  return (
    <Group {...placement}>
      <Shape path={path} fill="onFill" stroke="onFill" strokeWidth={5.5} />
      <Shape path={path} stroke="wrongFill" strokeWidth={3} />
    </Group>
  );
}

export function Tree(placement: Placement) {
  return (
    <Group {...placement}>
      <Shape
        path="M-6 -9A7 7 0 0 1 6 -9A7 7 0 0 1 10 3A7 7 0 0 1 0 10A7 7 0 0 1 -10 3A7 7 0 0 1 -6 -9Z"
        fill="diagramFoliage"
        stroke="diagramVerge"
        strokeWidth={1}
      />
      <Disc at={[-2, -2]} radius={5} fill="onFillOverlay" />
    </Group>
  );
}
