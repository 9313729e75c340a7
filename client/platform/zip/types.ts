export interface ZipEntry {
  /** The path in the archive. It cannot leave the directory that it is extracted to. */
  path: string;
  /** `path`, percent-encoded: the extracted file is at `${targetDirectory}/${relativeUri}`. */
  relativeUri: string;
  /** The uncompressed size that the archive declares. Check the file's size before reading it. */
  byteCount: number;
}

/** Receives a fraction from 0 to 1 that never decreases. */
export type ProgressListener = (fraction: number) => void;

export interface ExtractOptions {
  /**
   * The `path` of each entry to extract; all entries by default. A call compares every entry with
   * every path, so pass about 100 at a time.
   */
  paths?: string[];
  onProgress?: ProgressListener;
}

/**
 * Every location is a URI inside the app's directories, so copy a picked document first. Run one
 * call at a time. A failed call can leave partial output, which the caller deletes.
 */
export interface ZipArchiver {
  /**
   * Writes a new archive; `archiveUri` must not exist. A source file is stored at the root under its
   * name, and a source directory's contents are stored at the root. List the largest directory
   * first, because Android reports progress by the direct children of the first source.
   */
  createArchive(
    sourceUris: string[],
    archiveUri: string,
    onProgress?: ProgressListener,
  ): Promise<void>;
  /** Lists the files without extracting them. Rejects with `ZipError`. */
  listEntries(archiveUri: string): Promise<ZipEntry[]>;
  /**
   * Creates `targetDirectory` where needed. A listed entry can be missing afterwards, because
   * symbolic links are skipped. Rejects with `ZipError`.
   */
  extractEntries(
    archiveUri: string,
    targetDirectory: string,
    options?: ExtractOptions,
  ): Promise<void>;
}
