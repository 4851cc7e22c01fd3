import { diagramStrings } from '../../i18n/diagrams';
import { createRange } from '../../utils/collections';
import { Canvas } from './parts/Canvas';
import { Callout, Label } from './parts/Label';
import { COLUMN_CENTER_X, Panel } from './parts/Panel';
import { SideRoad } from './parts/road';
import { Box, Disc, Group, Shape, type Placement } from './parts/shapes';
import { SideFlatbed } from './parts/sideVehicles';
import { Verdict } from './parts/Verdict';

const strings = diagramStrings.loadPlacement;

const CRATE_SIZE = 17;

type CrateStackProps = { columnCount: number; rowCount: number };

/** The stack stands on y = 0. */
function CrateStack({ columnCount, rowCount }: CrateStackProps) {
  const left = -(columnCount * CRATE_SIZE) / 2;
  return createRange(columnCount * rowCount).map((index) => (
    <Box
      key={index}
      x={left + (index % columnCount) * CRATE_SIZE}
      y={-(Math.floor(index / columnCount) + 1) * CRATE_SIZE}
      width={CRATE_SIZE}
      height={CRATE_SIZE}
      radius={1.5}
      fill="diagramCargo"
      stroke="amberFillDeep"
      strokeWidth={0.8}
    />
  ));
}

function TieDown({ path }: { path: string }) {
  return <Shape path={path} stroke="diagramBlue" strokeWidth={2} />;
}

/** A CrateStack from the side, with one tie-down over each column. */
function SecuredCrateStack({ centerX = 0, columnCount, rowCount }: CrateStackProps & { centerX?: number }) {
  const firstColumnX = -((columnCount - 1) * CRATE_SIZE) / 2;
  return (
    <Group at={[centerX, 0]}>
      <CrateStack columnCount={columnCount} rowCount={rowCount} />
      {createRange(columnCount).map((index) => (
        <TieDown key={index} path={`M${firstColumnX + index * CRATE_SIZE} 3V${-rowCount * CRATE_SIZE}`} />
      ))}
    </Group>
  );
}

/** A loaded deck from behind. The origin is the outer edge of the right tire, about which the truck tips. */
function RearView({ columnCount, rowCount, ...placement }: Placement & CrateStackProps) {
  const halfWidth = (columnCount * CRATE_SIZE) / 2;
  const height = rowCount * CRATE_SIZE;
  return (
    <Group {...placement}>
      <Shape path="M-50 -8H-6M-36 -8V-20M-20 -8V-20" stroke="diagramMetalDark" strokeWidth={3} />
      {[-56, -48, -15, -7].map((x) => (
        <Box
          key={x}
          x={x}
          y={-16}
          width={7}
          height={16}
          radius={2}
          fill="diagramTire"
          stroke="outline"
          strokeWidth={0.5}
        />
      ))}
      <Box x={-57} y={-24} width={58} height={6} radius={1} fill="diagramMetalDark" />
      <Shape path="M-54 -21h7M-9 -21h7" stroke="diagramRed" strokeWidth={3} />
      <Group at={[-28, -24]}>
        <CrateStack columnCount={columnCount} rowCount={rowCount} />
        <TieDown path={`M-28 0L${-halfWidth} ${-height}H${halfWidth}L28 0`} />
        <Group at={[0, -height / 2]}>
          <Disc at={[0, 0]} radius={7} fill="onFill" stroke="diagramTire" />
          <Shape path="M0 0V-7A7 7 0 0 1 7 0ZM0 0V7A7 7 0 0 1 -7 0Z" fill="diagramTire" />
        </Group>
      </Group>
    </Group>
  );
}

type UnbalancedLoadProps = { heading: string; note: string; loadX: number; angle: number };

function UnbalancedLoad({ heading, note, loadX, angle }: UnbalancedLoadProps) {
  return (
    <>
      <Verdict at={[19, 19]} tone="wrong" text={heading} />
      <SideFlatbed at={[43, 90]} angle={angle}>
        <SecuredCrateStack centerX={loadX} columnCount={2} rowCount={2} />
      </SideFlatbed>
      <SideRoad y={90} />
      <Label at={[COLUMN_CENTER_X, 111]} text={note} anchor="middle" variant="note" />
    </>
  );
}

export function LoadPlacement() {
  return (
    <Canvas height={360}>
      <Panel height={130}>
        <Verdict at={[19, 19]} tone="right" text={strings.low} />
        <Verdict at={[173, 19]} tone="wrong" text={strings.high} />
        <SideRoad y={118} />
        <RearView at={[84, 118]} columnCount={3} rowCount={1} />
        <RearView at={[264, 118]} angle={10} columnCount={1} rowCount={3} />
        <Label at={[146, 70]} text={strings.centerOfGravity} anchor="middle" />
        <Shape path="M114 72L64 84M180 68L237 64.5" stroke="ink" strokeWidth={1} />
      </Panel>

      <Panel y={138} height={92}>
        <Verdict at={[19, 19]} tone="right" text={strings.balanced} />
        <SideRoad y={80} />
        <SideFlatbed at={[108, 80]} scale={1.25}>
          <SecuredCrateStack columnCount={4} rowCount={1} />
        </SideFlatbed>
        <Callout at={[12, 57]} text={strings.driveAxles} from={[48, 70]} to={[93, 73]} />
        <Callout at={[238, 57]} text={strings.steeringAxle} from={[234, 70]} to={[210, 75]} />
      </Panel>

      <Panel column="left" y={238} height={122}>
        <UnbalancedLoad heading={strings.forward} note={strings.forwardNote} loadX={20} angle={1.5} />
      </Panel>
      <Panel column="right" y={238} height={122}>
        <UnbalancedLoad heading={strings.rearward} note={strings.rearwardNote} loadX={-22} angle={-3} />
      </Panel>
    </Canvas>
  );
}
