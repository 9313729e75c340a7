import { z } from 'zod/v3';
import { SCHEMA_VERSION } from '@/db/database';
import type { Timestamp } from '@/types/time';

export const MANIFEST_FILE_NAME = 'manifest.json';

const FORMAT_NAME = 'laurel-backup';
export const FORMAT_VERSION = 1;

/** Every format version keeps these fields, so that an older app can tell that it is too old. */
export const manifestSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.number().int(),
  schemaVersion: z.number().int(),
  createdAt: z.string().datetime(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function createManifest(createdAt: Timestamp): Manifest {
  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    createdAt: new Date(createdAt).toISOString(),
  };
}

export function isFromNewerApp({ formatVersion, schemaVersion }: Manifest): boolean {
  return formatVersion > FORMAT_VERSION || schemaVersion > SCHEMA_VERSION;
}
