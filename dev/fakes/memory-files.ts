import { getFileName, getParentUri, type FakeFileService } from './files';

const ROOT_URI = 'file:///';
export const DEFAULT_AVAILABLE_BYTES = 32_000_000_000;

/** The chunks of each file by URI. A directory's URI ends with a slash and has no chunks. */
export type FileEntries = Map<string, Uint8Array[]>;

export interface MemoryFileService extends FakeFileService {
  readonly entries: FileEntries;
  /** Writes reduce it and deletions increase it. A write that exceeds it throws ENOSPC. */
  availableBytes: number;
}

function countBytes(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

export function createMemoryFileService(entries: FileEntries = new Map()): MemoryFileService {
  function getChunks(uri: string): Uint8Array[] {
    const chunks = entries.get(uri);
    if (!chunks) throw new Error(`ENOENT: no such file or directory: ${uri}`);
    return chunks;
  }

  function requireUnusedUri(uri: string): void {
    getChunks(getParentUri(uri));
    if (entries.has(uri)) throw new Error(`EEXIST: file already exists: ${uri}`);
  }

  function allocateBytes(byteCount: number): void {
    if (byteCount > files.availableBytes) throw new Error('ENOSPC: no space left on device');
    files.availableBytes -= byteCount;
  }

  function addDirectory(uri: string): void {
    if (uri !== ROOT_URI) addDirectory(getParentUri(uri));
    if (!entries.has(uri)) entries.set(uri, []);
  }

  function deleteEntry(uri: string): void {
    files.availableBytes += countBytes(entries.get(uri) ?? []);
    entries.delete(uri);
  }

  const files: MemoryFileService = {
    entries,
    availableBytes: DEFAULT_AVAILABLE_BYTES,
    documentDirectoryUri: `${ROOT_URI}documents/`,
    cacheDirectoryUri: `${ROOT_URI}cache/`,
    externalDirectoryUri: `${ROOT_URI}external/`,
    createDirectory: async (uri) => addDirectory(uri),
    async listDirectory(uri) {
      return [...entries.keys()]
        .filter((entryUri) => getParentUri(entryUri) === uri)
        .map((entryUri) => getFileName(entryUri).replace(/\/$/, ''));
    },
    async deleteDirectory(uri) {
      [...entries.keys()].filter((entryUri) => entryUri.startsWith(uri)).forEach(deleteEntry);
    },
    getFileSize: async (uri) => (entries.has(uri) ? countBytes(getChunks(uri)) : null),
    async readFile(uri) {
      const chunks = getChunks(uri);
      const bytes = new Uint8Array(countBytes(chunks));
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return bytes;
    },
    async openWriter(uri) {
      deleteEntry(uri);
      requireUnusedUri(uri);
      const chunks: Uint8Array[] = [];
      entries.set(uri, chunks);
      let isOpen = true;
      return {
        write(bytes) {
          if (!isOpen) throw new Error(`EBADF: writer is closed: ${uri}`);
          allocateBytes(bytes.length);
          chunks.push(new Uint8Array(bytes));
        },
        close() {
          isOpen = false;
        },
      };
    },
    async moveFile(sourceUri, destinationUri) {
      requireUnusedUri(destinationUri);
      entries.set(destinationUri, getChunks(sourceUri));
      entries.delete(sourceUri);
    },
    async copyFile(sourceUri, destinationUri) {
      requireUnusedUri(destinationUri);
      const chunks = getChunks(sourceUri);
      allocateBytes(countBytes(chunks));
      entries.set(destinationUri, [...chunks]);
    },
    deleteFile: async (uri) => deleteEntry(uri),
    getAvailableBytes: async () => files.availableBytes,
    getImageSource: (uri) => ({ uri }),
  };
  addDirectory(files.documentDirectoryUri);
  addDirectory(files.cacheDirectoryUri);
  return files;
}
