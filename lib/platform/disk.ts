import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValue } from "@/lib/saved/keyValue";

export const disk: KeyValue = {
  get: (key) => AsyncStorage.getItem(key),
  async getMany(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  // AsyncStorage throws on an empty list.
  setMany: async (entries) => (entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined),
  removeMany: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
  keys: () => AsyncStorage.getAllKeys(),
};
