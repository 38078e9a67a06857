import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FakeFileService } from '../fakes/files';

const URI_PREFIX = 'file://';

/** URIs are not percent-encoded, so any file name is its own URI segment. */
export function toFileUri(filePath: string): string {
  return URI_PREFIX + path.resolve(filePath).replaceAll(path.sep, '/');
}

export function toFilePath(uri: string): string {
  return uri.slice(URI_PREFIX.length);
}

/** Stores real files in a temporary directory, which is deleted when the process exits. */
export function createDiskFileService(): FakeFileService {
  const rootPath = fs.mkdtempSync(path.join(tmpdir(), 'bombina-'));
  process.once('exit', () => fs.rmSync(rootPath, { recursive: true }));

  function createRootDirectory(name: string): string {
    fs.mkdirSync(path.join(rootPath, name));
    return `${toFileUri(rootPath)}/${name}/`;
  }

  return {
    documentDirectoryUri: createRootDirectory('documents'),
    cacheDirectoryUri: createRootDirectory('cache'),
    externalDirectoryUri: createRootDirectory('external'),
    async createDirectory(uri) {
      fs.mkdirSync(toFilePath(uri), { recursive: true });
    },
    async listDirectory(uri) {
      return fs.existsSync(toFilePath(uri)) ? fs.readdirSync(toFilePath(uri)) : [];
    },
    deleteDirectory: (uri) => fs.promises.rm(toFilePath(uri), { recursive: true, force: true }),
    async getFileSize(uri) {
      return fs.statSync(toFilePath(uri), { throwIfNoEntry: false })?.size ?? null;
    },
    async readFile(uri) {
      // A Buffer's slice() does not copy, unlike that of the Uint8Array that the phone returns.
      const { buffer, byteOffset, length } = await fs.promises.readFile(toFilePath(uri));
      return new Uint8Array(buffer, byteOffset, length);
    },
    async openWriter(uri) {
      const descriptor = fs.openSync(toFilePath(uri), 'w');
      return {
        write: (bytes) => fs.writeFileSync(descriptor, bytes),
        close: () => fs.closeSync(descriptor),
      };
    },
    async moveFile(sourceUri, destinationUri) {
      // Unlike a rename, a link refuses an existing destination.
      fs.linkSync(toFilePath(sourceUri), toFilePath(destinationUri));
      fs.unlinkSync(toFilePath(sourceUri));
    },
    copyFile: (sourceUri, destinationUri) =>
      fs.promises.copyFile(
        toFilePath(sourceUri),
        toFilePath(destinationUri),
        fs.constants.COPYFILE_EXCL,
      ),
    async deleteFile(uri) {
      fs.rmSync(toFilePath(uri), { force: true });
    },
    async getAvailableBytes() {
      const { bavail, bsize } = fs.statfsSync(rootPath);
      return bavail * bsize;
    },
    getImageSource: (uri) => ({ uri }),
  };
}
