/** Files in named folders. Where they really are is worked out at each call, since an app update can move them. */
export type DeckFiles = {
  folders(): Promise<string[]>;
  /** Each file's name and size. A file can be short if the app was killed while writing it. */
  sizes(folder: string): Promise<Map<string, number>>;
  read(folder: string, name: string): Promise<Uint8Array>;
  write(folder: string, name: string, bytes: Uint8Array): Promise<void>;
  remove(folder: string): Promise<void>;
  /** An address that an image can load, good until the app closes. */
  uri(folder: string, name: string): Promise<string>;
};
