import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: {},
  default: { expoConfig: { scheme: 'ergladder', extra: { serverUrl: process.env.DEMO_URL } } },
}));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID, webcrypto } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID,
    getRandomValues: (array: Uint8Array) => webcrypto.getRandomValues(array),
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('base64'),
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

// Nothing is laid out under Jest, so the list is told that it has room for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(56),
  };
});

// Only the library's native half is replaced, so its own JavaScript runs in the tests.
jest.mock('react-native-ble-plx/src/BleModule', () => require('./bleModule'));
