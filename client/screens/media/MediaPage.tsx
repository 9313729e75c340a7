import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useConfirmMediaRemoval, useIsMediaMissing } from '@/hooks/useMedia';
import { resolveMediaUri } from '@/services/media/mediaFiles';
import type { Media } from '@/types/media';

export function MediaPage({ item, isActive }: { item: Media; isActive: boolean }): ReactNode {
  const { VideoPlayer } = useDependencies().nativeViews;
  const uri = resolveMediaUri(useDiary(), item.localUri);
  const isMissing = useIsMediaMissing(item);
  const confirmRemoval = useConfirmMediaRemoval();

  if (isMissing) {
    return (
      <EmptyState
        icon="alert-triangle"
        title={`This ${item.kind} is missing`}
        message="Its file is no longer on this phone."
      >
        <Button label="Remove" onPress={() => confirmRemoval(item)} />
      </EmptyState>
    );
  }
  if (item.kind === 'video') return <VideoPlayer uri={uri} isActive={isActive} />;
  return (
    <Image
      accessible
      accessibilityLabel="Workout photo"
      source={uri}
      cachePolicy="memory"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
