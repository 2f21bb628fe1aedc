import * as idb from "idb-keyval";
import type { KeyValue } from "@/lib/saved/keyValue";

// IndexedDB, because AsyncStorage's web half is localStorage, which holds only 5 MB.
const store = idb.createStore("duck-hunt-log", "records");

export const disk: KeyValue = {
  get: async (key) => (await idb.get<string>(key, store)) ?? null,
  getMany: async (keys) => (await idb.getMany<string | undefined>(keys, store)).map((text) => text ?? null),
  set: (key, value) => idb.set(key, value, store),
  setMany: (entries) => idb.setMany(entries, store),
  removeMany: (keys) => idb.delMany(keys, store),
  keys: () => idb.keys<string>(store),
};
