import { eq } from 'drizzle-orm';
import { createId } from '@/lib/createId';
import type { CardType, DashboardCard } from '@/types/dashboard';
import type { Orm } from './database';
import { dashboardCards } from './schema';

export type CardChanges = Partial<Omit<DashboardCard, 'id' | 'type'>>;

export function listCards(orm: Orm): Promise<DashboardCard[]> {
  return orm.select().from(dashboardCards).orderBy(dashboardCards.position);
}

export async function updateCard(orm: Orm, cardId: string, changes: CardChanges): Promise<void> {
  await orm.update(dashboardCards).set(changes).where(eq(dashboardCards.id, cardId));
}

async function getNextPosition(orm: Orm): Promise<number> {
  return ((await listCards(orm)).at(-1)?.position ?? -1) + 1;
}

export async function appendCard(orm: Orm, type: CardType): Promise<void> {
  await orm
    .insert(dashboardCards)
    .values({ id: createId(), type, position: await getNextPosition(orm) });
}

/** Shows a hidden card at the end of the dashboard. */
export async function showCard(orm: Orm, cardId: string): Promise<void> {
  await updateCard(orm, cardId, { hidden: false, position: await getNextPosition(orm) });
}

export async function reorderCards(orm: Orm, cardIds: string[]): Promise<void> {
  for (const [position, cardId] of cardIds.entries()) await updateCard(orm, cardId, { position });
}

export async function deleteCard(orm: Orm, cardId: string): Promise<void> {
  await orm.delete(dashboardCards).where(eq(dashboardCards.id, cardId));
}
