import { z } from 'zod/v3';
import type { Adapters } from '@/platform/types';
import { listDiaryIds } from './diaryFiles';

const POINTER_KEY = 'diaryPointer';

const pointerSchema = z.object({
  activeId: z.number().int(),
  /** The diary that a restore replaced, kept for undo. */
  previousId: z.nullable(z.number().int()),
  /** True until the active diary's settings file has been copied to the settings store. */
  hasPendingSettings: z.boolean(),
});

/** Names the active diary. Writing it is the one atomic step of a restore, undo or deletion. */
export type DiaryPointer = z.infer<typeof pointerSchema>;

export function savePointer({ keyValueStore }: Adapters, pointer: DiaryPointer): Promise<void> {
  return keyValueStore.setItem(POINTER_KEY, JSON.stringify(pointer));
}

export async function loadPointer(adapters: Adapters): Promise<DiaryPointer> {
  const json = await adapters.keyValueStore.getItem(POINTER_KEY);
  if (json !== null) return pointerSchema.parse(JSON.parse(json));

  // Either this is a new installation, or the files outlived the key-value store and must be kept.
  const [activeId = 1, previousId = null] = (await listDiaryIds(adapters.fileSystem)).sort(
    (a, b) => b - a,
  );
  const pointer = { activeId, previousId, hasPendingSettings: false };
  await savePointer(adapters, pointer);
  return pointer;
}
