import { v4 as createUuid } from 'uuid';

export interface Random {
  /** Returns a number from `min`, inclusive, to `max`, exclusive. */
  getNumber(min: number, max: number): number;
  /** Returns an integer from `min` to `max`, both inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  generateId(): string;
}

/** Mulberry32. The same seed always gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getNumber(min: number, max: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return min + (((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  const getInteger = (min: number, max: number): number => Math.floor(getNumber(min, max + 1));
  return {
    getNumber,
    getInteger,
    pickItem: (items) => items[getInteger(0, items.length - 1)] as (typeof items)[number],
    generateId: () =>
      createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(0, 255)) }),
  };
}
