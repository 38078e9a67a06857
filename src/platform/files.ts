import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileService } from '@/services/files';

const DOCUMENT_DIRECTORY_URI = Paths.document.uri;
const CACHE_DIRECTORY_URI = Paths.cache.uri;
const READ_CHUNK_BYTES = 4 * 1024 * 1024;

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

/** `File.bytes` holds the file twice on Android's Java heap, which a large archive overflows. */
function readInChunks(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(file.size);
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
      bytes.set(handle.readBytes(READ_CHUNK_BYTES), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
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
  readFile: async (uri) => readInChunks(getStorageFile(uri)),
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
