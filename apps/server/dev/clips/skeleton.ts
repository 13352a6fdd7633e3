/** A figure seen from the side. Lengths are in centimeters, y points up, and angles are in degrees. */

export interface Point {
  x: number;
  y: number;
}

export const BONES = { thigh: 44, shin: 43, torso: 50, neck: 21, upperArm: 29, forearm: 27 };

/** Relative to the ankle, for a flat foot. */
export const HEEL_OFFSET: Point = { x: -3.5, y: -3.5 };
export const BALL_OFFSET: Point = { x: 13, y: -4.5 };

/** One side's limbs. The knee and the elbow follow from these. */
export interface Limbs {
  ankle: Point;
  /** Zero for a flat foot, and negative with the heel raised. */
  footAngle: number;
  wrist: Point;
}

export interface Pose {
  hip: Point;
  /** The direction from hip to shoulder. Upright is 90. */
  torsoAngle: number;
  headAngle: number;
  /** The direction of both hands, where they rest on the floor. */
  handAngle?: number;
  near: Limbs;
  far: Limbs;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The point at `offset` from `origin`, in a frame that is turned counterclockwise by `angle`. */
export function offsetPoint(origin: Point, offset: Point, angle: number): Point {
  const cosine = Math.cos(angle * RADIANS_PER_DEGREE);
  const sine = Math.sin(angle * RADIANS_PER_DEGREE);
  return {
    x: origin.x + offset.x * cosine - offset.y * sine,
    y: origin.y + offset.x * sine + offset.y * cosine,
  };
}

export function movePoint(origin: Point, angle: number, distance: number): Point {
  return offsetPoint(origin, { x: distance, y: 0 }, angle);
}

export function measureAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x) / RADIANS_PER_DEGREE;
}

/** By the law of cosines: how far a limb's first bone turns off the line between the limb's ends. */
function measureBend(start: Point, end: Point, firstBone: number, secondBone: number): number {
  const distance = Math.hypot(end.x - start.x, end.y - start.y);
  const cosine = (firstBone ** 2 + distance ** 2 - secondBone ** 2) / (2 * firstBone * distance);
  return Math.acos(Math.min(1, cosine)) / RADIANS_PER_DEGREE;
}

export function locateKnee(hip: Point, ankle: Point): Point {
  const bend = measureBend(hip, ankle, BONES.thigh, BONES.shin);
  return movePoint(hip, measureAngle(hip, ankle) + bend, BONES.thigh);
}

export function locateElbow(shoulder: Point, wrist: Point): Point {
  const bend = measureBend(shoulder, wrist, BONES.upperArm, BONES.forearm);
  return movePoint(shoulder, measureAngle(shoulder, wrist) - bend, BONES.upperArm);
}
