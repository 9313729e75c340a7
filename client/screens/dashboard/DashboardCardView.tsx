import { Fragment, type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import styled from 'styled-components/native';
import { IconButton } from '@/components/Button';
import { Highlight, TitledCard } from '@/components/Card';
import { FilterBadges } from '@/components/filters/FilterBadges';
import { FilterSheet } from '@/components/filters/FilterSheet';
import { useUpdateCard } from '@/hooks/useDashboard';
import type { DashboardCard } from '@/types/dashboard';
import type { WorkoutFilter } from '@/types/workout';
import { CARD_DEFINITIONS } from './cardDefinitions';
import { CardMenu } from './CardMenu';

const MenuButtonSlot = styled.View`
  margin: -10px -12px -10px 0;
`;

export function DashboardCardView({
  card,
  onDragStart,
}: {
  card: DashboardCard;
  onDragStart: () => void;
}): ReactNode {
  const { title, icon, Content } = CARD_DEFINITIONS[card.type];
  const updateCard = useUpdateCard(card.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'filter' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const filter = { activityType: card.activityType, tagIds: card.tagIds, tagMatch: card.tagMatch };
  const CardTheme = card.type === 'streak' ? Highlight : Fragment;

  function saveFilter({ activityType = null, tagIds = [], tagMatch = 'any' }: WorkoutFilter): void {
    updateCard({ activityType, tagIds, tagMatch });
  }

  const menuButton = (
    <MenuButtonSlot>
      <IconButton
        icon="more-horizontal"
        label={`${title} options`}
        onPress={() => setOpenSheet('menu')}
      />
    </MenuButtonSlot>
  );
  return (
    <>
      {/* The menu's Move up and Move down are the accessible alternative to this long press. */}
      <Pressable accessible={false} tabIndex={-1} onLongPress={onDragStart}>
        <CardTheme>
          <TitledCard icon={icon} title={title} accessory={menuButton}>
            <FilterBadges filter={filter} />
            <Content card={card} filter={filter} onChange={updateCard} />
          </TitledCard>
        </CardTheme>
      </Pressable>
      {openSheet === 'menu' && (
        <CardMenu card={card} onFilter={() => setOpenSheet('filter')} onClose={closeSheet} />
      )}
      {openSheet === 'filter' && (
        <FilterSheet filter={filter} onChange={saveFilter} onClose={closeSheet} />
      )}
    </>
  );
}
