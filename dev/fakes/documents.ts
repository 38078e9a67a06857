import { v4 as generateId } from 'uuid';

import type { DocumentService, ExternalFile } from '@/services/files';

import { createFile, getFileName, type FakeFileService } from './files';

const PICKED_DIRECTORY_URI = 'content://directories/downloads';

export interface FakeDocumentService extends DocumentService {
  /** Each `pickFiles` call takes the first entry. With an empty queue, the user cancels. */
  readonly pickQueue: ExternalFile[][];
  /** The result of `pickDirectory`. Null means that the user cancels. */
  directoryUri: string | null;
  /** Copies of the files given to the share sheet, oldest first. */
  readonly sharedFiles: (ExternalFile & { mimeType: string })[];
  /** Copies of the files saved to a picked directory, oldest first. */
  readonly savedFiles: ExternalFile[];
  /** Creates a file that belongs to another app. */
  createExternalFile(name: string, content: Uint8Array | string): Promise<ExternalFile>;
  /** Exposes the existing file at `storageUri` as one that belongs to another app. */
  registerExternalFile(storageUri: string): Promise<ExternalFile>;
  readExternalFile(file: ExternalFile): Promise<Uint8Array>;
  /** Deletes the created, shared and saved files. */
  deleteExternalFiles(): Promise<void>;
}

/** External files have `content://` URIs that `FileService` cannot read, as on Android. */
export function createFakeDocumentService(files: FakeFileService): FakeDocumentService {
  const storageUrisByContentUri = new Map<string, string>();
  const externalRootUri = `${files.externalDirectoryUri}documents/`;

  function getStorageUri(contentUri: string): string {
    const storageUri = storageUrisByContentUri.get(contentUri);
    if (!storageUri) throw new Error(`ENOENT: no such document: ${contentUri}`);
    return storageUri;
  }

  async function createStorageUri(name: string): Promise<string> {
    const directoryUri = `${externalRootUri}${generateId()}/`;
    await files.createDirectory(directoryUri);
    return directoryUri + name;
  }

  async function copyToExternalStorage(sourceUri: string): Promise<ExternalFile> {
    const storageUri = await createStorageUri(getFileName(sourceUri));
    await files.copyFile(sourceUri, storageUri);
    return documents.registerExternalFile(storageUri);
  }

  const documents: FakeDocumentService = {
    pickQueue: [],
    directoryUri: PICKED_DIRECTORY_URI,
    sharedFiles: [],
    savedFiles: [],
    async createExternalFile(name, content) {
      const storageUri = await createStorageUri(name);
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      await createFile(files, storageUri, bytes);
      return documents.registerExternalFile(storageUri);
    },
    registerExternalFile(storageUri) {
      const contentUri = `content://documents/${generateId()}`;
      storageUrisByContentUri.set(contentUri, storageUri);
      return documents.describeFile(contentUri);
    },
    readExternalFile: async (file) => files.readFile(getStorageUri(file.uri)),
    deleteExternalFiles: () => files.deleteDirectory(externalRootUri),
    async pickFiles({ multiple }) {
      return (documents.pickQueue.shift() ?? []).slice(0, multiple ? undefined : 1);
    },
    async describeFile(uri) {
      const storageUri = getStorageUri(uri);
      return { uri, name: getFileName(storageUri), sizeBytes: await files.getFileSize(storageUri) };
    },
    copyToStorage: async (file, destinationUri) =>
      files.copyFile(getStorageUri(file.uri), destinationUri),
    pickDirectory: async () => documents.directoryUri,
    async copyToDirectory(sourceUri) {
      const copy = await copyToExternalStorage(sourceUri);
      documents.savedFiles.push(copy);
      return copy.sizeBytes ?? 0;
    },
    async shareFile(uri, mimeType) {
      documents.sharedFiles.push({ ...(await copyToExternalStorage(uri)), mimeType });
    },
  };
  return documents;
}
