import type { Random } from '../random';
import type { AnimalStyle } from './animal-styles';
import type { BodyPlan } from './body-plans';
import {
  fillEllipse,
  offsetPoint,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  setShadow,
  type Canvas,
} from './shapes';
import {
  createBone,
  createLimbs,
  createSpine,
  getVertebra,
  SIDES,
  type Disc,
  type Vertebra,
} from './skeleton';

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
