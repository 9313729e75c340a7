import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import styled from 'styled-components/native';
import { LinkButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ActivityChip } from '@/components/filters/ActivityChip';
import { FilterSheet } from '@/components/filters/FilterSheet';
import { TagChips, TagMatchControl } from '@/components/filters/TagFilter';
import type { FilterProps } from '@/components/filters/types';
import { Fill, Row } from '@/components/Layout';
import { Gutter } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SIZE, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useSettings';
import { useTotals } from '@/hooks/useStatistics';
import { useTags } from '@/hooks/useTags';
import { formatTotals } from '@/lib/format/quantities';
import { EMPTY_FILTER, isFilterActive } from '@/lib/workoutFilter';

/** Beyond this many tags, a sheet is quicker than scrolling the bar. */
const MAX_SCROLLED_TAG_COUNT = 8;
const CHIP_ROW_STYLE = { gap: 8, paddingHorizontal: SPACING.gutter, paddingVertical: 4 };

interface FilterBarProps extends FilterProps {
  /** Absent while rows are being selected. */
  onSelect?: () => void;
}

const SummaryRow = styled(Row)`
  min-height: ${SIZE.touchTarget}px;
  padding: 0 ${SPACING.gutter + 4}px;
`;

function MatchSummary({ filter, onChange, onSelect }: FilterBarProps): ReactNode {
  const locale = useLocale();
  const { data: totals } = useTotals(filter);
  return (
    <SummaryRow $gap={16}>
      <Fill>
        <Text aria-live="polite" variant="caption">
          {totals && formatTotals(totals, locale)}
        </Text>
      </Fill>
      {onSelect && totals?.workoutCount !== 0 && <LinkButton label="Select" onPress={onSelect} />}
      <LinkButton label="Clear" onPress={() => onChange(EMPTY_FILTER)} />
    </SummaryRow>
  );
}

export function FilterBar({ onSelect, ...filterProps }: FilterBarProps): ReactNode {
  const tags = useTags();
  const scrollRef = useRef<ScrollView>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Chosen tags move to the front, so that no active filter is out of sight.
  const { tagIds = [] } = filterProps.filter;
  const sortedTags = [...tags].sort(
    (a, b) => Number(tagIds.includes(b.id)) - Number(tagIds.includes(a.id)),
  );
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [tagIds.length]);

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CHIP_ROW_STYLE}
      >
        <ActivityChip {...filterProps} />
        {tags.length > MAX_SCROLLED_TAG_COUNT && (
          <Chip kind="menu" label="Tags" onPress={() => setIsSheetOpen(true)} />
        )}
        <TagChips tags={sortedTags} {...filterProps} />
      </ScrollView>
      <Gutter>
        <TagMatchControl {...filterProps} />
      </Gutter>
      {isFilterActive(filterProps.filter) && <MatchSummary {...filterProps} onSelect={onSelect} />}
      {isSheetOpen && <FilterSheet {...filterProps} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
