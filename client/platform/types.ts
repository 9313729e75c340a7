import type { ComponentType } from 'react';
import type { Region } from '@/types/settings';
import type { Timestamp } from '@/types/time';
import type { BackgroundImport } from './background/types';
import type { DateTimePickerProps } from './dateTimePicker/types';
import type { DocumentPicker, FileSystem } from './files/types';
import type { HealthStore } from './health/types';
import type { LocationService } from './location/types';
import type { TileMapProps } from './map/types';
import type { MediaLibrary, VideoPlayerProps } from './media/types';
import type { Sharing } from './sharing/types';
import type { SqliteDriver } from './sqlite/types';
import type { ZipArchiver } from './zip/types';

/** The subset of AsyncStorage that the app uses. Each write is atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Every device API that the app calls. Only an entry point chooses the implementations. */
export interface Adapters {
  backgroundImport: BackgroundImport;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  healthStore: HealthStore;
  keyValueStore: KeyValueStore;
  location: LocationService;
  mediaLibrary: MediaLibrary;
  sharing: Sharing;
  sqlite: SqliteDriver;
  zip: ZipArchiver;
  region: Region;
  getCurrentTime: () => Timestamp;
  /** Writes a failure that the app handles to the device's own log. */
  logError: (error: unknown) => void;
}

/** Components that wrap a native view. */
export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null where no tile map can mount, as on Android without a Google Maps key. */
  TileMap: ComponentType<TileMapProps> | null;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
