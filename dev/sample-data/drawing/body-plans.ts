/** In a scene of 1000 × 750 units. The animal faces -x, and +y is one of its two sides. */
export type Point = readonly [x: number, y: number];

interface Limb {
  /** From 0 at the snout to 1 at the tail's tip. */
  spineFraction: number;
  /** Offsets from the spine. The last joint carries the toes. */
  joints: readonly Point[];
  radius: number;
}

/** An animal seen from above. */
export interface BodyPlan {
  length: number;
  /** The body's half-width at even steps from the snout to the tail's tip. */
  radii: readonly number[];
  /** The spine's largest turn, in radians, and its number of full waves. */
  bend: number;
  waveCount: number;
  /** Each is drawn on both sides. */
  limbs: readonly Limb[];
  toeLength: number;
  eye: { spineFraction: number; offset: number; radius: number };
  shell?: { spineFraction: number; length: number; width: number };
}

// prettier-ignore
export const BODY_PLANS = {
  salamander: {
    length: 760, bend: 0.85, waveCount: 1.1, toeLength: 22,
    radii: [40, 51, 38, 44, 52, 55, 50, 40, 29, 24, 20, 16, 12, 6],
    limbs: [
      { spineFraction: 0.18, joints: [[22, 82], [-26, 108]], radius: 19 },
      { spineFraction: 0.51, joints: [[-16, 86], [36, 116]], radius: 21 },
    ],
    eye: { spineFraction: 0.005, offset: 32, radius: 13 },
  },
  lizard: {
    length: 940, bend: 1.05, waveCount: 1.2, toeLength: 32,
    radii: [14, 33, 28, 38, 44, 42, 32, 21, 15, 12, 9, 7, 5, 4, 2],
    limbs: [
      { spineFraction: 0.17, joints: [[28, 66], [-18, 92]], radius: 14 },
      { spineFraction: 0.41, joints: [[-30, 84], [42, 104]], radius: 19 },
    ],
    eye: { spineFraction: 0.04, offset: 21, radius: 7 },
  },
  snake: {
    length: 1500, bend: 1.75, waveCount: 2.3, toeLength: 0,
    radii: [24, 31, 21, 24, 27, 29, 31, 32, 33, 33, 33, 33, 32, 32, 31, 30, 29, 28, 27, 25, 23, 21, 18, 15, 12, 9, 6, 3],
    limbs: [],
    eye: { spineFraction: 0.004, offset: 18, radius: 7 },
  },
  frog: {
    length: 270, bend: 0.04, waveCount: 0.5, toeLength: 46,
    radii: [46, 82, 88, 104, 108, 88, 44],
    limbs: [
      { spineFraction: 0.34, joints: [[24, 138], [-62, 142]], radius: 27 },
      { spineFraction: 0.98, joints: [[-84, 168], [62, 118], [-6, 214]], radius: 46 },
    ],
    eye: { spineFraction: 0.06, offset: 54, radius: 24 },
  },
  turtle: {
    length: 520, bend: 0.12, waveCount: 0.8, toeLength: 12,
    radii: [26, 41, 34, 42, 60, 60, 60, 60, 60, 40, 20, 6],
    limbs: [
      { spineFraction: 0.34, joints: [[-34, 128], [-78, 150]], radius: 44 },
      { spineFraction: 0.76, joints: [[34, 120], [72, 142]], radius: 42 },
    ],
    eye: { spineFraction: 0.04, offset: 28, radius: 8 },
    shell: { spineFraction: 0.56, length: 380, width: 310 },
  },
} as const satisfies Record<string, BodyPlan>;
