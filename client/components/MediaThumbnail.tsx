import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS } from '@/constants/theme';
import { useDiary } from '@/contexts/DiaryContext';
import { useConfirmMediaRemoval, useIsMediaMissing } from '@/hooks/useMedia';
import { resolveMediaUri } from '@/services/media/mediaFiles';
import type { Media } from '@/types/media';
import { Icon, IconCircle } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const KIND_LABELS = { photo: 'Photo', video: 'Video' } as const;

export const MediaTile = styled(SpringPressable)`
  aspect-ratio: 1;
  align-items: center;
  justify-content: center;
  gap: 2px;
  overflow: hidden;
  border-radius: ${RADIUS.input}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

interface MediaThumbnailProps {
  item: Media;
  /** Follows "Photo" or "Video" in the label. */
  description: string;
  onPress: () => void;
}

export function MediaThumbnail({ item, description, onPress }: MediaThumbnailProps): ReactNode {
  const diary = useDiary();
  const isMissing = useIsMediaMissing(item);
  const confirmRemoval = useConfirmMediaRemoval();
  const label = `${KIND_LABELS[item.kind]} ${description}`;

  if (isMissing) {
    return (
      <MediaTile aria-label={`${label} is missing. Remove`} onPress={() => confirmRemoval(item)}>
        <Icon name="alert-triangle" color="textMuted" />
        <Text variant="chart" color="danger" allowFontScaling={false}>
          Remove
        </Text>
      </MediaTile>
    );
  }
  return (
    <MediaTile aria-label={label} onPress={onPress}>
      {item.thumbUri !== null && (
        // The default disk cache would keep a copy of a removed photo.
        <Image
          accessibilityLabel=""
          source={resolveMediaUri(diary, item.thumbUri)}
          cachePolicy="memory"
          recyclingKey={item.id}
          style={StyleSheet.absoluteFill}
        />
      )}
      {item.kind === 'photo' && item.thumbUri === null && <Icon name="image" color="textMuted" />}
      {item.kind === 'video' && (
        <IconCircle $size={32} $color="scrim">
          <Icon name="play-circle" size={24} color="onScrim" />
        </IconCircle>
      )}
    </MediaTile>
  );
}
