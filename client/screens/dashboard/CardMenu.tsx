import type { ReactNode } from 'react';
import { MenuSheet } from '@/components/MenuSheet';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { deleteCard } from '@/db/dashboardRepository';
import { useCards, useReorderCards, useUpdateCard } from '@/hooks/useDashboard';
import { useTransaction } from '@/hooks/useDiaryQuery';
import type { DashboardCard } from '@/types/dashboard';
import { CARD_DEFINITIONS } from './cardDefinitions';

interface CardMenuProps {
  card: DashboardCard;
  onFilter: () => void;
  onClose: () => void;
}

export function CardMenu({ card, onFilter, onClose }: CardMenuProps): ReactNode {
  const { data: cards = [] } = useCards();
  const updateCard = useUpdateCard(card.id);
  const reorderCards = useReorderCards();
  const requestConfirmation = useConfirmation();
  const deletion = useTransaction(deleteCard);

  const visibleCards = cards.filter(({ hidden }) => !hidden);
  const index = visibleCards.findIndex(({ id }) => id === card.id);
  const hasOtherOfType = cards.some(({ id, type }) => type === card.type && id !== card.id);

  function moveCard(targetIndex: number): void {
    const otherCards = visibleCards.filter(({ id }) => id !== card.id);
    reorderCards([...otherCards.slice(0, targetIndex), card, ...otherCards.slice(targetIndex)]);
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this card?',
      message: 'Its filter and choices go with it. Your workouts stay.',
      confirmLabel: 'Delete card',
      isDestructive: true,
      onConfirm: () => deletion.mutate(card.id),
    });
  }

  return (
    <MenuSheet
      title={CARD_DEFINITIONS[card.type].title}
      onClose={onClose}
      items={[
        {
          icon: 'arrow-up',
          title: 'Move up',
          isDisabled: index === 0,
          onPress: () => moveCard(index - 1),
        },
        {
          icon: 'arrow-down',
          title: 'Move down',
          isDisabled: index === visibleCards.length - 1,
          onPress: () => moveCard(index + 1),
        },
        { icon: 'filter', title: 'Filter', onPress: onFilter },
        { icon: 'eye-off', title: 'Hide', onPress: () => updateCard({ hidden: true }) },
        hasOtherOfType && {
          icon: 'trash-2',
          title: 'Delete',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
