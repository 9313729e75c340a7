import { and, count, eq, inArray } from 'drizzle-orm';
import { createId } from '@/lib/createId';
import { foldCase, foldForSearch } from '@/lib/text';
import type { Tag, TagInput } from '@/types/tag';
import type { Timestamp } from '@/types/time';
import { listCards, updateCard } from './dashboardRepository';
import type { Orm } from './database';
import { tags, workouts, workoutTags } from './schema';
import { buildIdList } from './sqlFragments';

export interface TagChanges {
  addedTagIds: string[];
  removedTagIds: string[];
}

function toTagColumns({
  name,
  color,
}: TagInput): Omit<typeof tags.$inferInsert, 'id' | 'createdAt'> {
  return { name: name.trim(), foldedName: foldCase(name), searchName: foldForSearch(name), color };
}

/** Sorts "Block 2" before "Block 19". */
const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

export async function listTags(orm: Orm): Promise<Tag[]> {
  const { id, name, color, createdAt } = tags;
  const rows = await orm.select({ id, name, color, createdAt }).from(tags).orderBy(tags.searchName);
  return rows.sort((a, b) => NAME_COLLATOR.compare(a.name, b.name));
}

/** Counts the workouts that have each tag, among `workoutIds` or else among all. */
export async function countTagUsage(
  orm: Orm,
  workoutIds?: string[],
): Promise<Record<string, number>> {
  const rows = await orm
    .select({ tagId: workoutTags.tagId, workoutCount: count() })
    .from(workoutTags)
    .where(workoutIds && inArray(workoutTags.workoutId, buildIdList(workoutIds)))
    .groupBy(workoutTags.tagId);
  return Object.fromEntries(rows.map(({ tagId, workoutCount }) => [tagId, workoutCount]));
}

export async function insertTag(orm: Orm, input: TagInput, createdAt: Timestamp): Promise<string> {
  const id = createId();
  await orm.insert(tags).values({ id, createdAt, ...toTagColumns(input) });
  return id;
}

export async function updateTag(orm: Orm, tagId: string, input: TagInput): Promise<void> {
  await orm.update(tags).set(toTagColumns(input)).where(eq(tags.id, tagId));
}

/** Also removes the tag from its workouts and from every card's filter. */
export async function deleteTag(orm: Orm, tagId: string): Promise<void> {
  await orm.delete(tags).where(eq(tags.id, tagId));
  for (const card of await listCards(orm)) {
    if (!card.tagIds.includes(tagId)) continue;
    await updateCard(orm, card.id, { tagIds: card.tagIds.filter((id) => id !== tagId) });
  }
}

export async function changeWorkoutTags(
  orm: Orm,
  workoutIds: string[],
  { addedTagIds, removedTagIds }: TagChanges,
): Promise<void> {
  const workoutIdList = buildIdList(workoutIds);
  await orm
    .delete(workoutTags)
    .where(
      and(inArray(workoutTags.tagId, removedTagIds), inArray(workoutTags.workoutId, workoutIdList)),
    );
  const links = orm
    .select({ workoutId: workouts.id, tagId: tags.id })
    .from(tags)
    .crossJoin(workouts)
    .where(and(inArray(tags.id, addedTagIds), inArray(workouts.id, workoutIdList)));
  await orm.insert(workoutTags).select(links).onConflictDoNothing();
}
