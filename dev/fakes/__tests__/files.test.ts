import { createDiskFileService } from '../../node/disk-files';
import { createFile } from '../files';
import { createMemoryFileService } from '../memory-files';

const BYTES = Uint8Array.of(1, 2, 3);

describe.each([
  ['memory', createMemoryFileService()],
  ['disk', createDiskFileService()],
])('the %s file service', (_name, files) => {
  const directoryUri = `${files.cacheDirectoryUri}test/`;
  const fileUri = `${directoryUri}жаба #1.bin`;

  beforeEach(() => createFile(files, fileUri, BYTES));
  afterEach(() => files.deleteDirectory(directoryUri));

  test('a writer truncates the file and appends each chunk', async () => {
    const writer = await files.openWriter(fileUri);
    writer.write(Uint8Array.of(7));
    writer.write(Uint8Array.of(8));
    writer.close();
    expect(await files.readFile(fileUri)).toEqual(Uint8Array.of(7, 8));
  });

  test('a writer needs an existing directory', async () => {
    await expect(files.openWriter(`${directoryUri}absent/file`)).rejects.toThrow('ENOENT');
  });

  test('a move renames the file', async () => {
    await files.moveFile(fileUri, `${directoryUri}moved`);
    expect(await files.listDirectory(directoryUri)).toEqual(['moved']);
  });

  test('a move refuses an existing destination', async () => {
    await createFile(files, `${directoryUri}other`, BYTES);
    await expect(files.moveFile(`${directoryUri}other`, fileUri)).rejects.toThrow('EEXIST');
  });

  test('a listing names a subdirectory but not its files', async () => {
    await createFile(files, `${directoryUri}child/file`, BYTES);
    expect((await files.listDirectory(directoryUri)).sort()).toEqual(['child', 'жаба #1.bin']);
  });

  test('deleting a directory deletes its files', async () => {
    await files.deleteDirectory(directoryUri);
    expect(await files.getFileSize(fileUri)).toBeNull();
  });
});

test('a write beyond the free space fails as on a full disk', async () => {
  const files = createMemoryFileService();
  files.availableBytes = BYTES.length - 1;
  await expect(createFile(files, `${files.cacheDirectoryUri}file`, BYTES)).rejects.toThrow(
    'ENOSPC',
  );
});
