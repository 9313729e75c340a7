import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from './types';

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickDocuments({ allowsMultiple }) {
      const { assets } = await getDocumentAsync({
        // Neither platform recognizes GPX, TCX and FIT files by MIME type.
        type: '*/*',
        multiple: allowsMultiple,
        // Android would copy on the main thread, which freezes the app for a large archive.
        copyToCacheDirectory: false,
      });
      return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, byteCount: size ?? null }));
    },
  };
}
