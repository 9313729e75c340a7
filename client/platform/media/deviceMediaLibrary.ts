import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { createThumbnail } from './createThumbnail';
import type { MediaLibrary, PickedMedia } from './types';

function convertAsset({ uri, type, duration: durationMs }: ImagePickerAsset): PickedMedia {
  if (type !== 'video') return { uri, kind: 'photo', durationSec: null };
  return { uri, kind: 'video', durationSec: (durationMs ?? 0) / 1000 };
}

export function createDeviceMediaLibrary(): MediaLibrary {
  return {
    async pickMedia(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
        shouldDownloadFromNetwork: true,
      });
      return (assets ?? []).map(convertAsset);
    },

    async getPendingMedia() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) {
        throw new Error(`The pending selection failed with ${result.code}: ${result.message}`);
      }
      return (result?.assets ?? []).map(convertAsset);
    },

    createThumbnail,
  };
}
