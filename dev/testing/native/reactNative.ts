// The parts of react-native that adapters and their libraries use, for tests that run in Node.
export const Platform = {
  OS: 'android',
  select: (options) => options[Platform.OS] ?? options.default,
};

export const AppState = { currentState: 'active' };

export const Linking = { openURL: jest.fn(), openSettings: jest.fn() };

export const NativeModules = {
  get HealthConnect() {
    return jest.requireActual('./healthConnect').nativeModule;
  },
};
