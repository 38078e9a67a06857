import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '@/services/files';

import { encodeStorageUri, getStorageFile } from './files';

/** Android's code, then iOS's. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const DESTINATION_EXISTS_CODES = ['ERR_DESTINATION_ALREADY_EXISTS'];

function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** Returns "backup.zip" for copy 1 and "backup (2).zip" for copy 2. */
function getCopyName(name: string, copyNumber: number): string {
  return copyNumber === 1 ? name : name.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
}

/**
 * Copies `source` under the first name that `directory` does not hold. A copy into an Android
 * document tree always takes the source's name, so the source is renamed for its duration.
 */
async function copyWithUnusedName(
  source: File,
  directory: Directory,
  listedNames: readonly string[],
): Promise<void> {
  const originalName = source.name;
  try {
    for (let copyNumber = 1; ; copyNumber++) {
      const name = getCopyName(originalName, copyNumber);
      if (listedNames.includes(name)) continue;
      if (name !== source.name) source.rename(name);
      try {
        return await source.copy(directory);
      } catch (error) {
        // Some Android providers list ids in place of names, so only the copy finds the conflict.
        if (!hasErrorCode(error, DESTINATION_EXISTS_CODES)) throw error;
      }
    }
  } finally {
    if (source.name !== originalName) source.rename(originalName);
  }
}

export const documentService: DocumentService = {
  async pickFiles({ multiple }) {
    // Providers report KML under many MIME types. Android would copy before any size check.
    const result = await getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: false });
    return (result.assets ?? []).map(({ uri, name, size }) => ({
      uri,
      name,
      sizeBytes: size ?? null,
    }));
  },
  async describeFile(uri) {
    const { name, size } = new File(uri);
    return { uri, name, sizeBytes: size };
  },
  copyToStorage: async ({ uri }, destinationUri) =>
    new File(uri).copy(getStorageFile(destinationUri)),
  async pickDirectory() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (hasErrorCode(error, PICKER_CANCELLED_CODES)) return null;
      throw error;
    }
  },
  async copyToDirectory(sourceUri, directoryUri) {
    const directory = new Directory(directoryUri);
    const earlierEntries = directory.list();
    const earlierNames = earlierEntries.map(({ name }) => name);
    await copyWithUnusedName(getStorageFile(sourceUri), directory, earlierNames);
    // copy() does not return the new file, whose name the provider may have changed.
    const earlierUris = new Set(earlierEntries.map(({ uri }) => uri));
    return directory.list().find(({ uri }) => !earlierUris.has(uri))?.size ?? 0;
  },
  shareFile: (uri, mimeType) => shareAsync(encodeStorageUri(uri), { mimeType }),
};
