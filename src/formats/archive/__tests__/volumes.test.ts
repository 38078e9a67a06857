import { createVolumeSplitter, getVolumeFileName } from '../volumes';

const MB = 1_000_000;

test('items that fit in 190 MB share one volume', () => {
  const assignVolume = createVolumeSplitter();
  expect([100 * MB, 89 * MB].map((size) => assignVolume(size, 1))).toEqual([0, 0]);
});

test('an item that would pass 190 MB starts the next volume', () => {
  const assignVolume = createVolumeSplitter();
  expect([100 * MB, 90 * MB, 1 * MB].map((size) => assignVolume(size, 1))).toEqual([0, 1, 1]);
});

test('a volume has fewer than 65,536 entries', () => {
  const assignVolume = createVolumeSplitter();
  const volumeIndexes = Array.from({ length: 65_535 }, () => assignVolume(1, 1));
  expect(volumeIndexes.at(-1)).toBe(1);
});

test('a single volume has no number', () => {
  expect(getVolumeFileName('backup', 'zip', 0, 1)).toBe('backup.zip');
});

test('volume numbers are padded so that names sort in order', () => {
  expect(getVolumeFileName('backup', 'zip', 1, 11)).toBe('backup-02-of-11.zip');
});
