import { diagramStrings } from '../../i18n/diagrams';
import { Arrow } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { Callout, Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { SideRoad } from './parts/road';
import { Box, Disc, Group, Shape } from './parts/shapes';
import { SideTractor, SideTrailer } from './parts/sideVehicles';

const strings = diagramStrings.fifthWheel;

const ROAD_Y = 122;
const VEHICLE_SCALE = 1.95;

function SideView() {
  return (
    <>
      <Label at={[12, 20]} text={strings.sideView} variant="heading" color="secondary" />
      <SideRoad y={ROAD_Y} />
      <SideTrailer at={[88, ROAD_Y]} scale={VEHICLE_SCALE} isParked />
      <SideTractor at={[170, ROAD_Y]} scale={VEHICLE_SCALE} fifthWheelAngle={-10} />
      <Arrow from={[134, 108]} to={[112, 108]} />
      <Callout at={[159, 62]} text={strings.fifthWheel} anchor="middle" from={[166, 67]} to={[172, 87]} />
      <Callout at={[12, 145]} text={strings.landingGear} from={[52, 133]} to={[36, 106]} />
      <Callout at={[106, 145]} text={strings.kingpin} from={[112, 133]} to={[91, 103]} />
    </>
  );
}

function TopView() {
  return (
    <>
      <Label at={[12, 20]} text={strings.topView} variant="heading" color="secondary" />
      <Group at={[156, 46]}>
        <Shape
          path="M-46 -22L-14 -7H0A7 7 0 0 1 0 7H-14L-46 22Q-46 30 -34 32L-6 35C38 35 38 -35 -6 -35L-34 -32Q-46 -30 -46 -22Z"
          fill="diagramBlue"
        />
        <Shape path="M-20 -22H-4C24 -20 24 20 -4 22H-20" stroke="onFillOverlay" strokeWidth={3} />
        <Disc at={[-72, 0]} radius={6.5} fill="diagramWarning" />
        <Arrow from={[-60, 0]} to={[-22, 0]} />
      </Group>
      <Label at={[70, 50]} text={strings.kingpin} anchor="end" />
      <Label at={[196, 43]} text={strings.slot} variant="note" />
    </>
  );
}

function RearCutaway() {
  return (
    <>
      <Label at={[12, 20]} text={strings.rearView} variant="heading" color="secondary" />
      <Shape
        path="M20 60H126V73H104V103H30Q20 103 20 93ZM280 60H174V73H196V103H270Q280 103 280 93Z"
        fill="accentFill"
      />
      <Box x={12} y={32} width={276} height={28} radius={3} fill="diagramTrailer" stroke="outline" />
      <Shape
        path="M129 60H171V74H163V100H171V109Q171 113 167 113H133Q129 113 129 109V100H137V74H129Z"
        fill="diagramWarning"
      />
      <Box x={106} y={75} width={31} height={24} radius={2} fill="diagramMetalDark" />
      <Box x={163} y={75} width={31} height={24} radius={2} fill="diagramMetalDark" />
      <Label at={[150, 50.5]} text={strings.trailer} anchor="middle" color="diagramTire" />
      <Label at={[62, 86]} text={strings.fifthWheel} anchor="middle" color="onFill" />
      <Callout at={[262, 138]} text={strings.noGap} anchor="middle" from={[262, 126]} to={[262, 60]} />
      <Callout at={[16, 138]} text={strings.jaws} from={[80, 126]} to={[120, 90]} />
      <Callout at={[134, 138]} text={strings.head} anchor="middle" from={[136, 126]} to={[144, 107]} />
      <Callout at={[174, 138]} text={strings.shank} from={[190, 126]} to={[152, 85]} />
    </>
  );
}

export function FifthWheel() {
  return (
    <Canvas height={414}>
      <Panel height={156}>
        <SideView />
      </Panel>
      <Panel y={164} height={92}>
        <TopView />
      </Panel>
      <Panel y={264} height={150}>
        <RearCutaway />
      </Panel>
    </Canvas>
  );
}
