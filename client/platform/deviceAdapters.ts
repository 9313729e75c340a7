import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceBackgroundImport } from './background/deviceBackgroundImport';
import { DeviceDateTimePicker } from './dateTimePicker/DeviceDateTimePicker';
import { createDeviceDocumentPicker } from './files/deviceDocumentPicker';
import { createDeviceFileSystem } from './files/deviceFileSystem';
import { createHealthConnectStore } from './health/healthConnect/healthConnectStore';
import { createHealthKitStore } from './health/healthKit/healthKitStore';
import { createDeviceLocation } from './location/deviceLocation';
import { logError } from './logError';
import { DeviceTileMap } from './map/DeviceTileMap';
import { createDeviceMediaLibrary } from './media/deviceMediaLibrary';
import { DeviceVideoPlayer } from './media/DeviceVideoPlayer';
import { getDeviceRegion } from './region/deviceRegion';
import { createDeviceSharing } from './sharing/deviceSharing';
import { expoSqliteDriver } from './sqlite/expoSqliteDriver';
import type { Adapters, NativeViews } from './types';
import { createDeviceZipArchiver } from './zip/deviceZipArchiver';

export function createDeviceAdapters(): Adapters {
  const baseAdapters = { keyValueStore: AsyncStorage, getCurrentTime: () => Date.now() };
  return {
    ...baseAdapters,
    backgroundImport: createDeviceBackgroundImport(),
    documentPicker: createDeviceDocumentPicker(),
    fileSystem: createDeviceFileSystem(),
    healthStore:
      Platform.OS === 'ios' ? createHealthKitStore() : createHealthConnectStore(baseAdapters),
    location: createDeviceLocation(),
    mediaLibrary: createDeviceMediaLibrary(),
    sharing: createDeviceSharing(),
    sqlite: expoSqliteDriver,
    zip: createDeviceZipArchiver(),
    region: getDeviceRegion(),
    logError,
  };
}

export function createNativeViews(): NativeViews {
  // Mounting Google Maps without an API key crashes the app.
  const canMountMap =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return {
    DateTimePicker: DeviceDateTimePicker,
    TileMap: canMountMap ? DeviceTileMap : null,
    VideoPlayer: DeviceVideoPlayer,
  };
}
