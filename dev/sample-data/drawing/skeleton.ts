import type { Random } from '../random';
import type { BodyPlan, Point } from './body-plans';
import { offsetPoint, SCENE_HEIGHT, SCENE_WIDTH } from './shapes';

const SPINE_STEP_COUNT = 300;
const BONE_STEP_COUNT = 24;
export const SIDES = [-1, 1];
const TOE_ANGLES = [-0.9, -0.3, 0.3, 0.9];

/** An animal's shape is a union of discs. */
export interface Disc {
  center: Point;
  radius: number;
}
export type Vertebra = Disc & { angle: number };

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function getRadius({ radii }: BodyPlan, spineFraction: number): number {
  const position = spineFraction * (radii.length - 1);
  const [from = 0, to = from] = radii.slice(Math.floor(position));
  return interpolate(from, to, position % 1);
}

/** Returns a spine that is centred in the scene. */
export function createSpine(body: BodyPlan, random: Random): Vertebra[] {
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

export function getVertebra(spine: readonly Vertebra[], spineFraction: number): Vertebra {
  return spine[Math.floor(spineFraction * spine.length)] as Vertebra;
}

export function createBone(from: Disc, to: Disc): Disc[] {
  return Array.from({ length: BONE_STEP_COUNT + 1 }, (_, index) => {
    const fraction = index / BONE_STEP_COUNT;
    const x = interpolate(from.center[0], to.center[0], fraction);
    const y = interpolate(from.center[1], to.center[1], fraction);
    return { center: [x, y], radius: interpolate(from.radius, to.radius, fraction) };
  });
}

export function createLimbs(body: BodyPlan, spine: readonly Vertebra[], side: number): Disc[] {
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
