import type { ReactNode } from 'react';

import { diagramStrings } from '../../i18n/diagrams';
import { Arrow } from './parts/Arrow';
import { Canvas, CANVAS_WIDTH } from './parts/Canvas';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { OneWayRoad } from './parts/road';
import { Group, Shape } from './parts/shapes';
import { TopTruck } from './parts/topVehicles';
import { Verdict } from './parts/Verdict';

const strings = diagramStrings.jackknife;

const PANEL_HEIGHT = 154;
const SCENE_SCALE = 1.8;

type SkidPanelProps = { y: number; heading: string; note: string; skidPath: string; children: ReactNode };

/** The origin of `skidPath` and `children` is the middle of the lane line. */
function SkidPanel({ y, heading, note, skidPath, children }: SkidPanelProps) {
  return (
    <Panel y={y} height={PANEL_HEIGHT} fill="diagramVerge">
      <Label at={[12, 20]} text={heading} variant="heading" />
      <Label at={[12, 37]} text={note} variant="note" />
      <Group at={[CANVAS_WIDTH / 2, 100]} scale={SCENE_SCALE}>
        <OneWayRoad at={[0, 0]} />
        <Shape path={skidPath} stroke="diagramTire" strokeWidth={2.5} opacity={0.6} />
        {children}
      </Group>
      <Arrow from={[260, 123]} to={[288, 123]} color="onFill" />
    </Panel>
  );
}

export function Jackknife() {
  return (
    <Canvas height={346}>
      <SkidPanel
        y={0}
        heading={strings.trailerSkid}
        note={strings.trailerSkidNote}
        skidPath="M-84 6C-52 6 -36 -2 -10 -15M-84 20C-54 20 -40 11 -17 -2"
      >
        <TopTruck pose={{ kingpin: [28, 13], tractorAngle: 0, trailerAngle: 28 }} lockedAxles="trailer" />
      </SkidPanel>
      <SkidPanel
        y={162}
        heading={strings.driveSkid}
        note={strings.driveSkidNote}
        skidPath="M-60 6C-20 6 0 2 18 -4M-60 20C-20 20 6 18 30 2"
      >
        <TopTruck pose={{ kingpin: [26, -3], tractorAngle: 62, trailerAngle: -14 }} lockedAxles="drive" />
      </SkidPanel>
      <Verdict at={[11, 334]} tone="right" text={strings.remedy} />
    </Canvas>
  );
}
