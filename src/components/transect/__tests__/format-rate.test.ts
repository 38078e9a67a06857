import { FORMATTERS } from '@/i18n/formatters';

import { formatRate } from '../format-rate';

test.each([
  [null, '–'],
  [0, '0'],
  [0.002, '0.002'],
  [0.025, '0.03'],
  [9.14, '9.1'],
  [1234.5, '1,235'],
])('the rate %j reads %s', (rate, expectedText) => {
  expect(formatRate(rate, FORMATTERS.en)).toBe(expectedText);
});
