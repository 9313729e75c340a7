import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useToast } from '@/contexts/ToastContext';
import { listMedia, type MediaListItem } from '@/db/mediaRepository';
import type { AttachResult } from '@/services/media/attachMedia';
import { removeMedia, resolveMediaUri } from '@/services/media/mediaFiles';
import type { Media } from '@/types/media';
import { useDiaryMutation, useDiaryQuery } from './useDiaryQuery';

/** One workout's media, or all media when `workoutId` is absent. */
export function useMediaList(workoutId?: string): UseQueryResult<MediaListItem[]> {
  return useDiaryQuery(['media', workoutId], (orm) => listMedia(orm, workoutId));
}

export function useIsMediaMissing({ localUri }: Media): boolean {
  const diary = useDiary();
  const { data: byteCount } = useQuery({
    queryKey: ['mediaFileSize', localUri],
    queryFn: () => diary.adapters.fileSystem.getFileSize(resolveMediaUri(diary, localUri)),
  });
  return byteCount === null;
}

export function useConfirmMediaRemoval(): (item: Media) => void {
  const requestConfirmation = useConfirmation();
  const { mutate } = useDiaryMutation(removeMedia);
  return (item) =>
    requestConfirmation({
      title: `Remove this ${item.kind}?`,
      message: 'Laurel’s copy is deleted. Your photo library isn’t changed.',
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: () => mutate(item),
    });
}

/** Returns a function that tells the user which picked items were left out, and why. */
export function useReportRejections(): (result: AttachResult | null) => void {
  const showToast = useToast();
  return (result) => {
    if (!result?.rejections.length) return;
    const { addedCount, rejections } = result;
    const summary =
      addedCount > 0
        ? `Added ${addedCount} of ${addedCount + rejections.length}.`
        : 'Nothing was added.';
    showToast([summary, ...new Set(rejections)].join(' '), 'error');
  };
}
