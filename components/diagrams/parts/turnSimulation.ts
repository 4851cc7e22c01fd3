import { getAngle, movePoint, RADIANS_PER_DEGREE, type Point } from './geometry';

/** Distances from the kingpin, in the units of an unscaled TopTruck. */
export const FRONT_AXLE_DISTANCE = 19;
export const TRAILER_AXLE_DISTANCE = 46;

const STEP_LENGTH = 2;
const START_ANGLE = -90;

/** A part of the front axle's path, over which its direction changes by `turnAngle` (positive is to the right). */
export type PathSegment = { length: number; turnAngle: number };

export type TruckPose = { kingpin: Point; tractorAngle: number; trailerAngle: number };

export type TurnStep = TruckPose & { frontAxle: Point; trailerAxle: Point };

export function createStraightSegment(length: number): PathSegment {
  return { length, turnAngle: 0 };
}

export function createArcSegment(radius: number, turnAngle: number): PathSegment {
  return { length: radius * Math.abs(turnAngle) * RADIANS_PER_DEGREE, turnAngle };
}

/** An unsteered axle cannot slide sideways, so it moves directly toward the point that pulls it. */
function advanceTruck(previous: Pick<TurnStep, 'kingpin' | 'trailerAxle'>, frontAxle: Point): TurnStep {
  const tractorAngle = getAngle(previous.kingpin, frontAxle);
  const kingpin = movePoint(frontAxle, tractorAngle, -FRONT_AXLE_DISTANCE);
  const trailerAngle = getAngle(previous.trailerAxle, kingpin);
  const trailerAxle = movePoint(kingpin, trailerAngle, -TRAILER_AXLE_DISTANCE);
  return { frontAxle, kingpin, trailerAxle, tractorAngle, trailerAngle };
}

/** Drives a truck that faces up the page along `segments`, so that the drawn off-tracking is physically possible. */
export function simulateTurn(start: Point, segments: readonly PathSegment[]): TurnStep[] {
  const kingpin = movePoint(start, START_ANGLE, -FRONT_AXLE_DISTANCE);
  let step = advanceTruck({ kingpin, trailerAxle: movePoint(kingpin, START_ANGLE, -TRAILER_AXLE_DISTANCE) }, start);
  let travelAngle = START_ANGLE;
  const steps = [step];
  for (const { length, turnAngle } of segments) {
    const stepCount = Math.ceil(length / STEP_LENGTH);
    for (let index = 0; index < stepCount; index += 1) {
      travelAngle += turnAngle / stepCount;
      step = advanceTruck(step, movePoint(step.frontAxle, travelAngle, length / stepCount));
      steps.push(step);
    }
  }
  return steps;
}
