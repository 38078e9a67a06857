import { buildFind } from '../../../test/support/records';
import {
  calculateRatePerKm,
  calculateRatePerPersonHour,
  getCountCategory,
  summarizeFinds,
} from '../statistics';

const AGILE_FROG = { speciesId: 'rana-dalmatina', identification: 'certain' } as const;
const PROBABLE_AGILE_FROG = { speciesId: 'rana-dalmatina', identification: 'probable' } as const;
const COMMON_FROG = { speciesId: 'rana-temporaria', identification: 'certain' } as const;
const BROWN_FROG = { speciesId: 'rana-sp', identification: 'genus' } as const;
const WATER_FROG = { speciesId: 'pelophylax-sp', identification: 'genus' } as const;
const UNKNOWN = { speciesId: 'unknown', identification: 'certain' } as const;
const EFFORT = { distanceM: 2500, activeDurationMs: 90 * 60_000, observerCount: 2 };

describe('species count', () => {
  test.each([
    ['no finds', [], 0],
    ['two finds of one species', [AGILE_FROG, AGILE_FROG], 1],
    ['two species of one genus', [AGILE_FROG, COMMON_FROG], 2],
    ['an unknown species', [UNKNOWN], 0],
    ['a probable find alone', [PROBABLE_AGILE_FROG], 1],
    ['a probable find with its species', [PROBABLE_AGILE_FROG, AGILE_FROG], 1],
    ['genus-only finds alone', [BROWN_FROG, BROWN_FROG], 1],
    ['a genus-only find before a species of its genus', [BROWN_FROG, AGILE_FROG], 1],
    [
      'a genus-only find after a probable species of its genus',
      [PROBABLE_AGILE_FROG, BROWN_FROG],
      1,
    ],
    ['a genus-only find with a species of another genus', [WATER_FROG, AGILE_FROG], 2],
  ])('of %s', (_description, taxa, expectedCount) => {
    expect(summarizeFinds(taxa.map((taxon) => buildFind(taxon))).speciesCount).toBe(expectedCount);
  });
});

test.each([
  ['adult', 'observation', 'live'],
  ['unknown', 'call', 'live'],
  ['adult', 'roadkill', 'dead'],
  ['larva', 'remains', 'dead'],
  ['egg', 'observation', 'eggOrLarva'],
  ['larva', 'observation', 'eggOrLarva'],
  ['adult', 'exuvia', 'exuvia'],
] as const)('stage %s with data type %s is counted as %s', (stage, dataType, expectedCategory) => {
  expect(getCountCategory({ stage, dataType })).toBe(expectedCategory);
});

test('abundance is summed per category and in total', () => {
  const { counts } = summarizeFinds([
    buildFind({ abundance: 2 }),
    buildFind({ ...UNKNOWN, abundance: 3 }),
    buildFind({ abundance: 4, dataType: 'roadkill' }),
    buildFind({ abundance: 300, stage: 'egg' }),
  ]);
  expect(counts).toEqual({ live: 5, dead: 4, eggOrLarva: 300, exuvia: 0, total: 309 });
});

test('a probable identification is listed apart from its species, most individuals first', () => {
  const { taxa } = summarizeFinds([
    buildFind(AGILE_FROG),
    buildFind({ ...PROBABLE_AGILE_FROG, abundance: 2 }),
  ]);
  expect(taxa).toMatchObject([
    { ...PROBABLE_AGILE_FROG, counts: { total: 2 } },
    { ...AGILE_FROG, counts: { total: 1 } },
  ]);
});

test('the rate per km divides by the length', () => {
  expect(calculateRatePerKm(10, EFFORT)).toEqual({ value: 4 });
});

test('the rate per person-hour divides by active time and observer count', () => {
  expect(calculateRatePerPersonHour(12, EFFORT)).toEqual({ value: 4 });
});

test('a survey with no finds has a rate of 0', () => {
  expect(calculateRatePerKm(0, EFFORT)).toEqual({ value: 0 });
});

test.each([
  [99.9, { value: null, reason: 'distanceTooShort' }],
  [100, { value: 10 }],
])('the rate per km for %d m is %j', (distanceM, expectedRate) => {
  expect(calculateRatePerKm(1, { ...EFFORT, distanceM })).toEqual(expectedRate);
});

test.each([
  [{ activeDurationMs: null }, { value: null, reason: 'durationUnknown' }],
  [{ activeDurationMs: 299_999 }, { value: null, reason: 'durationTooShort' }],
  [{ activeDurationMs: 300_000 }, { value: 6 }],
  [{ observerCount: null }, { value: null, reason: 'observerCountUnknown' }],
])('the rate per person-hour for %j is %j', (overrides, expectedRate) => {
  expect(calculateRatePerPersonHour(1, { ...EFFORT, ...overrides })).toEqual(expectedRate);
});
