import type { ZodType } from 'zod/v3';

/** Returns null for a missing, corrupt or foreign anchor, so that the caller starts a full read. */
export function parseAnchor<Cursor>(anchor: string | null, schema: ZodType<Cursor>): Cursor | null {
  if (anchor === null) return null;
  try {
    return schema.parse(JSON.parse(anchor));
  } catch {
    return null;
  }
}
