import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileService } from '@/services/files';

const DOCUMENT_DIRECTORY_URI = Paths.document.uri;
const CACHE_DIRECTORY_URI = Paths.cache.uri;

/**
 * Percent-encodes the plain names that follow a storage root. Unencoded, "#" and "?" would cut a
 * name short, and "%" or "[" would make Android throw. Any other URI is already encoded.
 */
export function encodeStorageUri(uri: string): string {
  const rootUri = [DOCUMENT_DIRECTORY_URI, CACHE_DIRECTORY_URI].find((root) =>
    uri.startsWith(root),
  );
  if (!rootUri) return uri;
  return rootUri + uri.slice(rootUri.length).split('/').map(encodeURIComponent).join('/');
}

export function getStorageFile(uri: string): File {
  return new File(encodeStorageUri(uri));
}

function getStorageDirectory(uri: string): Directory {
  return new Directory(encodeStorageUri(uri));
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileService: FileService = {
  documentDirectoryUri: DOCUMENT_DIRECTORY_URI,
  cacheDirectoryUri: CACHE_DIRECTORY_URI,
  createDirectory: async (uri) =>
    getStorageDirectory(uri).create({ intermediates: true, idempotent: true }),
  // list() would create a native object and parse a URL for each of thousands of photos.
  listDirectory: async (uri) => getStorageDirectory(uri).info().files ?? [],
  deleteDirectory: async (uri) => deleteIfExists(getStorageDirectory(uri)),
  async getFileSize(uri) {
    const file = getStorageFile(uri);
    return file.exists ? file.size : null;
  },
  readFile: async (uri) => getStorageFile(uri).bytes(),
  async openWriter(uri) {
    const file = getStorageFile(uri);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },
  moveFile: async (sourceUri, destinationUri) =>
    getStorageFile(sourceUri).move(getStorageFile(destinationUri)),
  deleteFile: async (uri) => deleteIfExists(getStorageFile(uri)),
  getAvailableBytes: async () => Paths.availableDiskSpace,
  getImageSource: (uri) => ({ uri: encodeStorageUri(uri) }),
};
