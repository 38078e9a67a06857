import { buildFind } from '../../../test/support/records';
import { listTallies } from '../tally';

it('sums the abundance of one combination and keeps its last find', () => {
  const lastFind = buildFind({ abundance: 2, sex: 'male', habitat: 'forest' });
  expect(listTallies([buildFind({ abundance: 5 }), lastFind])).toMatchObject([
    { individualCount: 7, lastFind },
  ]);
});

it.each([
  { speciesId: 'bufo-bufo' },
  { identification: 'probable' },
  { stage: 'larva' },
  { dataType: 'roadkill' },
] as const)('separates a find with %o', (overrides) => {
  expect(listTallies([buildFind(), buildFind(overrides)])).toHaveLength(2);
});

it('keeps the order of first finds whatever the totals', () => {
  const toad = buildFind({ speciesId: 'bufo-bufo', abundance: 9 });
  const tallies = listTallies([buildFind(), toad, toad, buildFind()]);
  expect(tallies.map(({ individualCount }) => individualCount)).toEqual([2, 18]);
});
