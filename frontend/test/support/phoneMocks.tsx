/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('./fakeSheets'),
}));
jest.mock('@react-native-community/datetimepicker', () => require('./fakeDatePicker'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// expo-router's test library puts Reanimated's own mock in its place, which lacks these two hooks.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  useFrameCallback: () => ({ setActive() {} }),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-av', () => require('./phoneSignals').expoAv);
jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(),
  ...require('./phoneSignals').expoHaptics,
}));
jest.mock('expo-keep-awake', () => require('./phoneSignals').expoKeepAwake);
jest.mock('expo-notifications', () => require('./phoneSignals').expoNotifications);
