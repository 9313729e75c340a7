import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { VideoPlayerProps } from './types';

const FullSizeVideo = styled(VideoView)`
  width: 100%;
  height: 100%;
`;

export function DeviceVideoPlayer({ uri, isActive }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri);

  useEffect(() => {
    if (!isActive) player.pause();
  }, [isActive, player]);

  return (
    <FullSizeVideo
      player={player}
      contentFit="contain"
      nativeControls
      fullscreenOptions={{ enable: false }}
      // Android's default surface ignores the clipping and transforms of a swipeable parent.
      surfaceType="textureView"
    />
  );
}
