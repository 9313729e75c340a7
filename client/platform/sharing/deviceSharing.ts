import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { moveFile } from '../files/deviceFileSystem';
import type { Sharing } from './types';

export function createDeviceSharing(): Sharing {
  return {
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

    async captureView(viewRef, targetUri) {
      const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
      // iOS returns a path, and Android a URI.
      await moveFile(location.startsWith('/') ? `file://${location}` : location, targetUri);
    },
  };
}
