/** A KeyValue over a Map. Tests replace its methods to make it slow or broken. */
export function memoryDisk(rows = new Map<string, string>()) {
  return {
    rows,
    get: async (key: string) => rows.get(key) ?? null,
    getMany: async (keys: string[]) => keys.map((key) => rows.get(key) ?? null),
    set: async (key: string, value: string) => void rows.set(key, value),
    setMany: async (entries: [string, string][]) => entries.forEach(([key, value]) => rows.set(key, value)),
    removeMany: async (keys: string[]) => keys.forEach((key) => rows.delete(key)),
    keys: async () => [...rows.keys()],
  };
}
