import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { TitledCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Fill, WrappingRow } from '@/components/Layout';
import { MediaThumbnail, MediaTile } from '@/components/MediaThumbnail';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';
import { MAX_MEDIA_COUNT } from '@/constants/limits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiaryMutation } from '@/hooks/useDiaryQuery';
import { useMediaList, useReportRejections } from '@/hooks/useMedia';
import { pickMedia } from '@/services/media/pickMedia';

const Grid = styled(WrappingRow)`
  margin: -4px;
`;

const Cell = styled.View`
  width: 24.9%;
  padding: 4px;
`;

const Prompt = styled(Fill)`
  padding: 0 8px;
`;

export function MediaCard({ workoutId }: { workoutId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const query = useMediaList(workoutId);
  const reportRejections = useReportRejections();
  const picker = useDiaryMutation(
    async (diary) => reportRejections(await pickMedia(diary, workoutId)),
    'Your selection couldn’t be read. Try fewer items.',
  );
  const itemCount = query.data?.length ?? 0;

  return (
    <TitledCard
      icon="image"
      title="Photos and videos"
      accessory={itemCount > 0 && `${itemCount} of ${MAX_MEDIA_COUNT}`}
    >
      <QueryContent isInline query={query} skeletonHeights={[72]}>
        {(items) => (
          <Grid>
            {items.map((item, initialIndex) => (
              <Cell key={item.id}>
                <MediaThumbnail
                  item={item}
                  description={`${initialIndex + 1} of ${itemCount}`}
                  onPress={() => navigation.push('MediaViewer', { initialIndex, workoutId })}
                />
              </Cell>
            ))}
            {itemCount < MAX_MEDIA_COUNT && (
              <Cell>
                <MediaTile
                  aria-label="Add photos or videos"
                  disabled={picker.isPending}
                  onPress={picker.mutate}
                >
                  {picker.isPending ? (
                    <ActivityIndicator aria-hidden color={colors.text} />
                  ) : (
                    <Icon name="plus" size={24} color="accent" />
                  )}
                </MediaTile>
              </Cell>
            )}
            {itemCount === 0 && (
              <Prompt>
                <Text variant="small" color="textMuted">
                  Keep the view, the company or the finish line.
                </Text>
              </Prompt>
            )}
          </Grid>
        )}
      </QueryContent>
    </TitledCard>
  );
}
