/** The part of expo-file-system that src/platform uses, in memory, with its native refusals. */

/** File contents by encoded URI. */
export const contentsByUri = new Map<string, Uint8Array>();

/** A directory under this prefix lists ids in place of names, as Google Drive does. */
export const OPAQUE_PROVIDER_URI = 'content://drive/';

export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

function parseUri(uri: string) {
  if (/[[\]^|#?]|%(?![0-9A-F]{2})/.test(uri)) throw new Error(`URISyntaxException: ${uri}`);
  return new URL(uri).href;
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

/** Stands for Android's Java heap, through which every read passes. */
export const MAX_READ_BYTES = 10_000_000;

export class File {
  uri: string;

  constructor(uri: string) {
    this.uri = parseUri(uri);
  }

  get name() {
    return decodeURIComponent(this.uri.slice(this.uri.lastIndexOf('/') + 1));
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  get size() {
    return contentsByUri.get(this.uri)?.length ?? null;
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw createCodedError('ERR_UNABLE_TO_CREATE');
    contentsByUri.set(this.uri, new Uint8Array());
  }

  open() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    const writeBytes = (bytes: Uint8Array) =>
      contentsByUri.set(this.uri, Uint8Array.of(...contentsByUri.get(this.uri), ...bytes));
    let offset = 0;
    const readBytes = (byteCount: number) => {
      if (byteCount > MAX_READ_BYTES) throw new Error(`OutOfMemoryError: ${byteCount} bytes`);
      offset += byteCount;
      return contentsByUri.get(this.uri).slice(offset - byteCount, offset);
    };
    return { readBytes, writeBytes, close() {} };
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw createCodedError('ERR_UNABLE_TO_DELETE');
  }

  async copy(destination: File | Directory) {
    const name = destination instanceof Directory ? encodeURIComponent(this.name) : '';
    const uri = destination.uri + name;
    if (contentsByUri.has(uri)) throw createCodedError('ERR_DESTINATION_ALREADY_EXISTS');
    contentsByUri.set(uri, contentsByUri.get(this.uri));
  }

  async move(destination: File) {
    await this.copy(destination);
    this.delete();
  }

  rename(name: string) {
    const uri = new URL(encodeURIComponent(name), this.uri).href;
    contentsByUri.set(uri, contentsByUri.get(this.uri));
    this.delete();
    this.uri = uri;
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  uri: string;

  constructor(uri: string) {
    this.uri = parseUri(uri);
  }

  private get files() {
    const uris = [...contentsByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    return uris.map((uri) => new File(uri));
  }

  get exists() {
    return this.files.length > 0;
  }

  info() {
    return this.exists ? { files: this.files.map(({ name }) => name) } : {};
  }

  list() {
    if (!this.uri.startsWith(OPAQUE_PROVIDER_URI)) return this.files;
    return this.files.map(({ uri, size }, index) => ({ uri, size, name: `doc=${index}` }));
  }

  delete() {
    if (!this.exists) throw createCodedError('ERR_UNABLE_TO_DELETE');
    for (const file of this.files) file.delete();
  }
}

export const Paths = {
  document: new Directory('file:///My%20App/Documents/'),
  cache: new Directory('file:///My%20App/Caches/'),
};
