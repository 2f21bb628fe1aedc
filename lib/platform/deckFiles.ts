import { Directory, File, Paths } from "expo-file-system";
import type { DeckFiles } from "@/lib/deck/files";

// Documents, because the system empties the cache folder when it likes.
const directory = (...folder: string[]): Directory => new Directory(Paths.document, "deck", ...folder);
const entriesOf = (parent: Directory): (Directory | File)[] => (parent.exists ? parent.list() : []);

export const deckFiles: DeckFiles = {
  folders: async () => entriesOf(directory()).map((entry) => entry.name),
  sizes: async (folder) => new Map(entriesOf(directory(folder)).map((entry) => [entry.name, entry.size ?? 0])),
  read: (folder, name) => new File(directory(folder), name).bytes(),
  async write(folder, name, bytes) {
    const file = new File(directory(folder), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async remove(folder) {
    const target = directory(folder);
    if (target.exists) target.delete();
  },
  uri: async (folder, name) => new File(directory(folder), name).uri,
};
