import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { SectionTitle } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { Fill, Row } from '@/components/Layout';
import { MediaThumbnail } from '@/components/MediaThumbnail';
import { QueryContent } from '@/components/QueryContent';
import { Screen, useBottomPadding } from '@/components/Screen';
import { ACTIVITIES } from '@/constants/activities';
import { SPACING } from '@/constants/theme';
import type { MediaListItem } from '@/db/mediaRepository';
import { useMediaList } from '@/hooks/useMedia';
import { useLocale } from '@/hooks/useSettings';
import { groupBy, splitIntoBatches } from '@/lib/collections';
import { formatDate, formatMonth } from '@/lib/format/dates';
import type { ScreenProps } from '@/types/navigation';

const COLUMN_COUNT = 3;
const CELL_PADDING = 3;

/** A month's title, or a row of items with their indexes in the whole list. */
type GridRow = string | [number, MediaListItem][];

const Grid = styled(Fill)`
  padding: 0 ${SPACING.gutter - CELL_PADDING}px;
`;

const Cell = styled.View`
  width: ${100 / COLUMN_COUNT}%;
  padding: ${CELL_PADDING}px;
`;

const TitleCell = styled.View`
  padding: 6px 0;
`;

function buildGridRows(items: MediaListItem[]): GridRow[] {
  const months = groupBy([...items.entries()], ([, { localDate }]) => formatMonth(localDate));
  return [...months].flatMap(([title, entries]): GridRow[] => [
    title,
    ...splitIntoBatches(entries, COLUMN_COUNT),
  ]);
}

export function MediaArchiveScreen({ navigation }: ScreenProps<'MediaArchive'>): ReactNode {
  const locale = useLocale();
  const query = useMediaList();
  const paddingBottom = useBottomPadding();

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (typeof row === 'string')
      return (
        <TitleCell>
          <SectionTitle>{row}</SectionTitle>
        </TitleCell>
      );
    return (
      <Row>
        {row.map(([initialIndex, item], columnIndex) => (
          <Cell key={columnIndex}>
            <MediaThumbnail
              item={item}
              description={`of ${ACTIVITIES[item.activityType].label}, ${formatDate(item.localDate, locale)}`}
              onPress={() => navigation.push('MediaViewer', { initialIndex })}
            />
          </Cell>
        ))}
      </Row>
    );
  }

  return (
    <Screen isScrollable={false} header={<StackHeader title="Photos and videos" />}>
      <Grid>
        <QueryContent query={query} skeletonHeights={[24, 116, 116]}>
          {(items) =>
            items.length === 0 ? (
              <EmptyState
                icon="image"
                title="No photos or videos yet"
                message="Open a workout to add some. They all gather here, month by month."
              />
            ) : (
              <FlashList
                data={buildGridRows(items)}
                renderItem={renderRow}
                getItemType={(row) => typeof row}
                showsVerticalScrollIndicator={false}
                contentContainerStyle={{ paddingBottom }}
              />
            )
          }
        </QueryContent>
      </Grid>
    </Screen>
  );
}
