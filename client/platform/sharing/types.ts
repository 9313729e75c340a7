import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface Sharing {
  /** Opens the share sheet. Resolves when it closes, also after a cancellation. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Renders a mounted view to a PNG file at `targetUri`. */
  captureView(viewRef: RefObject<View | null>, targetUri: string): Promise<void>;
}
