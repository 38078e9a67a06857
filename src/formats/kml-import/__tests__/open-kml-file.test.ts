import { createTaskMonitor } from '@/domain/task-monitor';

import { buildZip } from '../../../../test/support/kml';
import { openKmlFile } from '../open-kml-file';

async function openEntries(entries: Record<string, string>) {
  return openKmlFile(await buildZip(entries), createTaskMonitor());
}

test.each([
  ['doc.kml before other files', { 'a.kml': '<a/>', 'DOC.KML': '<root/>' }],
  ['the first file of any other name', { 'Tara.kml': '<root/>', 'b.kml': '<a/>' }],
  ['the least nested file', { 'files/doc.kml': '<a/>', 'Tara.kml': '<root/>' }],
  [
    'the file, not its macOS resource fork',
    { '__MACOSX/._doc.kml': 'x', 'tara/doc.kml': '<root/>' },
  ],
])('takes %s', async (_name, entries) => {
  expect((await openEntries(entries)).xml).toBe('<root/>');
});

test.each([
  'files/Žaba 1.jpg',
  './FILES/žaba 1.JPG',
  'files/%C5%BDaba%201.jpg',
  'files\\Žaba 1.jpg',
  '../tara/files/Z\u030Caba 1.jpg',
])('resolves %s relative to the document', async (reference) => {
  const { getAttachment } = await openEntries({
    'tara/doc.kml': '<kml/>',
    'tara/files/Žaba 1.jpg': 'x',
  });
  expect(getAttachment(reference)?.path).toBe('tara/files/Žaba 1.jpg');
});

test('a reference with a broken escape matches nothing', async () => {
  const { getAttachment } = await openEntries({ 'doc.kml': '<kml/>' });
  expect(getAttachment('100%.jpg')).toBeUndefined();
});

test('refuses a zip without KML', async () => {
  await expect(openEntries({ 'notes.txt': 'x' })).rejects.toThrow('import.notKml');
});
