import { diagramStrings } from '../../i18n/diagrams';
import { AirLine, BrakeChamber } from './parts/airParts';
import { Arrow, ArrowHead } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { buildArcPath, type Point } from './parts/geometry';
import { Callout, Label } from './parts/Label';
import { Box, Disc, Group, METAL_PAINT, Shape } from './parts/shapes';

const strings = diagramStrings.sCamBrake;

const DRUM_CENTER: Point = [126, 206];
const CAM_PATH =
  'M9 -19C-6 -21 -16 -10 -12 1C-10.5 5 -6 6 -2 6.5C2 8 -1 14 -9 13V19C6 21 16 10 12 -1C10.5 -5 6 -6 2 -6.5C-2 -8 1 -14 9 -13Z';

/** The right shoe at angle 0, in drum coordinates. Its ends carry the cam roller and the anchor pin. */
function BrakeShoe({ angle }: { angle: number }) {
  return (
    <Group at={[0, 0]} angle={angle}>
      <Shape path={buildArcPath([0, 0], 69, -58, 58)} stroke="diagramCargo" strokeWidth={9} />
      <Shape path="M20 -55L31 -57A65 65 0 0 1 31 57L20 55V44A48 48 0 0 0 20 -44Z" {...METAL_PAINT} />
      <Disc at={[19, -49]} radius={6} fill="surface" stroke="diagramMetalDark" strokeWidth={2} />
      <Disc at={[19, 49]} radius={6} fill="surface" stroke="diagramMetalDark" strokeWidth={2} />
    </Group>
  );
}

function DrumAssembly() {
  return (
    <Group at={DRUM_CENTER}>
      <Disc at={[0, 0]} radius={81} stroke="diagramMetalDark" strokeWidth={11} />
      <BrakeShoe angle={0} />
      <BrakeShoe angle={180} />
      <Box x={-25} y={43} width={50} height={12} radius={6} fill="diagramMetalDark" />
      <Disc at={[-19, 49]} radius={3} fill="diagramMetal" />
      <Disc at={[19, 49]} radius={3} fill="diagramMetal" />
      <Shape
        path="M-53 -19H-21l3 -5l6 10l6 -10l6 10l6 -10l6 10l6 -10l3 5H53"
        stroke="diagramMetalDark"
        strokeWidth={2}
      />
      <Label at={[0, 5]} text={strings.motion} anchor="middle" variant="note" />
      <Arrow from={[27, 8]} to={[44, 8]} color="diagramWarning" />
      <Arrow from={[-27, 8]} to={[-44, 8]} color="diagramWarning" />
      <Group at={[0, -49]}>
        <Shape path={CAM_PATH} fill="diagramWarning" stroke="amberFillDeep" strokeWidth={1} />
      </Group>
    </Group>
  );
}

/** The rod moves left and turns the cam counterclockwise, the direction in which the lobes of CAM_PATH rise. */
export function SCamBrake() {
  return (
    <Canvas height={296}>
      <AirLine path="M298 52H222" />
      <ArrowHead at={[250, 52]} angle={180} scale={1.5} color="diagramBlue" />
      <BrakeChamber at={[204, 52]} rodLength={120} />
      <Shape path="M77 52A7 7 0 0 1 91 52L98 100A14 14 0 1 1 70 100Z" fill="diagramBlue" />
      <Disc at={[84, 52]} radius={3} fill="surface" />
      <Shape path="M84 102L126 157" stroke="outline" strokeWidth={11} />
      <Disc at={[84, 102]} radius={7} {...METAL_PAINT} />
      <DrumAssembly />

      <Arrow from={[160, 66]} to={[120, 66]} color="diagramWarning" />
      <Shape path={buildArcPath([84, 102], 23, 160, 230)} stroke="diagramWarning" strokeWidth={2} />
      <ArrowHead at={[66, 117]} angle={60} color="diagramWarning" />

      <Label at={[280, 42]} text={strings.air} anchor="middle" color="accent" />
      <Label at={[204, 16]} text={strings.chamber} anchor="middle" />
      <Label at={[136, 42]} text={strings.pushRod} anchor="middle" />
      <Callout at={[1, 54]} text={strings.slackAdjuster} from={[56, 66]} to={[84, 70]} />
      <Callout at={[1, 139]} text={strings.camshaft} from={[65, 132]} to={[95, 117]} />
      <Callout at={[226, 122]} text={strings.cam} from={[222, 118]} to={[135, 141]} />
      <Callout at={[226, 160]} text={strings.drum} from={[222, 156]} to={[190, 156]} />
      <Callout at={[226, 193]} text={strings.returnSpring} from={[222, 198]} to={[141, 192]} />
      <Callout at={[226, 235]} text={strings.lining} from={[222, 231]} to={[191, 231]} />
      <Callout at={[226, 266]} text={strings.shoe} from={[222, 261]} to={[166, 246]} />
    </Canvas>
  );
}
