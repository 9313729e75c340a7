import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  createVideoPlayer,
  type VideoPlayer,
  type VideoPlayerStatus,
  type VideoThumbnail,
} from 'expo-video';
import { moveFile } from '../files/deviceFileSystem';
import { runWithTimeout } from '../runWithTimeout';
import type { MediaLibrary } from './types';

const THUMBNAIL_WIDTH_PX = 480;
const JPEG_QUALITY = 0.8;
const VIDEO_LOAD_TIMEOUT_MS = 10_000;

async function saveThumbnail(source: string | VideoThumbnail, targetUri: string): Promise<void> {
  const context = ImageManipulator.manipulate(source);
  const image = await context
    .resize({ width: THUMBNAIL_WIDTH_PX })
    .renderAsync()
    .finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  await moveFile(uri, targetUri);
}

function hasFinishedLoading(status: VideoPlayerStatus): boolean {
  return status === 'readyToPlay' || status === 'error';
}

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  if (hasFinishedLoading(player.status)) return Promise.resolve();
  return new Promise((resolve) => {
    player.addListener('statusChange', ({ status }) => {
      if (hasFinishedLoading(status)) resolve();
    });
  });
}

async function saveVideoThumbnail(videoUri: string, targetUri: string): Promise<void> {
  const player = createVideoPlayer(videoUri);
  try {
    // iOS returns no frames until the player has attached its item.
    await runWithTimeout(waitUntilLoaded(player), VIDEO_LOAD_TIMEOUT_MS, undefined);
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: THUMBNAIL_WIDTH_PX });
    if (!frame) throw new Error(`No frame could be decoded from ${videoUri}`);
    await saveThumbnail(frame, targetUri).finally(() => frame.release());
  } finally {
    player.release();
  }
}

export const createThumbnail: MediaLibrary['createThumbnail'] = ({ uri, kind }, targetUri) =>
  kind === 'video' ? saveVideoThumbnail(uri, targetUri) : saveThumbnail(uri, targetUri);
