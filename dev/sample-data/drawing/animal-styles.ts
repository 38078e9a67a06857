import { BODY_PLANS, type BodyPlan } from './body-plans';

export type Ground = 'leaves' | 'moss' | 'stones';

export interface AnimalStyle {
  body: BodyPlan;
  ground: Ground;
  skinColor: string;
  spots: { color: string; count: number; radius: number };
}

const { salamander, frog, lizard, snake, turtle } = BODY_PLANS;

/** By species id. */
// prettier-ignore
export const ANIMAL_STYLES: Record<string, AnimalStyle> = {
  'salamandra-salamandra': { body: salamander, ground: 'leaves', skinColor: '#1A1714', spots: { color: '#F7C21B', count: 34, radius: 17 } },
  'bombina-variegata': { body: frog, ground: 'moss', skinColor: '#94855A', spots: { color: '#54492C', count: 260, radius: 6 } },
  'lacerta-viridis': { body: lizard, ground: 'stones', skinColor: '#62B62F', spots: { color: '#1F4D17', count: 700, radius: 2.4 } },
  'natrix-natrix': { body: snake, ground: 'moss', skinColor: '#93987F', spots: { color: '#23261E', count: 190, radius: 6 } },
  'vipera-ammodytes': { body: snake, ground: 'stones', skinColor: '#D5B28A', spots: { color: '#6B3F22', count: 110, radius: 13 } },
  'pelophylax-sp': { body: frog, ground: 'stones', skinColor: '#74AE3C', spots: { color: '#2C4519', count: 60, radius: 12 } },
  'emys-orbicularis': { body: turtle, ground: 'moss', skinColor: '#3B3D28', spots: { color: '#E2CB4E', count: 420, radius: 3 } },
  'testudo-hermanni': { body: turtle, ground: 'moss', skinColor: '#C49E52', spots: { color: '#4A361A', count: 260, radius: 5 } },
  'bufotes-viridis': { body: frog, ground: 'leaves', skinColor: '#D9D3B2', spots: { color: '#4E7A32', count: 70, radius: 17 } },
};
