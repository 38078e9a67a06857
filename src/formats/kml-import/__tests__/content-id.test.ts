import { z } from 'zod';

import { createContentIdFactory, hashToUuid } from '../content-id';

test('the hash is fixed, since stored ids depend on it', () => {
  expect(hashToUuid('Шарка')).toBe('f92e808f-3f4f-814d-8a40-c3fd3692e770');
});

test('returns a valid UUID', () => {
  expect(z.uuid().safeParse(hashToUuid('')).success).toBe(true);
});

test('nearly equal texts get distinct ids', () => {
  const texts = Array.from({ length: 100_000 }, (_, index) => `point\n19.${index}\n43.87`);
  expect(new Set(texts.map(hashToUuid)).size).toBe(texts.length);
});

test('repeated values get distinct ids, in the same sequence in every file', () => {
  const listIds = (createId) => [createId('A'), createId('A'), createId('A')];
  const ids = listIds(createContentIdFactory());
  expect(new Set(ids).size).toBe(3);
  expect(listIds(createContentIdFactory())).toEqual(ids);
});
