import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import type { DocumentPicker } from './types';

// The codes of iOS and Android.
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(String(error.code))
  );
}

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

    async pickDestination() {
      try {
        const directory = await Directory.pickDirectoryAsync();
        return { saveFile: async (sourceUri) => new File(sourceUri).copy(directory) };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },
  };
}
