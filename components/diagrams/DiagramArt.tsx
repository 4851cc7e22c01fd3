import type { ComponentType } from 'react';

import type { DiagramId } from '../../study/lessons';
import { AirSystem } from './AirSystem';
import { DowngradeBraking } from './DowngradeBraking';
import { FifthWheel } from './FifthWheel';
import { FollowingDistance } from './FollowingDistance';
import { Jackknife } from './Jackknife';
import { LoadPlacement } from './LoadPlacement';
import { OffTracking } from './OffTracking';
import { PressureGauge } from './PressureGauge';
import { RightTurn } from './RightTurn';
import { SCamBrake } from './SCamBrake';
import { StoppingDistance } from './StoppingDistance';
import { TrailerAirLines } from './TrailerAirLines';
import { TreadDepth } from './TreadDepth';
import { TrianglesDivided } from './TrianglesDivided';
import { TrianglesObstructed } from './TrianglesObstructed';
import { TrianglesTwoWay } from './TrianglesTwoWay';

const DRAWINGS: Record<DiagramId, ComponentType> = {
  'air-system': AirSystem,
  's-cam-brake': SCamBrake,
  'pressure-gauge': PressureGauge,
  'trailer-air-lines': TrailerAirLines,
  'fifth-wheel': FifthWheel,
  'off-tracking': OffTracking,
  'right-turn': RightTurn,
  jackknife: Jackknife,
  'triangles-two-way': TrianglesTwoWay,
  'triangles-divided': TrianglesDivided,
  'triangles-obstructed': TrianglesObstructed,
  'stopping-distance': StoppingDistance,
  'following-distance': FollowingDistance,
  'load-placement': LoadPlacement,
  'tread-depth': TreadDepth,
  'downgrade-braking': DowngradeBraking,
};

type DiagramArtProps = { diagramId: DiagramId };

/** Fills the parent's width at the drawing's aspect ratio. Text contrast assumes a `palette.surface` background. */
export function DiagramArt({ diagramId }: DiagramArtProps) {
  const Drawing = DRAWINGS[diagramId];
  return <Drawing />;
}
