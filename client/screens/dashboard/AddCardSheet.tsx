import type { ReactNode } from 'react';
import { Field } from '@/components/forms/Field';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { ACTIVITIES } from '@/constants/activities';
import { useToast } from '@/contexts/ToastContext';
import { appendCard, showCard } from '@/db/dashboardRepository';
import type { DatabaseTask } from '@/db/database';
import { useCards } from '@/hooks/useDashboard';
import { useDiaryMutation } from '@/hooks/useDiaryQuery';
import { useTags } from '@/hooks/useTags';
import { joinParts } from '@/lib/text';
import { CARD_TYPES, type CardType, type DashboardCard } from '@/types/dashboard';
import { CARD_DEFINITIONS } from './cardDefinitions';

const ADD_ICON = <Icon name="plus" color="accent" />;

export function AddCardSheet({ onClose }: { onClose: () => void }): ReactNode {
  const hiddenCards = useCards().data?.filter(({ hidden }) => hidden) ?? [];
  const tags = useTags();
  const showToast = useToast();
  const addition = useDiaryMutation(async ({ database }, task: DatabaseTask<void>) => {
    onClose();
    await database.runTransaction(task);
    showToast('Card added at the end of your dashboard.');
  });

  function renderHiddenCard({ id, type, activityType, tagIds }: DashboardCard): ReactNode {
    const { icon, title, description } = CARD_DEFINITIONS[type];
    const tagNames = tags.filter((tag) => tagIds.includes(tag.id)).map(({ name }) => name);
    const filterLabel = joinParts([activityType && ACTIVITIES[activityType].label, ...tagNames]);
    return (
      <ListRow
        key={id}
        icon={icon}
        title={`Show ${title}`}
        subtitle={filterLabel || description}
        trailing={<Icon name="eye" color="accent" />}
        onPress={() => addition.mutate((orm) => showCard(orm, id))}
      />
    );
  }

  function renderCardType(type: CardType): ReactNode {
    const { icon, title, description } = CARD_DEFINITIONS[type];
    return (
      <ListRow
        key={type}
        icon={icon}
        title={title}
        subtitle={description}
        trailing={ADD_ICON}
        onPress={() => addition.mutate((orm) => appendCard(orm, type))}
      />
    );
  }

  return (
    <Sheet title="Add card" onClose={onClose}>
      {hiddenCards.length > 0 && (
        <Field label="Hidden cards">
          <Column>{hiddenCards.map(renderHiddenCard)}</Column>
        </Field>
      )}
      <Field label="New card">
        <Column>{CARD_TYPES.map(renderCardType)}</Column>
      </Field>
    </Sheet>
  );
}
