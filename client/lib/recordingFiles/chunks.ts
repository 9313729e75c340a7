import { Gunzip } from 'fflate';
import { isGzipFile } from './fileTypes';
import { MAX_DECOMPRESSED_BYTES } from './limits';
import { RefusalError } from './refusals';

const CHUNK_BYTES = 32 * 1024;
/** Deflate expands its input up to 1,032 times, so one step allocates about 4 MB at most. */
const GZIP_CHUNK_BYTES = 4 * 1024;
/** fflate copies all pending input on each push, which is quadratic while it emits nothing. */
const MAX_PENDING_GZIP_BYTES = 256 * 1024;

function* splitBytes(bytes: Uint8Array, chunkLength: number): Generator<Uint8Array, undefined> {
  for (let offset = 0; offset < bytes.length; offset += chunkLength) {
    yield bytes.subarray(offset, offset + chunkLength);
  }
}

/** The trailer of a truncated file is arbitrary, so it counts only if the ratio so far agrees. */
function isDeclaredTooLarge(bytes: Uint8Array, compressionRatio: number): boolean {
  if (bytes.length * compressionRatio <= MAX_DECOMPRESSED_BYTES) return false;
  const trailer = new DataView(bytes.buffer, bytes.byteOffset + bytes.length - 4);
  return trailer.getUint32(0, true) > MAX_DECOMPRESSED_BYTES;
}

function tryInflate(gunzip: Gunzip, input: Uint8Array): boolean {
  try {
    gunzip.push(input);
    return true;
  } catch {
    return false;
  }
}

function* decompressChunks(bytes: Uint8Array): Generator<Uint8Array, undefined> {
  const outputs: Uint8Array[] = [];
  const gunzip = new Gunzip((output) => outputs.push(output));
  let inputLength = 0;
  let outputLength = 0;
  let inputLengthAtLastOutput = 0;

  for (const input of splitBytes(bytes, GZIP_CHUNK_BYTES)) {
    const isValid = tryInflate(gunzip, input);
    inputLength += input.length;
    for (const output of outputs.splice(0)) {
      outputLength += output.length;
      if (
        outputLength > MAX_DECOMPRESSED_BYTES ||
        isDeclaredTooLarge(bytes, outputLength / inputLength)
      ) {
        throw new RefusalError('contentTooLarge');
      }
      if (output.length > 0) inputLengthAtLastOutput = inputLength;
      yield* splitBytes(output, CHUNK_BYTES);
    }
    if (!isValid || inputLength - inputLengthAtLastOutput > MAX_PENDING_GZIP_BYTES) return;
  }
}

/**
 * Iterates over a file's content, decompressing gzip on demand. A damaged gzip stream ends early,
 * which the format's reader then detects as truncation.
 */
export function readChunks(bytes: Uint8Array): Generator<Uint8Array, undefined> {
  return isGzipFile(bytes) ? decompressChunks(bytes) : splitBytes(bytes, CHUNK_BYTES);
}
