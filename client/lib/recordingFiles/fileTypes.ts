const RECORDING_EXTENSION = /\.(gpx|tcx|fit)(\.gz)?$/i;
const MACOS_METADATA_PATH = /(^|[/\\])(__MACOSX[/\\]|\._)/;

function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
}

/** `headerBytes` holds at least the first four bytes of the file. */
export function isZipArchive(headerBytes: Uint8Array): boolean {
  // An archive without entries starts with its end-of-central-directory record.
  return hasSignature(headerBytes, 'PK\x03\x04') || hasSignature(headerBytes, 'PK\x05\x06');
}

export function isGzipFile(headerBytes: Uint8Array): boolean {
  return hasSignature(headerBytes, '\x1f\x8b');
}

export function isFitFile(headerBytes: Uint8Array): boolean {
  return hasSignature(headerBytes, '.FIT', 8);
}

/** Selects the zip entries to read. `name` is the entry's path within the archive. */
export function isRecordingFileName(name: string): boolean {
  return RECORDING_EXTENSION.test(name) && !MACOS_METADATA_PATH.test(name);
}

export function isArchiveFileName(name: string): boolean {
  return /\.zip$/i.test(name) && !MACOS_METADATA_PATH.test(name);
}
