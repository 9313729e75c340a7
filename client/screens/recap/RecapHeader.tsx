import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { HeaderBar } from '@/components/Header';
import { CenteredOverlay, Row } from '@/components/Layout';
import { ChoiceSheet } from '@/components/MenuSheet';
import { Text } from '@/components/Text';
import { MAX_DENSE_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useToday } from '@/contexts/TodayContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWorkoutYears } from '@/hooks/useStatistics';
import { getYear } from '@/lib/time';

interface RecapHeaderProps {
  year: number;
  onYearChange: (year: number) => void;
  pageIndex: number;
  pageCount: number;
}

const Segments = styled(Row)`
  height: 3px;
  margin: 12px ${SPACING.gutter}px 0;
`;

const Segment = styled.View<{ $isReached: boolean }>`
  flex: 1;
  height: 3px;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $isReached }) => theme.colors[$isReached ? 'accent' : 'border']};
`;

export function RecapHeader({
  year,
  onYearChange,
  pageIndex,
  pageCount,
}: RecapHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: workoutYears = [] } = useWorkoutYears();
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const years = [...new Set([getYear(today), ...workoutYears])].sort((a, b) => b - a);

  return (
    <>
      <Segments $gap={4}>
        {Array.from({ length: pageCount }, (_, index) => (
          <Segment key={index} $isReached={index <= pageIndex} />
        ))}
      </Segments>
      <HeaderBar $justify="space-between">
        <CenteredOverlay>
          {pageCount > 0 && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
              {pageIndex + 1} of {pageCount}
            </Text>
          )}
        </CenteredOverlay>
        <Chip
          kind="menu"
          label={String(year)}
          accessibilityLabel={`Year: ${year}`}
          onPress={() => setIsChoosingYear(true)}
        />
        <IconButton
          icon="x"
          label="Close"
          fill="surfaceRaised"
          onPress={() => navigation.goBack()}
        />
      </HeaderBar>
      {isChoosingYear && (
        <ChoiceSheet
          title="Year"
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={onYearChange}
          onClose={() => setIsChoosingYear(false)}
        />
      )}
    </>
  );
}
