import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StorageGateway {
  /** Returns the entries whose key starts with `prefix`. */
  readEntries(prefix: string): Promise<Map<string, string>>;
  writeEntry(key: string, value: string): Promise<void>;
  deleteEntries(keys: string[]): Promise<void>;
}

export const nativeStorage: StorageGateway = {
  async readEntries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries = await AsyncStorage.multiGet(keys);
    return new Map(entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
  },
  writeEntry: (key, value) => AsyncStorage.setItem(key, value),
  deleteEntries: (keys) => AsyncStorage.multiRemove(keys),
};
