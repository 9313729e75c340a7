import { FitEncoder } from 'fit-file-parser';

const CRC_TABLE = Array.from({ length: 256 }, (_, byte) => FitEncoder.calculateCRC([byte]));

/** Continues the CRC-16 `checksum` over `bytes`; the library's function cannot resume. */
export function updateChecksum(checksum: number, bytes: Uint8Array): number {
  return bytes.reduce((crc, byte) => (crc >>> 8) ^ (CRC_TABLE[(crc ^ byte) & 0xff] ?? 0), checksum);
}
