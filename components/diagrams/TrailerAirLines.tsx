import { diagramStrings } from '../../i18n/diagrams';
import { AirLine, AirTank, BrakeChamber, BrakePedal } from './parts/airParts';
import { ArrowHead } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import type { Point } from './parts/geometry';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { Box, Disc, Group, METAL_PAINT, Shape, type ColorToken } from './parts/shapes';

const strings = diagramStrings.trailerAirLines;

const EMERGENCY_X = 104;
const SERVICE_X = 196;
const GLAD_HANDS_Y = 202;
const COIL_COUNT = 4;
const COIL_PATH = 'c0 9 15 9 15 5.5c0 -3.5 -15 -3.5 -15 5.5'.repeat(COIL_COUNT);

/** Two couplers locked around their seal, on a vertical line. */
function GladHands({ at, color }: { at: Point; color: ColorToken }) {
  return (
    <>
      <Disc at={at} radius={14} fill="surface" />
      {[0, 180].map((angle) => (
        <Group key={angle} at={at} angle={angle}>
          <Shape path="M-4 -20H4V-13.5A14 14 0 0 1 6.5 12.4L5.5 4.5A7 7 0 0 0 -4 -5.8Z" fill={color} />
          <Box x={-6} y={-24} width={12} height={6} radius={1.5} {...METAL_PAINT} />
        </Group>
      ))}
      <Disc at={at} radius={3.5} stroke="diagramMetalDark" strokeWidth={2.5} />
    </>
  );
}

export function TrailerAirLines() {
  return (
    <Canvas height={364}>
      <Panel height={116}>
        <Label at={[12, 20]} text={strings.tractor} variant="heading" color="secondary" />
        <Label at={[80, 43]} text={strings.supplyKnob} anchor="end" />
        <Label at={[226, 43]} text={strings.pedal} />
      </Panel>
      <Panel y={234} height={130}>
        <Label at={[12, 20]} text={strings.trailer} variant="heading" color="secondary" />
        <Label at={[226, 47]} text={strings.relayValve} />
        <Label at={[168, 106]} text={strings.brakes} anchor="end" />
      </Panel>

      <AirLine path={`M${EMERGENCY_X} 50V124${COIL_PATH}V266`} color="diagramRed" />
      <AirLine path={`M${SERVICE_X} 50V124${COIL_PATH}V272`} />
      <ArrowHead at={[EMERGENCY_X, 255]} angle={90} scale={1.5} color="diagramRed" />
      <ArrowHead at={[SERVICE_X, 255]} angle={90} scale={1.5} color="diagramBlue" />
      <Group at={[EMERGENCY_X, 45]}>
        <Shape path="M-7 -17H7L17 -7V7L7 17H-7L-17 7V-7Z" fill="diagramRed" />
        <Disc at={[0, 0]} radius={7} stroke="onFill" />
      </Group>
      <BrakePedal at={[SERVICE_X, 53]} />
      <Box x={64} y={78} width={172} height={26} radius={7} {...METAL_PAINT} />
      <Label at={[150, 95.5]} text={strings.protectionValve} anchor="middle" />

      <GladHands at={[EMERGENCY_X, GLAD_HANDS_Y]} color="diagramRed" />
      <GladHands at={[SERVICE_X, GLAD_HANDS_Y]} color="diagramBlue" />
      <Label at={[150, 199]} text={strings.gladHands} anchor="middle" />
      <Shape path="M120 197H131M169 197H180" stroke="ink" strokeWidth={1} />
      <Label at={[4, 144]} text={strings.emergencyLine} variant="heading" color="wrong" />
      <Label at={[4, 178]} text={strings.emergencyNote} variant="note" />
      <Label at={[224, 144]} text={strings.serviceLine} variant="heading" color="accent" />
      <Label at={[224, 178]} text={strings.serviceNote} variant="note" />

      <AirLine path={`M130 285H${SERVICE_X}V324`} color="outline" />
      <ArrowHead at={[165, 285]} scale={1.5} color="outline" />
      <ArrowHead at={[SERVICE_X, 317]} angle={90} scale={1.5} color="outline" />
      <AirTank at={[84, 285]} width={104} text={strings.tank} />
      <Box x={SERVICE_X - 17} y={271} width={34} height={28} radius={7} {...METAL_PAINT} />
      <Disc at={[SERVICE_X, 285]} radius={6} fill="diagramMetalDark" />
      <BrakeChamber at={[SERVICE_X, 335]} angle={-90} scale={0.6} rodLength={38} />
    </Canvas>
  );
}
