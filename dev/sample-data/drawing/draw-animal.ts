import type { Random } from '../random';
import type { AnimalStyle } from './animal-styles';
import type { BodyPlan, Point } from './body-plans';
import {
  fillEllipse,
  offsetPoint,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  setShadow,
  type Canvas,
} from './shapes';

const SPINE_STEP_COUNT = 300;
const BONE_STEP_COUNT = 24;
const SIDES = [-1, 1];
const TOE_ANGLES = [-0.9, -0.3, 0.3, 0.9];

/** An animal's shape is a union of discs. */
interface Disc {
  center: Point;
  radius: number;
}
type Vertebra = Disc & { angle: number };

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function getRadius({ radii }: BodyPlan, spineFraction: number): number {
  const position = spineFraction * (radii.length - 1);
  const [from = 0, to = from] = radii.slice(Math.floor(position));
  return interpolate(from, to, position % 1);
}

/** Returns a spine that is centred in the scene. */
function createSpine(body: BodyPlan, random: Random): Vertebra[] {
  const heading = random.getNumber(-0.5, 0.5);
  const phase = random.getNumber(0, 2 * Math.PI);
  let center: Point = [0, 0];
  const spine = Array.from({ length: SPINE_STEP_COUNT }, (_, index) => {
    const fraction = index / SPINE_STEP_COUNT;
    const angle = heading + body.bend * Math.sin(phase + 2 * Math.PI * body.waveCount * fraction);
    center = offsetPoint(center, [body.length / SPINE_STEP_COUNT, 0], angle);
    return { center, angle, radius: getRadius(body, fraction) };
  });
  const getMiddle = (axis: 0 | 1): number => {
    const values = spine.map((vertebra) => vertebra.center[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  const shift: Point = [SCENE_WIDTH / 2 - getMiddle(0), SCENE_HEIGHT / 2 - getMiddle(1)];
  return spine.map((vertebra) => ({ ...vertebra, center: offsetPoint(vertebra.center, shift, 0) }));
}

function getVertebra(spine: readonly Vertebra[], spineFraction: number): Vertebra {
  return spine[Math.floor(spineFraction * spine.length)] as Vertebra;
}

function createBone(from: Disc, to: Disc): Disc[] {
  return Array.from({ length: BONE_STEP_COUNT + 1 }, (_, index) => {
    const fraction = index / BONE_STEP_COUNT;
    const x = interpolate(from.center[0], to.center[0], fraction);
    const y = interpolate(from.center[1], to.center[1], fraction);
    return { center: [x, y], radius: interpolate(from.radius, to.radius, fraction) };
  });
}

function createLimbs(body: BodyPlan, spine: readonly Vertebra[], side: number): Disc[] {
  return body.limbs.flatMap(({ spineFraction, joints, radius }) => {
    const { center, angle } = getVertebra(spine, spineFraction);
    const discs: Disc[] = [];
    let joint: Disc = { center, radius };
    let direction = 0;
    for (const [along, across] of joints) {
      const [x, y] = offsetPoint(center, [along, across * side], angle);
      const nextJoint: Disc = { center: [x, y], radius: joint.radius * 0.68 };
      discs.push(...createBone(joint, nextJoint));
      direction = Math.atan2(y - joint.center[1], x - joint.center[0]);
      joint = nextJoint;
    }
    for (const toeAngle of TOE_ANGLES) {
      const tip = offsetPoint(
        joint.center,
        [joint.radius + body.toeLength, 0],
        direction + toeAngle,
      );
      discs.push(
        ...createBone({ ...joint, radius: joint.radius * 0.6 }, { center: tip, radius: 3.5 }),
      );
    }
    return discs;
  });
}

/** Fills the discs, each scaled by `scale` and moved towards the light by `lift` of its radius. */
function fillDiscs(canvas: Canvas, discs: readonly Disc[], scale: number, lift: number): void {
  canvas.beginPath();
  for (const { center, radius } of discs) {
    const [x, y] = offsetPoint(center, [-0.6 * lift * radius, -lift * radius], 0);
    canvas.moveTo(x, y);
    canvas.arc(x, y, radius * scale, 0, 2 * Math.PI);
  }
  canvas.fill();
}

/** Draws a spotted, rounded part over the parts drawn before it. */
function drawPart(
  canvas: Canvas,
  discs: Disc[],
  { skinColor, spots }: AnimalStyle,
  spotCount: number,
  random: Random,
): void {
  canvas.save();
  canvas.fillStyle = skinColor;
  setShadow(canvas, '#000000B0', 18, 10);
  fillDiscs(canvas, discs, 1, 0);
  canvas.shadowColor = 'transparent';
  canvas.clip();
  canvas.fillStyle = spots.color;
  for (let index = 0; index < spotCount && discs.length > 0; index += 1) {
    const { center, radius } = random.pickItem(discs);
    const spot = offsetPoint(
      center,
      [radius * Math.sqrt(random.getNumber(0, 1)), 0],
      random.getNumber(0, 7),
    );
    const size = spots.radius * random.getNumber(0.55, 1.25);
    fillEllipse(canvas, spot, size * 1.25, size * 0.85, random.getNumber(0, 3));
  }
  canvas.fillStyle = '#00000059';
  canvas.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  canvas.globalCompositeOperation = 'color-dodge';
  canvas.fillStyle = '#111111';
  for (let scale = 0.95; scale > 0.3; scale -= 0.08) fillDiscs(canvas, discs, scale, 0.12);
  canvas.globalCompositeOperation = 'screen';
  canvas.fillStyle = '#0D0D0D';
  for (let scale = 0.36; scale > 0.03; scale -= 0.08) fillDiscs(canvas, discs, scale, 0.36);
  canvas.restore();
}

function drawEyes(canvas: Canvas, { eye }: BodyPlan, spine: readonly Vertebra[]): void {
  const { center, angle } = getVertebra(spine, eye.spineFraction);
  for (const side of SIDES) {
    const eyeball = [
      { center: offsetPoint(center, [0, side * eye.offset], angle), radius: eye.radius },
    ];
    canvas.fillStyle = '#9A7426';
    fillDiscs(canvas, eyeball, 1, 0);
    canvas.fillStyle = '#0B0906';
    fillDiscs(canvas, eyeball, 0.78, 0);
    canvas.fillStyle = '#FFFFFFE0';
    fillDiscs(canvas, eyeball, 0.2, 0.4);
  }
}

/** Draws three rows of scutes, each with growth rings. */
function drawScutes(
  canvas: Canvas,
  { center, angle }: Vertebra,
  length: number,
  width: number,
): void {
  canvas.save();
  canvas.translate(...center);
  canvas.rotate(angle);
  canvas.scale(length / 380, width / 310);
  canvas.clip(new Path2D('M-172 0a172 138 0 0 0 344 0a172 138 0 0 0-344 0'));
  canvas.strokeStyle = '#1C140A';
  const hexagon = new Path2D('M-46-28L0-56L46-28V28L0 56L-46 28Z');
  for (const row of [-1, 0, 1]) {
    for (let x = -184 + 46 * Math.abs(row); x < 200; x += 92) {
      for (const scale of [1, 0.76, 0.54, 0.32]) {
        const ring = new Path2D();
        ring.addPath(hexagon, new DOMMatrix().translate(x, row * 84).scale(scale));
        canvas.lineWidth = scale === 1 ? 6 : 1;
        canvas.stroke(ring);
      }
    }
  }
  canvas.lineWidth = 10;
  canvas.stroke(new Path2D('M-172 0a172 138 0 0 0 344 0a172 138 0 0 0-344 0'));
  canvas.restore();
}

export function drawAnimal(canvas: Canvas, style: AnimalStyle, random: Random): void {
  const { body, spots } = style;
  const spine = createSpine(body, random);
  const limbs = SIDES.flatMap((side) => createLimbs(body, spine, side));
  drawPart(canvas, limbs, style, spots.count, random);
  drawPart(canvas, spine, style, spots.count, random);
  drawEyes(canvas, body, spine);
  if (!body.shell) return;
  const { spineFraction, length, width } = body.shell;
  const vertebra = getVertebra(spine, spineFraction);
  const getShellEnd = (side: number): Disc => ({
    center: offsetPoint(vertebra.center, [(side * (length - width)) / 2, 0], vertebra.angle),
    radius: width / 2,
  });
  drawPart(canvas, createBone(getShellEnd(-1), getShellEnd(1)), style, spots.count, random);
  drawScutes(canvas, vertebra, length, width);
}
