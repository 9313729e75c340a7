import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { type CardChanges, listCards, reorderCards, updateCard } from '@/db/dashboardRepository';
import type { DashboardCard } from '@/types/dashboard';
import { useDiaryQuery, useTransaction } from './useDiaryQuery';

const CARDS_KEY = ['dashboardCards'];

export function useCards(): UseQueryResult<DashboardCard[]> {
  return useDiaryQuery(CARDS_KEY, listCards);
}

export function useUpdateCard(cardId: string): (changes: CardChanges) => void {
  return useTransaction((orm, changes: CardChanges) => updateCard(orm, cardId, changes)).mutate;
}

/** The returned function takes the visible cards in their new order. */
export function useReorderCards(): (visibleCards: DashboardCard[]) => void {
  const queryClient = useQueryClient();
  const { mutate } = useTransaction(reorderCards);
  return (visibleCards) => {
    const allCards = queryClient.getQueryData<DashboardCard[]>(CARDS_KEY) ?? [];
    const cards = [...visibleCards, ...allCards.filter(({ hidden }) => hidden)];
    // A dropped card would jump back until the write commits. A failed write reloads the old order.
    queryClient.setQueryData(CARDS_KEY, cards);
    mutate(cards.map(({ id }) => id));
  };
}
