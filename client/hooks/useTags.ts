import type { UseQueryResult } from '@tanstack/react-query';
import { useDiary } from '@/contexts/DiaryContext';
import {
  changeWorkoutTags,
  countTagUsage,
  insertTag,
  listTags,
  type TagChanges,
  updateTag,
} from '@/db/tagRepository';
import type { Tag, TagInput } from '@/types/tag';
import { type Mutation, useDiaryQuery, useTransaction } from './useDiaryQuery';

const NO_TAGS: Tag[] = [];

export function useTagsQuery(): UseQueryResult<Tag[]> {
  return useDiaryQuery(['tags'], listTags);
}

/** Every tag in name order; empty while they load. */
export function useTags(): Tag[] {
  return useTagsQuery().data ?? NO_TAGS;
}

export function useTagUsage(workoutIds?: string[]): UseQueryResult<Record<string, number>> {
  return useDiaryQuery(['tagUsage', workoutIds], (orm) => countTagUsage(orm, workoutIds));
}

/** Creates a tag, and adds it to `workoutIds` in the same transaction. */
export function useCreateTag(workoutIds: string[]): Mutation<TagInput> {
  const { getCurrentTime } = useDiary().adapters;
  return useTransaction(async (orm, input) => {
    const tagId = await insertTag(orm, input, getCurrentTime());
    await changeWorkoutTags(orm, workoutIds, { addedTagIds: [tagId], removedTagIds: [] });
  });
}

export function useUpdateTag(): Mutation<Tag> {
  return useTransaction((orm, tag) => updateTag(orm, tag.id, tag));
}

export function useChangeWorkoutTags(workoutIds: string[]): Mutation<TagChanges> {
  return useTransaction((orm, changes) => changeWorkoutTags(orm, workoutIds, changes));
}
