/** Every location is an absolute URI without a trailing slash; join segments with `/`. */
export interface FileSystem {
  readonly documentDirectory: string;
  /** The operating system may purge this directory. */
  readonly cacheDirectory: string;
  /** Creates missing parents, and accepts a directory that exists. */
  createDirectory(uri: string): Promise<void>;
  /** Returns the entries' names, or an empty array when the directory does not exist. */
  listDirectory(uri: string): Promise<string[]>;
  /** Deletes a file or a directory tree, and accepts one that does not exist. */
  deleteEntry(uri: string): Promise<void>;
  /** Returns null when the file does not exist, and for a directory. */
  getFileSize(uri: string): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readByteRange(uri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Not atomic. The parent directory must exist. */
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  /** The content does not pass through JavaScript memory on a phone. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}

export interface PickedDocument {
  /** The user's original is readable only through `FileSystem.copyFile`. */
  uri: string;
  /** Chosen by the user, so never use it as a path segment. */
  name: string;
  byteCount: number | null;
  /** True when `uri` is the app's own copy, which the caller moves or deletes. */
  isTemporaryCopy?: boolean;
}

/** A directory outside the app that the user chose. */
export interface PickedDestination {
  /** Copies a file there under its own name. Rejects instead of replacing an existing file. */
  saveFile(sourceUri: string): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to an empty array when the user cancels. */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<PickedDocument[]>;
  /** Resolves to null when the user cancels. */
  pickDestination(): Promise<PickedDestination | null>;
}
