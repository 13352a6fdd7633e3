import type { ClipId } from '@runclub/domain/library';
import { BALL_OFFSET, BONES, movePoint, offsetPoint, type Point, type Pose } from './skeleton';

export interface Movement {
  /** The middle of the frame, and the width that it covers. */
  view: Point & { width: number };
  durationSec: number;
  /** `progress` goes from 0 to 1 and back in one repetition. */
  getPose: (progress: number) => Pose;
}

const ANKLE_HEIGHT = 8;
const LEG_LENGTH = BONES.thigh + BONES.shin;
const ARM_LENGTH = BONES.upperArm + BONES.forearm;
const STANDING_HIP_HEIGHT = ANKLE_HEIGHT + LEG_LENGTH - 0.1;

function interpolate(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

/** Rises smoothly from 0 to 1 while `progress` goes from `start` to `end`. */
function easeBetween(start: number, end: number, progress: number): number {
  const fraction = Math.min(1, Math.max(0, (progress - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** The ankle of a foot whose ball stays on the floor at `ballX`. */
function locateRaisedAnkle(ballX: number, footAngle: number): Point {
  const ball = { x: ballX, y: ANKLE_HEIGHT + BALL_OFFSET.y };
  return offsetPoint(ball, BALL_OFFSET, footAngle + 180);
}

function getSquatPose(progress: number): Pose {
  const hip = { x: -25 * progress ** 0.7, y: interpolate(STANDING_HIP_HEIGHT, 47, progress) };
  const torsoAngle = interpolate(90, 52, progress ** 0.7);
  const shoulder = movePoint(hip, torsoAngle, BONES.torso);
  const limbs = {
    ankle: { x: 0, y: ANKLE_HEIGHT },
    footAngle: 0,
    wrist: movePoint(shoulder, interpolate(-86, 0, progress), ARM_LENGTH - 0.5),
  };
  return { hip, torsoAngle, headAngle: interpolate(88, 72, progress), near: limbs, far: limbs };
}

function getReverseLungePose(progress: number): Pose {
  const stride = easeBetween(0, 0.6, progress);
  const descent = easeBetween(0.45, 1, progress);
  const hip = {
    x: -34 * stride - 3 * descent,
    y: STANDING_HIP_HEIGHT - 17 * stride - 26 * descent,
  };
  const torsoAngle = 90 - 10 * stride + 4 * descent;
  const shoulder = movePoint(hip, torsoAngle, BONES.torso);
  const armReach = interpolate(ARM_LENGTH - 0.5, 42, stride);

  const footAngle = -58 * stride - 20 * descent;
  const ankle = locateRaisedAnkle(interpolate(BALL_OFFSET.x, -84, stride), footAngle);
  return {
    hip,
    torsoAngle,
    headAngle: 88,
    near: {
      ankle: { x: ankle.x, y: ankle.y + 7 * Math.sin(Math.PI * stride) },
      footAngle,
      wrist: movePoint(shoulder, interpolate(-86, -22, stride), armReach),
    },
    far: {
      ankle: { x: 0, y: ANKLE_HEIGHT },
      footAngle: 0,
      wrist: movePoint(shoulder, interpolate(-86, -108, stride), armReach),
    },
  };
}

function getGluteBridgePose(progress: number): Pose {
  const shoulder = { x: -43, y: 12 };
  const liftAngle = interpolate(-1, 25, progress);
  const limbs = { ankle: { x: 50, y: ANKLE_HEIGHT }, footAngle: 0, wrist: { x: 12, y: 3.2 } };
  return {
    hip: movePoint(shoulder, liftAngle, BONES.torso),
    torsoAngle: 180 + liftAngle,
    headAngle: 181,
    handAngle: 0,
    near: limbs,
    far: limbs,
  };
}

function getCalfRaisePose(progress: number): Pose {
  const footAngle = -46 * progress;
  const ankle = locateRaisedAnkle(BALL_OFFSET.x, footAngle);
  const hip = movePoint(ankle, 90 - 2 * progress, LEG_LENGTH);
  const limbs = { ankle, footAngle, wrist: { x: hip.x - 1, y: hip.y + 13 } };
  return { hip, torsoAngle: 90, headAngle: 88, near: limbs, far: limbs };
}

function getPushUpPose(progress: number): Pose {
  const bodyAngle = interpolate(16.8, 2.5, progress);
  const footAngle = bodyAngle - 86;
  const ankle = locateRaisedAnkle(-80, footAngle);
  const limbs = { ankle, footAngle, wrist: { x: 42, y: 3.2 } };
  return {
    hip: movePoint(ankle, bodyAngle, LEG_LENGTH),
    torsoAngle: bodyAngle,
    headAngle: bodyAngle + 4,
    handAngle: 0,
    near: limbs,
    far: limbs,
  };
}

function getLegSwingPose(progress: number): Pose {
  const swingAngle = interpolate(-34, 66, progress);
  const hip = { x: 0, y: STANDING_HIP_HEIGHT };
  const torsoAngle = interpolate(83, 93, progress);
  const shoulder = movePoint(hip, torsoAngle, BONES.torso);
  return {
    hip,
    torsoAngle,
    headAngle: 88,
    near: {
      ankle: movePoint(hip, swingAngle - 90, LEG_LENGTH - 1.5),
      footAngle: swingAngle - 4,
      wrist: movePoint(shoulder, -78 - 0.8 * swingAngle, ARM_LENGTH - 3),
    },
    far: {
      ankle: { x: 0, y: ANKLE_HEIGHT },
      footAngle: 0,
      wrist: movePoint(shoulder, -92 + 0.9 * swingAngle, ARM_LENGTH - 3),
    },
  };
}

const STANDING_VIEW = { x: 6, y: 88, width: 290 };
const FLOOR_VIEW = { x: 0, y: 40, width: 215 };
const LEGS_VIEW = { x: 6, y: 52, width: 180 };

export const MOVEMENTS: Record<ClipId, Movement> = {
  squat: { view: STANDING_VIEW, durationSec: 3, getPose: getSquatPose },
  'reverse-lunge': {
    view: { ...STANDING_VIEW, x: -28 },
    durationSec: 4,
    getPose: getReverseLungePose,
  },
  'glute-bridge': { view: FLOOR_VIEW, durationSec: 3, getPose: getGluteBridgePose },
  'calf-raise': { view: LEGS_VIEW, durationSec: 2.5, getPose: getCalfRaisePose },
  'push-up': { view: FLOOR_VIEW, durationSec: 3, getPose: getPushUpPose },
  'leg-swing': { view: STANDING_VIEW, durationSec: 2, getPose: getLegSwingPose },
};
