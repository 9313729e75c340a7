import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import DraggableFlatList, {
  type RenderItemParams,
  ScaleDecorator,
} from 'react-native-draggable-flatlist';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/Header';
import { QueryContent } from '@/components/QueryContent';
import { ListCell, Screen } from '@/components/Screen';
import { useCards, useReorderCards } from '@/hooks/useDashboard';
import type { DashboardCard } from '@/types/dashboard';
import { AddCardSheet } from './AddCardSheet';
import { DashboardCardView } from './DashboardCardView';

const FILL_STYLE = { flex: 1 };
const CONTENT_STYLE = { paddingBottom: 12 };

function renderCard({ item, drag }: RenderItemParams<DashboardCard>): ReactNode {
  return (
    <ScaleDecorator activeScale={1.02}>
      <ListCell>
        <DashboardCardView card={item} onDragStart={drag} />
      </ListCell>
    </ScaleDecorator>
  );
}

export function DashboardScreen(): ReactNode {
  const query = useCards();
  const reorderCards = useReorderCards();
  const [isAdding, setIsAdding] = useState(false);
  const openAddSheet = (): void => setIsAdding(true);
  const visibleCards = query.data?.filter(({ hidden }) => !hidden) ?? [];

  const header = (
    <TabHeader title="Dashboard">
      <IconButton icon="plus" label="Add a card" onPress={openAddSheet} />
    </TabHeader>
  );
  return (
    <Screen isScrollable={visibleCards.length === 0} header={header}>
      <QueryContent query={query} skeletonHeights={[200, 340]}>
        {() =>
          visibleCards.length === 0 ? (
            <EmptyState
              icon="bar-chart-2"
              title="Every card is hidden"
              message="Add the ones you want, in the order you like."
            >
              <Button label="Add card" onPress={openAddSheet} />
            </EmptyState>
          ) : (
            <DraggableFlatList
              data={visibleCards}
              keyExtractor={({ id }) => id}
              renderItem={renderCard}
              // Below the native scroll threshold, the drag gesture would block scrolling.
              activationDistance={20}
              containerStyle={FILL_STYLE}
              contentContainerStyle={CONTENT_STYLE}
              onDragBegin={() => void impactAsync(ImpactFeedbackStyle.Medium)}
              onPlaceholderIndexChange={() => void selectionAsync()}
              onDragEnd={({ data }) => reorderCards(data)}
              ListFooterComponent={
                <ListCell>
                  <Button variant="outline" icon="plus" label="Add card" onPress={openAddSheet} />
                </ListCell>
              }
            />
          )
        }
      </QueryContent>
      {isAdding && <AddCardSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
