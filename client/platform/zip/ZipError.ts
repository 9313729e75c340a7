/**
 * `invalid`: truncated, or not a zip archive. `extractionFailed`: an entry is corrupt or could not
 * be written; the native libraries do not distinguish the two.
 */
export type ZipErrorCode = 'invalid' | 'encrypted' | 'unsafePath' | 'extractionFailed';

export class ZipError extends Error {
  readonly code: ZipErrorCode;

  constructor(code: ZipErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ZipError';
    this.code = code;
  }
}
