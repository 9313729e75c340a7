import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createId } from '@/lib/createId';
import { TEMPORARY_DIRECTORY_NAME } from './cacheDirectories';
import type { DocumentPicker, PickedDocument } from './types';

// The codes of iOS and Android.
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(String(error.code))
  );
}

/** Moves the picker's copy to where it cannot outlive the next launch or "Delete all app data". */
async function moveToTemporaryDirectory(picked: PickedDocument): Promise<PickedDocument> {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const target = new File(directory, createId());
  await new File(picked.uri).move(target);
  return { ...picked, uri: target.uri, isTemporaryCopy: true };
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
      const documents = (assets ?? []).map(({ uri, name, size }) => ({
        uri,
        name,
        byteCount: size ?? null,
      }));
      // The iOS picker opens with `asCopy: true`; Android's returns the user's original.
      return Platform.OS === 'ios'
        ? Promise.all(documents.map(moveToTemporaryDirectory))
        : documents;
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
