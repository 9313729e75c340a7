import { type ReactNode, useState } from 'react';
import { Fill } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useFirstWorkoutDate } from '@/hooks/useStatistics';
import { toggleItem } from '@/lib/collections';
import type { WorkoutListItem } from '@/types/workout';
import { FilterBar } from './FilterBar';
import { ImportSpinner } from './ImportSpinner';
import { SearchHeader } from './SearchHeader';
import { SelectionHeader } from './SelectionHeader';
import { TimelineHeader } from './TimelineHeader';
import { TimelineList } from './TimelineList';
import { useTimelineFilter } from './useTimelineFilter';

export function TimelineScreen(): ReactNode {
  const filterProps = useTimelineFilter();
  const hasWorkouts = Boolean(useFirstWorkoutDate().data);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  const startSelecting = (): void => setSelectedIds([]);
  const toggleSelection = ({ id }: WorkoutListItem): void =>
    setSelectedIds((ids) => toggleItem(ids ?? [], id));

  function renderHeader(): ReactNode {
    if (selectedIds)
      return (
        <SelectionHeader
          filter={filterProps.filter}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
      );
    if (filterProps.filter.searchText !== undefined) return <SearchHeader {...filterProps} />;
    return <TimelineHeader {...filterProps} hasWorkouts={hasWorkouts} onSelect={startSelecting} />;
  }

  return (
    <Screen isScrollable={false} header={renderHeader()}>
      {hasWorkouts && (
        <FilterBar {...filterProps} onSelect={selectedIds ? undefined : startSelecting} />
      )}
      <Fill>
        <TimelineList
          {...filterProps}
          selectedIds={selectedIds}
          onToggleSelection={toggleSelection}
        />
        {hasWorkouts && <ImportSpinner />}
      </Fill>
    </Screen>
  );
}
