/** Text under keys. A write that resolves is on disk, whole; one that rejects changed nothing. */
export type KeyValue = {
  get(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
};
