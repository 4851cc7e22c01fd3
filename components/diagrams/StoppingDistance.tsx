import { diagramStrings } from '../../i18n/diagrams';
import { sumValues } from '../../utils/collections';
import { Canvas } from './parts/Canvas';
import type { Point } from './parts/geometry';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { SideRoad } from './parts/road';
import { Box, Group, Shape, type ColorToken } from './parts/shapes';
import { SideTruck } from './parts/sideVehicles';

const strings = diagramStrings.stoppingDistance;

const BRAKE_LAG_FEET = 32;
const PHASES = [
  { ...strings.perception, feet: 142, color: 'tealFill' },
  { ...strings.reaction, feet: 61, color: 'accentFill' },
  { ...strings.brakeLag, feet: BRAKE_LAG_FEET, color: 'violetFill' },
  { ...strings.braking, feet: 216, color: 'wrongFill' },
] as const;
const PHASE_FEET = PHASES.map((phase) => phase.feet);
const TOTAL_FEET = sumValues(PHASE_FEET);

const ROAD_Y = 68;
const START_X = 78;
const STOP_X = 290;
const UNITS_PER_FOOT = (STOP_X - START_X) / TOTAL_FEET;
const TRUCK_SCALE = 0.39;
const MARKER_HEIGHT = 22;
const ROWS_TOP = 114;
const ROW_HEIGHT = 39;
const VALUE_X = 298;

type PhaseMarkerProps = { at: Point; width: number; radius: number; index: number; color: ColorToken };

function PhaseMarker({ at, width, radius, index, color }: PhaseMarkerProps) {
  return (
    <Group at={at}>
      <Box x={0} y={0} width={width} height={MARKER_HEIGHT} radius={radius} fill={color} />
      <Label at={[width / 2, 15.5]} text={String(index + 1)} anchor="middle" color="onFill" />
    </Group>
  );
}

export function StoppingDistance() {
  return (
    <Canvas height={320}>
      <Panel height={102}>
        <Label at={[12, 20]} text={strings.start} />
        <Label at={[STOP_X, 36]} text={strings.end} anchor="end" />
        <SideRoad y={ROAD_Y} />
        <SideTruck at={[START_X, ROAD_Y]} scale={TRUCK_SCALE} />
        <SideTruck at={[STOP_X, ROAD_Y]} scale={TRUCK_SCALE} />
        {PHASES.map(({ name, feet, color }, index) => {
          const x = START_X + sumValues(PHASE_FEET.slice(0, index)) * UNITS_PER_FOOT;
          return (
            <PhaseMarker
              key={name}
              at={[x, ROAD_Y]}
              width={feet * UNITS_PER_FOOT}
              radius={0}
              index={index}
              color={color}
            />
          );
        })}
      </Panel>

      {PHASES.map(({ name, note, feet, color }, index) => (
        <Group key={name} at={[0, ROWS_TOP + index * ROW_HEIGHT]}>
          <PhaseMarker at={[2, 3]} width={MARKER_HEIGHT} radius={6} index={index} color={color} />
          <Label at={[34, 11]} text={name} />
          <Label at={[34, 27]} text={note} variant="note" />
          <Label at={[VALUE_X, 11]} text={strings.formatFeet(feet)} anchor="end" variant="heading" />
        </Group>
      ))}

      <Shape path={`M2 272H${VALUE_X}`} stroke="outline" strokeWidth={1} />
      <Label at={[2, 292]} text={strings.totalWithoutLag} />
      <Label
        at={[VALUE_X, 292]}
        text={strings.formatFeet(TOTAL_FEET - BRAKE_LAG_FEET)}
        anchor="end"
        variant="heading"
      />
      <Label at={[2, 313]} text={strings.totalWithLag} />
      <Label at={[VALUE_X, 313]} text={strings.totalWithLagValue} anchor="end" variant="heading" />
    </Canvas>
  );
}
