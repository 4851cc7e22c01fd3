import type { ReactNode } from 'react';

import { diagramStrings } from '../../i18n/diagrams';
import { AirLine, AirTank, BrakePedal } from './parts/airParts';
import { Arrow, ArrowHead } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { Box, Disc, METAL_PAINT, Shape } from './parts/shapes';

const strings = diagramStrings.airSystem;

function Compressor() {
  return (
    <>
      <Box x={35} y={46} width={26} height={34} radius={3} {...METAL_PAINT} />
      <Shape path="M30 53H66M30 60H66M30 67H66" stroke="diagramMetalDark" strokeWidth={2.5} />
      <Box x={24} y={74} width={48} height={32} radius={8} {...METAL_PAINT} />
      <Disc at={[48, 90]} radius={10} fill="diagramMetalDark" />
      <Disc at={[48, 90]} radius={3.5} fill="diagramMetal" />
    </>
  );
}

function AirSupply() {
  return (
    <>
      <Shape path="M48 46V31H186V56" stroke="diagramBlue" strokeWidth={2} dash={[4, 3]} />
      <Box x={97} y={22} width={32} height={18} radius={5} {...METAL_PAINT} />
      <Shape path="M106 22V40M120 22V40" stroke="diagramMetalDark" />
      <Label at={[113, 14]} text={strings.governor} anchor="middle" />

      <AirLine path="M61 57H88V77H162" />
      <ArrowHead at={[132, 77]} scale={1.5} color="diagramBlue" />
      <Compressor />
      <Label at={[1, 123]} text={strings.compressor} />

      <Shape path="M247 56V44H244V37H260V44H257V56Z" {...METAL_PAINT} />
      <Label at={[252, 29]} text={strings.safetyValve} anchor="middle" />
      <Shape path="M252 98V110M244 106H260" stroke="diagramMetalDark" strokeWidth={3.5} />
      <Label at={[252, 125]} text={strings.drainValve} anchor="middle" />
      <AirTank at={[226, 77]} width={132} text={strings.tank} />

      <Disc at={[134, 123]} radius={12} fill="surface" stroke="diagramMetalDark" strokeWidth={2.5} />
      <Shape path="M134 123L140 116" stroke="diagramRed" strokeWidth={2} />
      <Disc at={[134, 123]} radius={2} fill="diagramMetalDark" />
      <Label at={[134, 103]} text={strings.gauge} anchor="middle" />
    </>
  );
}

type ChamberCutawayProps = { name: string; note: string; pistonX: number; children: ReactNode };

/** `children` draws what fills the chamber. The rod applies the brake as it moves right. */
function ChamberCutaway({ name, note, pistonX, children }: ChamberCutawayProps) {
  const housing = { x: 14, y: 78, width: 80, height: 44, radius: 8 };
  return (
    <>
      <Box {...housing} fill="surface" />
      {children}
      <Box {...housing} stroke="diagramMetalDark" strokeWidth={2} />
      <Shape path={`M${pistonX} 78v44m0 -22h66`} stroke="diagramMetalDark" strokeWidth={4} />
      <Label at={[14, 143]} text={name} variant="heading" />
      <Label at={[14, 159]} text={note} variant="note" />
    </>
  );
}

export function AirSystem() {
  return (
    <Canvas height={348}>
      <Panel column="left" y={162} height={186}>
        <AirLine path="M42 46V78" />
        <ChamberCutaway name={strings.serviceBrakes} note={strings.serviceNote} pistonX={68}>
          <Shape path="M68 78H22Q14 78 14 86V114Q14 122 22 122H68Z" fill="diagramAir" />
          <Arrow from={[28, 100]} to={[59, 100]} />
        </ChamberCutaway>
        <Label at={[88, 31]} text={strings.pedal} />
      </Panel>
      <Panel column="right" y={162} height={186}>
        <AirLine path="M34 40V63H70V78" />
        <ChamberCutaway name={strings.springBrakes} note={strings.springNote} pistonX={46}>
          <Shape path="M46 78H86Q94 78 94 86V114Q94 122 86 122H46Z" fill="diagramAir" />
          <Shape path="M17 114L21 86L25.5 114L30 86L34.5 114L39 86L43 114" stroke="diagramWarning" strokeWidth={3} />
          <Arrow from={[78, 89]} to={[53, 89]} />
          <Arrow from={[78, 111]} to={[53, 111]} />
        </ChamberCutaway>
        <Label at={[62, 31]} text={strings.parkingKnob} />
      </Panel>

      <AirLine path="M188 96V184M188 123H146M188 149H75V204H54" />
      <ArrowHead at={[75, 181]} angle={90} scale={1.5} color="diagramBlue" />
      <ArrowHead at={[188, 172]} angle={90} scale={1.5} color="diagramBlue" />
      <BrakePedal at={[42, 204]} />
      <Shape path="M188 178L206 196L188 214L170 196Z" fill="gold" stroke="amberFill" />
      <Disc at={[188, 196]} radius={6} stroke="amberFill" />
      <AirSupply />
    </Canvas>
  );
}
