import type { Movement } from './movements';
import {
  BALL_OFFSET,
  BONES,
  HEEL_OFFSET,
  type Limbs,
  locateElbow,
  locateKnee,
  measureAngle,
  movePoint,
  offsetPoint,
  type Point,
  type Pose,
} from './skeleton';

const FRAME_SIZE = { width: 720, height: 540 };

const COLORS = { wall: '#F6F1EA', floor: '#E2DACD', shirt: '#DD5417', hair: '#23262D' };

/** The far side is darker, which separates it from the near side where they overlap. */
const NEAR_COLORS = { skin: '#C58B62', sleeve: '#C2410C', shorts: '#2F3540', shoe: '#15181D' };
const FAR_COLORS = { skin: '#9E6B49', sleeve: '#96320A', shorts: '#1B1E23', shoe: '#4A505A' };
type SideColors = typeof NEAR_COLORS;

/** Shifts the far side a little forward, so that both show in a symmetric pose. */
const FAR_SIDE_SHIFT = 2.5;

type Circle = [center: Point, radius: number];

/** A smooth shape through `circles`: each one, and a tapered band to the next. */
function drawShape(color: string, ...circles: Circle[]): string {
  const parts = circles.map(([center, radius], index) => {
    const [nextCenter, nextRadius] = circles[index + 1] ?? [center, radius];
    const normal = measureAngle(center, nextCenter) + 90;
    const corners = [
      movePoint(center, normal, radius),
      movePoint(nextCenter, normal, nextRadius),
      movePoint(nextCenter, normal, -nextRadius),
      movePoint(center, normal, -radius),
    ];
    return `<circle cx="${center.x}" cy="${center.y}" r="${radius}"/>
      <polygon points="${corners.map(({ x, y }) => `${x},${y}`).join(' ')}"/>`;
  });
  return `<g fill="${color}">${parts.join('')}</g>`;
}

function drawLeg(hip: Point, { ankle, footAngle }: Limbs, colors: SideColors): string {
  const knee = locateKnee(hip, ankle);
  const hem = movePoint(hip, measureAngle(hip, knee), 19);
  const calf = offsetPoint(knee, { x: 14, y: -1 }, measureAngle(knee, ankle));
  const heel = offsetPoint(ankle, HEEL_OFFSET, footAngle);
  const ball = offsetPoint(ankle, BALL_OFFSET, footAngle);
  // The toes stay flat while the heel is raised.
  const toes = offsetPoint(ball, { x: 6, y: -0.8 }, Math.max(0, footAngle));
  return [
    drawShape(colors.skin, [hip, 9.5], [knee, 5.6], [calf, 6.1], [ankle, 3.3]),
    drawShape(colors.shorts, [hip, 11], [hem, 9.2]),
    drawShape(colors.shoe, [toes, 2.7], [ball, 3.5], [heel, 4.5], [ankle, 4], [ball, 3.5]),
  ].join('');
}

function drawArm(shoulder: Point, wrist: Point, colors: SideColors, handAngle?: number): string {
  const elbow = locateElbow(shoulder, wrist);
  const cuff = movePoint(shoulder, measureAngle(shoulder, elbow), 10);
  const fingers = movePoint(wrist, handAngle ?? measureAngle(elbow, wrist), 8);
  return [
    drawShape(colors.skin, [shoulder, 5.2], [elbow, 4.1], [wrist, 2.8], [fingers, 3.2]),
    drawShape(colors.sleeve, [shoulder, 6.6], [cuff, 5.8]),
  ].join('');
}

function drawHead(shoulder: Point, headAngle: number): string {
  const center = movePoint(shoulder, headAngle, BONES.neck);
  const locate = (forward: number, up: number): Point =>
    offsetPoint(center, { x: forward, y: up }, headAngle - 90);
  return [
    drawShape(NEAR_COLORS.skin, [shoulder, 4.6], [center, 4.2]),
    drawShape(COLORS.hair, [locate(-0.5, 2), 10.4]),
    drawShape(NEAR_COLORS.skin, [locate(2.6, -0.6), 7.8], [locate(4.4, -5.4), 5]),
    drawShape(NEAR_COLORS.skin, [locate(9, 0.5), 1.2], [locate(10.6, -2.2), 1.4]),
    drawShape(COLORS.hair, [locate(6.8, 1), 0.9]),
  ].join('');
}

function drawFigure({ hip, torsoAngle, headAngle, handAngle, near, far }: Pose): string {
  const locateOnSpine = (distance: number): Point => movePoint(hip, torsoAngle, distance);
  const shoulder = locateOnSpine(BONES.torso);
  return [
    `<g transform="translate(${FAR_SIDE_SHIFT})">`,
    drawArm(shoulder, far.wrist, FAR_COLORS, handAngle),
    drawLeg(hip, far, FAR_COLORS),
    '</g>',
    drawHead(shoulder, headAngle),
    drawLeg(hip, near, NEAR_COLORS),
    drawShape(
      COLORS.shirt,
      [locateOnSpine(13), 10.8],
      [locateOnSpine(39), 12.2],
      [locateOnSpine(47), 9.4],
    ),
    drawArm(shoulder, near.wrist, NEAR_COLORS, handAngle),
  ].join('');
}

/** One frame, as SVG. */
export function drawFrame({ view, getPose }: Movement, progress: number): string {
  const { width, height } = FRAME_SIZE;
  const scale = width / view.width;
  const floorY = height / 2 + view.y * scale;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="${width}" height="${height}" fill="${COLORS.floor}"/>
    <rect width="${width}" height="${floorY}" fill="${COLORS.wall}"/>
    <g transform="translate(${width / 2} ${floorY}) scale(${scale} ${-scale}) translate(${-view.x})">
      ${drawFigure(getPose(progress))}
    </g>
  </svg>`;
}
