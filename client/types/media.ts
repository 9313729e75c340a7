import type { Timestamp } from './time';

export type MediaKind = 'photo' | 'video';

export interface Media {
  id: string;
  workoutId: string;
  kind: MediaKind;
  /** Relative to the diary directory, because an iOS update moves the app container. */
  localUri: string;
  /** Relative to the diary directory; null when no frame could be extracted. */
  thumbUri: string | null;
  createdAt: Timestamp;
}
