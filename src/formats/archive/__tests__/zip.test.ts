import { createTaskMonitor } from '@/domain/task-monitor';

import { openZip } from '../zip-reader';
import { writeZip } from '../zip-writer';

// Metro's `browser` field selects this build for the phone.
jest.mock('jszip', () => jest.requireActual('jszip/dist/jszip.min.js'));

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const INFLATED_SIZE_OFFSET = 24;
const FLAGS_OFFSET = 8;

function buildInputs(contents, compression = 'STORE') {
  return Object.entries(contents).map(([path, text]) => ({
    path,
    compression,
    readBytes: async () => new TextEncoder().encode(text),
  }));
}

async function buildZip(contents, compression) {
  const chunks = [];
  const writer = { write: (chunk) => chunks.push(chunk), close() {} };
  await writeZip(buildInputs(contents, compression), writer, createTaskMonitor());
  return Buffer.concat(chunks);
}

async function readText(entry) {
  return new TextDecoder().decode(await entry.readBytes(createTaskMonitor()));
}

function declareInflatedSize(bytes, sizeBytes) {
  let offset = bytes.indexOf(CENTRAL_HEADER_SIGNATURE);
  while (offset !== -1) {
    bytes.writeUInt32LE(sizeBytes, offset + INFLATED_SIZE_OFFSET);
    offset = bytes.indexOf(CENTRAL_HEADER_SIGNATURE, offset + 1);
  }
  return bytes;
}

test.each(['STORE', 'DEFLATE'])('entries written with %s are read back', async (compression) => {
  const contents = { 'doc.kml': 'жаба '.repeat(50_000), 'photos/шарка.jpg': 'jpeg', empty: '' };
  const entries = await openZip(await buildZip(contents, compression));
  const pairs = await Promise.all(
    entries.map(async (entry) => [entry.path, await readText(entry)]),
  );
  expect(Object.fromEntries(pairs)).toEqual(contents);
});

test('macOS metadata entries are not listed', async () => {
  const entries = await openZip(await buildZip({ '__MACOSX/a/._doc.kml': 'x', 'a/doc.kml': 'y' }));
  expect(entries.map((entry) => entry.path)).toEqual(['a/doc.kml']);
});

test('backslashes in a path become slashes', async () => {
  const [entry] = await openZip(await buildZip({ 'photos\\a.jpg': 'x' }));
  expect(entry.path).toBe('photos/a.jpg');
});

test('a changed byte fails only its own entry', async () => {
  const bytes = await buildZip({ a: 'first content', b: 'second content' });
  bytes[bytes.indexOf('first content')] ^= 1;
  const [damaged, intact] = await openZip(bytes);
  await expect(readText(damaged)).rejects.toMatchObject({ code: 'transfer.damagedArchive' });
  expect(await readText(intact)).toBe('second content');
});

test('a truncated archive is refused', async () => {
  const bytes = await buildZip({ a: 'content' });
  await expect(openZip(bytes.subarray(0, -30))).rejects.toMatchObject({
    code: 'transfer.damagedArchive',
  });
});

test('an encrypted archive is refused with that cause', async () => {
  const bytes = await buildZip({ a: 'content' });
  bytes[bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + FLAGS_OFFSET] |= 1;
  await expect(openZip(bytes)).rejects.toMatchObject({ code: 'transfer.encryptedArchive' });
});

test.each([200_000_001, 4_000_000_000])(
  'an entry of %d inflated bytes is refused',
  async (size) => {
    const bytes = declareInflatedSize(await buildZip({ a: 'content' }), size);
    await expect(openZip(bytes)).rejects.toMatchObject({ code: 'transfer.entryTooLarge' });
  },
);

test('entries that inflate to more than 400 MB together are refused', async () => {
  const bytes = declareInflatedSize(await buildZip({ a: '1', b: '2', c: '3' }), 150_000_000);
  await expect(openZip(bytes)).rejects.toMatchObject({ code: 'transfer.archiveTooLarge' });
});

test('an entry that understates its size is refused', async () => {
  const bytes = declareInflatedSize(await buildZip({ a: 'x'.repeat(1_000_000) }, 'DEFLATE'), 10);
  const [entry] = await openZip(bytes);
  await expect(readText(entry)).rejects.toMatchObject({ code: 'transfer.damagedArchive' });
});

test("the writer's error rejects the write", async () => {
  const writer = {
    write() {
      throw new Error('ENOSPC');
    },
  };
  await expect(writeZip(buildInputs({ a: 'x' }), writer, createTaskMonitor())).rejects.toThrow(
    'ENOSPC',
  );
});

test('an abort stops the write', async () => {
  const controller = new AbortController();
  const writer = { write: () => controller.abort() };
  const monitor = createTaskMonitor({ signal: controller.signal });
  await expect(writeZip(buildInputs({ a: 'x' }), writer, monitor)).rejects.toMatchObject({
    code: 'common.cancelled',
  });
});
