import { buildFind, buildTransect } from '../../../test/support/records';
import { summarizeFinds } from '../statistics';
import { getVisitCount, listComparedTaxa, listVisitRates } from '../visit-comparison';

const AGILE_FROG = { speciesId: 'rana-dalmatina', identification: 'certain' } as const;
const COMMON_TOAD = { speciesId: 'bufo-bufo', identification: 'certain' } as const;

function buildVisit(finds, transectOverrides = {}) {
  return {
    transect: buildTransect(transectOverrides),
    results: summarizeFinds(finds.map((find) => buildFind(find))),
  };
}

test('compared taxa are ordered by their total over all visits', () => {
  const visits = [
    buildVisit([
      { ...AGILE_FROG, abundance: 3 },
      { ...COMMON_TOAD, abundance: 2 },
    ]),
    buildVisit([{ ...COMMON_TOAD, abundance: 2 }]),
  ];
  expect(listComparedTaxa(visits, 'live')).toEqual([COMMON_TOAD, AGILE_FROG]);
});

test('a taxon found only dead is not compared among live animals', () => {
  const visits = [buildVisit([{ ...COMMON_TOAD, dataType: 'roadkill' }, AGILE_FROG])];
  expect(listComparedTaxa(visits, 'live')).toEqual([AGILE_FROG]);
});

test('a visit count includes only the compared category', () => {
  const visit = buildVisit([COMMON_TOAD, { ...COMMON_TOAD, dataType: 'roadkill', abundance: 7 }]);
  expect(getVisitCount(visit, COMMON_TOAD, 'dead')).toBe(7);
});

test('a species missing from a complete list counts 0', () => {
  const visit = buildVisit([COMMON_TOAD], { isCompleteList: true });
  expect(getVisitCount(visit, AGILE_FROG, 'live')).toBe(0);
});

test.each([
  ['the list is not complete', [], { isCompleteList: false }],
  [
    'it was found as probable',
    [{ ...AGILE_FROG, identification: 'probable' }],
    { isCompleteList: true },
  ],
  [
    'its genus was found',
    [{ speciesId: 'rana-sp', identification: 'genus' }],
    { isCompleteList: true },
  ],
  ['an unknown species was found', [{ speciesId: 'unknown' }], { isCompleteList: true }],
])('a missing species has no count when %s', (_description, finds, transectOverrides) => {
  expect(getVisitCount(buildVisit(finds, transectOverrides), AGILE_FROG, 'live')).toBeNull();
});

test('visits are compared per km, without a rate for one that is too short', () => {
  const visits = [buildVisit([COMMON_TOAD], { distanceM: 500 }), buildVisit([], { distanceM: 50 })];
  expect(listVisitRates(visits, 'live')).toEqual({ unit: 'perKm', rates: [2, null] });
});

test('visits are compared per person-hour when all are too short for a rate per km', () => {
  const visits = [buildVisit([COMMON_TOAD], { distanceM: 50, observerCount: 2 })];
  expect(listVisitRates(visits, 'live')).toEqual({ unit: 'perPersonHour', rates: [0.5] });
});
