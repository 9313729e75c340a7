import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureRef } from 'react-native-view-shot';
import type { DocumentPicker } from '@/platform/files/types';
import { logError } from '@/platform/logError';
import { getDeviceRegion } from '@/platform/region/deviceRegion';
import type { Sharing } from '@/platform/sharing/types';
import type { LaunchOptions } from '../scenarios/launchScenario';
import { FakeBackgroundImport } from '../standIns/FakeBackgroundImport';
import { FakeLocation } from '../standIns/FakeLocation';
import { createFflateZipArchiver } from '../standIns/fflateZipArchiver';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserMediaLibrary } from './browserMediaLibrary';
import { createBrowserSqliteDriver } from './browserSqliteDriver';
import { chooseFiles, downloadFile } from './fileDialogs';

const documentPicker: DocumentPicker = {
  async pickDocuments({ allowsMultiple }) {
    const files = await chooseFiles({ multiple: allowsMultiple });
    return files.map((file) => ({
      uri: URL.createObjectURL(file),
      name: file.name,
      byteCount: file.size,
    }));
  },
  pickDestination: () => Promise.resolve({ saveFile: downloadFile }),
};

export async function createBrowserAdapters(): Promise<LaunchOptions['adapters']> {
  const fileSystem = await createBrowserFileSystem();
  const sharing: Sharing = {
    shareFile: downloadFile,
    async captureView(viewRef, targetUri) {
      const response = await fetch(
        await captureRef(viewRef, { format: 'png', result: 'data-uri' }),
      );
      await fileSystem.writeFile(targetUri, new Uint8Array(await response.arrayBuffer()));
    },
  };
  return {
    backgroundImport: new FakeBackgroundImport(),
    documentPicker,
    fileSystem,
    keyValueStore: AsyncStorage,
    location: new FakeLocation(),
    mediaLibrary: createBrowserMediaLibrary(fileSystem),
    region: getDeviceRegion(),
    logError,
    sharing,
    sqlite: createBrowserSqliteDriver(fileSystem),
    zip: createFflateZipArchiver(fileSystem),
  };
}
