import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button, IconButton, LinkButton } from '@/components/Button';
import { HeaderBar } from '@/components/Header';
import { Fill, Row } from '@/components/Layout';
import { TagEditorSheet } from '@/components/tags/TagEditorSheet';
import { Text } from '@/components/Text';
import { MAX_DENSE_FONT_SCALE } from '@/constants/theme';
import { useToast } from '@/contexts/ToastContext';
import { listWorkoutIds } from '@/db/timelineRepository';
import { useBackButton } from '@/hooks/useBackButton';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocale } from '@/hooks/useSettings';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import type { WorkoutFilter } from '@/types/workout';

interface SelectionHeaderProps {
  filter: WorkoutFilter;
  selectedIds: string[];
  /** Null ends the selection. */
  onChange: (selectedIds: string[] | null) => void;
}

export function SelectionHeader({
  filter,
  selectedIds,
  onChange,
}: SelectionHeaderProps): ReactNode {
  const locale = useLocale();
  const showToast = useToast();
  const { data: matchingIds } = useDiaryQuery(['workoutIds', filter], (orm) =>
    listWorkoutIds(orm, filter),
  );
  const [isEditing, setIsEditing] = useState(false);
  const isAllSelected = selectedIds === matchingIds;
  const countLabel = formatCount(selectedIds.length, 'workout', locale);
  const endSelection = (): void => onChange(null);
  useBackButton(endSelection, useIsFocused());

  function handleSaved(): void {
    showToast(`Tags saved for ${countLabel}.`);
    endSelection();
  }

  return (
    <HeaderBar>
      <IconButton icon="x" label="Stop selecting" onPress={endSelection} />
      <Fill>
        <Text role="heading" variant="smallStrong" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
          {formatNumber(selectedIds.length, locale)} selected
        </Text>
      </Fill>
      <Row $gap={16}>
        {matchingIds && (
          <LinkButton
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => onChange(isAllSelected ? [] : matchingIds)}
          />
        )}
        <Button
          isSmall
          label="Tag"
          isDisabled={selectedIds.length === 0}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && (
        <TagEditorSheet
          title={`Tag ${countLabel}`}
          workoutIds={selectedIds}
          onSaved={handleSaved}
          onClose={() => setIsEditing(false)}
        />
      )}
    </HeaderBar>
  );
}
