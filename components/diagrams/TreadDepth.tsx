import { diagramStrings } from '../../i18n/diagrams';
import { Canvas } from './parts/Canvas';
import { Callout, Label } from './parts/Label';
import { COLUMN_CENTER_X, Panel } from './parts/Panel';
import { Box, Disc, Shape, type ColorToken } from './parts/shapes';
import { SideTruck } from './parts/sideVehicles';

const strings = diagramStrings.treadDepth;

const FRONT_DEPTH_32NDS = 4;
const OTHER_DEPTH_32NDS = 2;
const UNITS_PER_32ND = 7;
const TREAD_SURFACE_Y = 104;
const PANEL_TOP = 102;
const PANEL_HEIGHT = 172;

type TreadSectionProps = { name: string; depth: string; depth32nds: number; color: ColorToken };

/** A cross-section of a tire with three grooves above its cords. The middle groove is filled to show its depth. */
function TreadSection({ name, depth, depth32nds, color }: TreadSectionProps) {
  const grooveDepth = depth32nds * UNITS_PER_32ND;
  const groovePath = `v${grooveDepth}h12v${-grooveDepth}`;
  return (
    <>
      <Label at={[COLUMN_CENTER_X, 22]} text={name} anchor="middle" variant="heading" />
      <Label at={[COLUMN_CENTER_X, 39]} text={strings.minimum} anchor="middle" variant="note" />
      <Label at={[COLUMN_CENTER_X, 60]} text={depth} anchor="middle" variant="figure" color={color} />
      <Box x={67} y={TREAD_SURFACE_Y} width={12} height={grooveDepth} fill={color} />
      <Shape
        path={`M10 176V120Q10 ${TREAD_SURFACE_Y} 26 ${TREAD_SURFACE_Y}H35${groovePath}H67${groovePath}H99${groovePath}H120Q136 ${TREAD_SURFACE_Y} 136 120V176H122V162Q122 148 108 148H38Q24 148 24 162V176Z`}
        fill="diagramTire"
        stroke="outline"
        strokeWidth={1}
      />
      <Shape path="M28 141H118" stroke="outline" dash={[2, 2]} />
      <Callout
        at={[COLUMN_CENTER_X, 86]}
        text={strings.treadDepth}
        anchor="middle"
        variant="note"
        from={[COLUMN_CENTER_X, 91]}
        to={[COLUMN_CENTER_X, TREAD_SURFACE_Y]}
      />
    </>
  );
}

export function TreadDepth() {
  return (
    <Canvas height={PANEL_TOP + PANEL_HEIGHT}>
      <SideTruck at={[285, 74]} scale={1.5} />
      <Box x={28} y={53} width={46} height={24} radius={12} stroke="accent" strokeWidth={2.5} />
      <Box x={169} y={53} width={46} height={24} radius={12} stroke="accent" strokeWidth={2.5} />
      <Shape path={`M51 77V${PANEL_TOP}M192 77V89H51`} stroke="accent" strokeWidth={2} />
      <Disc at={[265.5, 65]} radius={12} stroke="amber" strokeWidth={2.5} />
      <Shape path={`M265.5 77V${PANEL_TOP}`} stroke="amber" strokeWidth={2} />

      <Panel column="left" y={PANEL_TOP} height={PANEL_HEIGHT} fill="accentTint">
        <TreadSection {...strings.other} depth32nds={OTHER_DEPTH_32NDS} color="accent" />
      </Panel>
      <Panel column="right" y={PANEL_TOP} height={PANEL_HEIGHT} fill="amberTint">
        <TreadSection {...strings.front} depth32nds={FRONT_DEPTH_32NDS} color="amber" />
      </Panel>
    </Canvas>
  );
}
