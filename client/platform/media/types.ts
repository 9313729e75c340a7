import type { MediaKind } from '@/types/media';

export interface PickedMedia {
  /** A temporary copy that the caller moves or deletes. It ends in the format's extension. */
  uri: string;
  kind: MediaKind;
  /** Null for a photo. */
  durationSec: number | null;
}

export interface MediaLibrary {
  /** `maxCount` is at least 1. Resolves to an empty array when the user cancels. */
  pickMedia(maxCount: number): Promise<PickedMedia[]>;
  /** Returns a selection that completed after Android destroyed the activity. */
  getPendingMedia(): Promise<PickedMedia[]>;
  /** Writes a JPEG thumbnail to `targetUri`. Rejects when no frame can be decoded. */
  createThumbnail(source: { uri: string; kind: MediaKind }, targetUri: string): Promise<void>;
}

export interface VideoPlayerProps {
  uri: string;
  /** Playback pauses when this turns false. */
  isActive: boolean;
}
