export interface FileWriter {
  /** Appends `bytes`. It blocks the JavaScript thread, so callers keep chunks small. */
  write(bytes: Uint8Array): void;
  close(): void;
}

/**
 * The app's private storage. A URI is one of its two roots followed by plain, unencoded names.
 * Directory URIs end with a slash.
 */
export interface FileService {
  readonly documentDirectoryUri: string;
  /** The system may empty this directory while the app is not running. */
  readonly cacheDirectoryUri: string;
  /** Creates the directory and its parents. An existing directory is unchanged. */
  createDirectory(uri: string): Promise<void>;
  /** Returns the names of the directory's entries, or none if the directory does not exist. */
  listDirectory(uri: string): Promise<string[]>;
  /** Deletes the directory and its contents, if it exists. */
  deleteDirectory(uri: string): Promise<void>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  readFile(uri: string): Promise<Uint8Array>;
  /** Creates or truncates a file in an existing directory. */
  openWriter(uri: string): Promise<FileWriter>;
  /** Renames a file atomically. `destinationUri` must not exist, and its directory must. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes the file, if it exists. */
  deleteFile(uri: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
  /** Returns the source with which an image view loads the file. */
  getImageSource(uri: string): { uri: string };
}

/** A file outside the app's storage. Read it through `DocumentService.copyToStorage`. */
export interface ExternalFile {
  uri: string;
  name: string;
  /** Null if the provider does not report it. */
  sizeBytes: number | null;
}

/** Exchanges files with other apps. */
export interface DocumentService {
  /** Returns no files if the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<ExternalFile[]>;
  /** Describes a file that another app asked this app to open. */
  describeFile(uri: string): Promise<ExternalFile>;
  copyToStorage(file: ExternalFile, destinationUri: string): Promise<void>;
  /** Returns the URI of the chosen directory, or null if the user cancels. */
  pickDirectory(): Promise<string | null>;
  /** Copies a stored file into a picked directory, replacing nothing. Returns the copy's size. */
  copyToDirectory(sourceUri: string, directoryUri: string): Promise<number>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
