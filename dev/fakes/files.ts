import type { FileService } from '@/services/files';

/** The app's storage, and the storage of other apps that the document and photo fakes use. */
export interface FakeFileService extends FileService {
  readonly externalDirectoryUri: string;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
}

export function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/', uri.length - 2) + 1);
}

export function getFileName(uri: string): string {
  return uri.slice(getParentUri(uri).length);
}

/** Writes `bytes` to `uri` and creates the parent directories. */
export async function createFile(
  files: FileService,
  uri: string,
  bytes: Uint8Array,
): Promise<void> {
  await files.createDirectory(getParentUri(uri));
  const writer = await files.openWriter(uri);
  writer.write(bytes);
  writer.close();
}
