import { createId } from '@/lib/createId';
import type { FileSystem } from '@/platform/files/types';
import type { MediaLibrary, PickedMedia } from '@/platform/media/types';
import { chooseFiles } from './fileDialogs';

const THUMBNAIL_WIDTH = 360;

function loadVideo(src: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), {
    src,
    muted: true,
    preload: 'auto',
  });
  return new Promise((resolve, reject) => {
    video.requestVideoFrameCallback(() => resolve(video));
    video.onerror = () => reject(new Error(`Cannot decode the video at ${src}`));
  });
}

export function createBrowserMediaLibrary(fileSystem: FileSystem): MediaLibrary {
  async function toPickedMedia(file: File): Promise<PickedMedia> {
    const uri = `${fileSystem.cacheDirectory}/${createId()}${/\.\w+$/.exec(file.name)?.[0] ?? ''}`;
    const blobUrl = URL.createObjectURL(file);
    await fileSystem.copyFile(blobUrl, uri);
    if (!file.type.startsWith('video/')) return { uri, kind: 'photo', durationSec: null };
    return { uri, kind: 'video', durationSec: (await loadVideo(blobUrl)).duration };
  }

  return {
    async pickMedia() {
      const files = await chooseFiles({ accept: 'image/*,video/*', multiple: true });
      return Promise.all(files.map(toPickedMedia));
    },
    getPendingMedia: () => Promise.resolve([]),
    async createThumbnail({ uri, kind }, targetUri) {
      const blob = await (await fetch(uri)).blob();
      const source = kind === 'video' ? await loadVideo(URL.createObjectURL(blob)) : blob;
      const bitmap = await createImageBitmap(source, {
        resizeWidth: THUMBNAIL_WIDTH,
        resizeQuality: 'high',
      });
      const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
      await fileSystem.copyFile(
        URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })),
        targetUri,
      );
    },
  };
}
