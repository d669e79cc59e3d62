import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain; the page's origin guards its storage. */
export const secrets = {
  read: (key: string) => AsyncStorage.getItem(key),
  write: (key: string, value: string) => AsyncStorage.setItem(key, value),
  remove: (key: string) => AsyncStorage.removeItem(key),
};
