import { contentsByUri, MAX_READ_BYTES } from '../../../test/support/expo-file-system';
import { fileService } from '../files';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/support/expo-file-system'));

const DIRECTORY_URI = `${fileService.cacheDirectoryUri}transfers/`;

async function writeChunks(uri: string, ...chunks: number[][]) {
  const writer = await fileService.openWriter(uri);
  for (const chunk of chunks) writer.write(Uint8Array.from(chunk));
  writer.close();
}

beforeEach(() => contentsByUri.clear());

test.each(['Клисура Ђетиње.kmz', 'pond #2?.csv', '100% [wet].kml', 'a%20b.csv'])(
  'a file named "%s" keeps its name',
  async (name) => {
    await writeChunks(DIRECTORY_URI + name, [1]);
    expect(await fileService.listDirectory(DIRECTORY_URI)).toEqual([name]);
  },
);

test('an image source is encoded once', () => {
  expect(fileService.getImageSource(`${fileService.documentDirectoryUri}a b.jpg`)).toEqual({
    uri: 'file:///My%20App/Documents/a%20b.jpg',
  });
});

test('a writer replaces the file with its chunks', async () => {
  await writeChunks(`${DIRECTORY_URI}a`, [9, 9, 9, 9]);
  await writeChunks(`${DIRECTORY_URI}a`, [1], [2, 3]);
  expect(await fileService.readFile(`${DIRECTORY_URI}a`)).toEqual(Uint8Array.of(1, 2, 3));
});

test('a file larger than one native read is read whole', async () => {
  const content = new Uint8Array(Buffer.alloc(MAX_READ_BYTES + 1, 'archive'));
  contentsByUri.set(`${DIRECTORY_URI}a`, content);

  const bytes = await fileService.readFile(`${DIRECTORY_URI}a`);

  expect(Buffer.compare(bytes, content)).toBe(0);
});

test('a move never replaces its destination', async () => {
  await writeChunks(`${DIRECTORY_URI}a`, [1]);
  await writeChunks(`${DIRECTORY_URI}b`, [2]);

  await expect(fileService.moveFile(`${DIRECTORY_URI}a`, `${DIRECTORY_URI}b`)).rejects.toThrow();
  expect(await fileService.readFile(`${DIRECTORY_URI}b`)).toEqual(Uint8Array.of(2));
});

test('a missing file has no size', async () => {
  expect(await fileService.getFileSize(`${DIRECTORY_URI}missing`)).toBeNull();
});

test('a missing directory has no entries', async () => {
  expect(await fileService.listDirectory(DIRECTORY_URI)).toEqual([]);
});

test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing entry', async (methodName) => {
  await expect(fileService[methodName](`${DIRECTORY_URI}missing`)).resolves.toBeUndefined();
});
