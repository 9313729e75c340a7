// The native module of expo-location.
export default {
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const NATIVE_LOCATION = {
  coords: {
    latitude: 52.5,
    longitude: 13.4,
    altitude: 34,
    accuracy: 12,
    altitudeAccuracy: 3,
    heading: -1,
    speed: -1,
  },
  timestamp: 1782885600000,
};
