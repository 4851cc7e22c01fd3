import { diagramStrings } from '../../i18n/diagrams';
import { createRange } from '../../utils/collections';
import { Canvas } from './parts/Canvas';
import { buildArcPath, buildLinePath, movePoint, type Point } from './parts/geometry';
import { Label } from './parts/Label';
import { Box, Disc, Group, Shape } from './parts/shapes';

const strings = diagramStrings.pressureGauge;

const DIAL_CENTER: Point = [150, 104];
const ZERO_ANGLE = 150;
const SWEEP_ANGLE = 240;
const MAXIMUM_PSI = 150;
const MINOR_TICK_PSI = 5;
const MAJOR_TICK_PSI = 25;
const NEEDLE_PSI = 112;
const LEGEND_TOP = 226;
const LEGEND_ROW_HEIGHT = 24;

const BANDS = [
  { startPsi: 20, endPsi: 45, color: 'diagramRed' },
  { startPsi: 55, endPsi: 60, color: 'gold' },
  { startPsi: 100, endPsi: 125, color: 'diagramGreen' },
  // The safety valve opens at one pressure. Its band has a width only to be visible.
  { startPsi: MAXIMUM_PSI - 2, endPsi: MAXIMUM_PSI + 2, color: 'diagramBlue' },
] as const;

const LEGEND_ROWS = [
  { ...strings.safetyValve, color: 'diagramBlue' },
  { ...strings.cutOut, color: 'diagramGreen' },
  { ...strings.cutIn, color: 'diagramGreen' },
  { ...strings.lowAir, color: 'gold' },
  { ...strings.springBrakes, color: 'diagramRed' },
] as const;

function getDialAngle(psi: number): number {
  return ZERO_ANGLE + (psi / MAXIMUM_PSI) * SWEEP_ANGLE;
}

function Tick({ psi }: { psi: number }) {
  const angle = getDialAngle(psi);
  const isMajor = psi % MAJOR_TICK_PSI === 0;
  const path = buildLinePath([movePoint(DIAL_CENTER, angle, isMajor ? 71 : 75), movePoint(DIAL_CENTER, angle, 80)]);
  const [labelX, labelY] = movePoint(DIAL_CENTER, angle, 57);
  return (
    <>
      <Shape path={path} stroke={isMajor ? 'ink' : 'outline'} strokeWidth={isMajor ? 2 : 1} />
      {isMajor && <Label at={[labelX, labelY + 4.5]} text={String(psi)} anchor="middle" />}
    </>
  );
}

export function PressureGauge() {
  return (
    <Canvas height={334}>
      <Disc at={DIAL_CENTER} radius={100} fill="secondaryTint" stroke="diagramMetalDark" strokeWidth={6} />
      <Shape
        path={buildArcPath(DIAL_CENTER, 87, getDialAngle(0), getDialAngle(MAXIMUM_PSI))}
        stroke="diagramMetal"
        strokeWidth={11}
      />
      {BANDS.map(({ startPsi, endPsi, color }) => (
        <Shape
          key={startPsi}
          path={buildArcPath(DIAL_CENTER, 87, getDialAngle(startPsi), getDialAngle(endPsi))}
          stroke={color}
          strokeWidth={11}
        />
      ))}
      {createRange(MAXIMUM_PSI / MINOR_TICK_PSI + 1).map((index) => (
        <Tick key={index} psi={index * MINOR_TICK_PSI} />
      ))}
      <Group at={DIAL_CENTER} angle={getDialAngle(NEEDLE_PSI)}>
        <Shape path="M-14 -4L74 0L-14 4Z" fill="ink" />
        <Disc at={[0, 0]} radius={6} fill="surface" stroke="ink" strokeWidth={4} />
      </Group>
      <Label at={[150, 144]} text={strings.unit} anchor="middle" variant="figure" />
      <Label at={[150, 167]} text={strings.name} anchor="middle" variant="note" />

      {LEGEND_ROWS.map(({ value, meaning, color }, index) => (
        <Group key={value} at={[0, LEGEND_TOP + index * LEGEND_ROW_HEIGHT]}>
          <Box x={14} y={-7} width={14} height={14} radius={4} fill={color} />
          <Label at={[36, 4.5]} text={value} variant="heading" />
          <Label at={[118, 4.5]} text={meaning} variant="note" color="ink" />
        </Group>
      ))}
    </Canvas>
  );
}
