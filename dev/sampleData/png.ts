import { gzipSync, strToU8, zlibSync } from 'fflate';
import { concatenateBytes } from '@/lib/recordingFiles/bytes';
import type { Bitmap } from './bitmap';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** Bit depth 8, RGB, deflate, standard filters, no interlacing. */
const PIXEL_FORMAT = Uint8Array.of(8, 2, 0, 0, 0);

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

/** fflate exports no CRC-32, but a gzip trailer starts with the same checksum in little-endian. */
function calculateChecksum(bytes: Uint8Array): Uint8Array {
  return gzipSync(bytes, { level: 0 }).slice(-8, -4).reverse();
}

function encodeChunk(type: string, content: Uint8Array[]): Uint8Array {
  const body = concatenateBytes([strToU8(type), ...content]);
  return concatenateBytes([encodeUint32(body.length - type.length), body, calculateChecksum(body)]);
}

export function encodePng({ width, height, pixels }: Bitmap): Uint8Array {
  const rowLength = width * 3;
  // Each scanline starts with its filter type, which stays 0 (none).
  const scanlines = new Uint8Array((rowLength + 1) * height);
  for (let y = 0; y < height; y++) {
    scanlines.set(pixels.subarray(y * rowLength, (y + 1) * rowLength), y * (rowLength + 1) + 1);
  }
  return concatenateBytes([
    SIGNATURE,
    encodeChunk('IHDR', [encodeUint32(width), encodeUint32(height), PIXEL_FORMAT]),
    encodeChunk('IDAT', [zlibSync(scanlines, { level: 1 })]),
    encodeChunk('IEND', []),
  ]);
}
