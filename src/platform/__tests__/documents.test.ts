import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import {
  contentsByUri,
  createCodedError,
  Directory,
  File,
  OPAQUE_PROVIDER_URI,
} from '../../../test/support/expo-file-system';
import { documentService } from '../documents';
import { fileService } from '../files';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/support/expo-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SOURCE_URI = `${fileService.cacheDirectoryUri}survey 1.kmz`;

beforeEach(() => {
  jest.restoreAllMocks();
  contentsByUri.clear();
  contentsByUri.set('file:///My%20App/Caches/survey%201.kmz', Uint8Array.of(1, 2, 3));
});

describe('pickFiles', () => {
  test('offers every type and copies nothing', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await documentService.pickFiles({ multiple: true });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  test('returns no files after a cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await documentService.pickFiles({ multiple: false })).toEqual([]);
  });

  test('reports an unknown size as null', async () => {
    const asset = { uri: 'content://a/1', name: 'a.kml' };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await documentService.pickFiles({ multiple: false })).toEqual([
      { ...asset, sizeBytes: null },
    ]);
  });
});

describe('pickDirectory', () => {
  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null for %s',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));
      expect(await documentService.pickDirectory()).toBeNull();
    },
  );

  test('rejects with any other error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_UNEXPECTED'));
    await expect(documentService.pickDirectory()).rejects.toThrow('ERR_UNEXPECTED');
  });
});

describe.each(['file:///Files/', OPAQUE_PROVIDER_URI])('copyToDirectory(%s)', (directoryUri) => {
  beforeEach(() => {
    contentsByUri.set(`${directoryUri}survey%201.kmz`, Uint8Array.of(8));
    contentsByUri.set(`${directoryUri}survey%201%20(2).kmz`, Uint8Array.of(9));
  });

  test('numbers the copy and replaces nothing', async () => {
    await documentService.copyToDirectory(SOURCE_URI, directoryUri);
    expect(new Directory(directoryUri).info().files).toEqual([
      'survey 1.kmz',
      'survey 1 (2).kmz',
      'survey 1 (3).kmz',
    ]);
  });

  test('returns the size of the new copy', async () => {
    expect(await documentService.copyToDirectory(SOURCE_URI, directoryUri)).toBe(3);
  });

  test('leaves the source under its own name after a failure', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('ENOSPC'));
    await expect(documentService.copyToDirectory(SOURCE_URI, directoryUri)).rejects.toThrow();
    expect(await fileService.getFileSize(SOURCE_URI)).toBe(3);
  });
});

test('an encoded URI from another app is copied as it is', async () => {
  const uri = 'file:///My%20App/Documents/Inbox/%D0%B1%D0%B0%D1%80%D0%B0%201.kml';
  contentsByUri.set(uri, Uint8Array.of(7));

  const file = await documentService.describeFile(uri);
  await documentService.copyToStorage(file, `${fileService.cacheDirectoryUri}input`);

  expect(file).toEqual({ uri, name: 'бара 1.kml', sizeBytes: 1 });
  expect(await fileService.getFileSize(`${fileService.cacheDirectoryUri}input`)).toBe(1);
});

test('the share sheet gets an encoded URI and the MIME type', async () => {
  await documentService.shareFile(SOURCE_URI, 'application/zip');
  expect(shareAsync).toHaveBeenCalledWith('file:///My%20App/Caches/survey%201.kmz', {
    mimeType: 'application/zip',
  });
});
