// Both health libraries load unmocked, so an import that throws on the other platform fails here.
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceAdapters, createNativeViews } from './deviceAdapters';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-video', () => ({ VideoView: () => null }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject(name) {
      if (jest.requireActual('react-native').Platform.OS !== 'ios') {
        throw new Error(`Cannot create an instance of HybridObject "${name}"`);
      }
      return new Proxy({}, { get: () => jest.fn() });
    },
  },
}));

it('chooses the health store of the platform', () => {
  const expectedName = Platform.select({ ios: 'Apple Health', android: 'Health Connect' });

  expect(createDeviceAdapters().healthStore.displayName).toBe(expectedName);
});

it('provides the tile map with a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };

  expect(createNativeViews().TileMap).not.toBeNull();
});

it('provides the tile map on iOS only without a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: false };

  expect(createNativeViews().TileMap !== null).toBe(Platform.OS === 'ios');
});
