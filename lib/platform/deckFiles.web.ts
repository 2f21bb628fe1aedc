import * as idb from "idb-keyval";
import type { DeckFiles } from "@/lib/deck/files";

type Key = [folder: string, name: string];

const store = idb.createStore("duck-hunt-log-deck", "files");
const uris = new Map<string, string>();
let askedToPersist = false;

const keysIn = async (folder: string): Promise<Key[]> =>
  (await idb.keys<Key>(store)).filter(([parent]) => parent === folder);

async function blobAt(key: Key): Promise<Blob> {
  const blob = await idb.get<Blob>(key, store);
  if (!blob) throw new Error(`${key.join("/")} is not stored.`);
  return blob;
}

function forgetUri(key: Key): void {
  const uri = uris.get(key.join("/"));
  if (uri) URL.revokeObjectURL(uri);
  uris.delete(key.join("/"));
}

export const deckFiles: DeckFiles = {
  folders: async () => [...new Set((await idb.keys<Key>(store)).map(([folder]) => folder))],
  async sizes(folder) {
    const keys = await keysIn(folder);
    const blobs = await idb.getMany<Blob | undefined>(keys, store);
    return new Map(keys.map(([, name], index) => [name, blobs[index]?.size ?? 0]));
  },
  read: async (folder, name) => new Uint8Array(await (await blobAt([folder, name])).arrayBuffer()),
  async write(folder, name, bytes) {
    // Without this a browser that is short of room may drop the deck.
    if (!askedToPersist) void navigator.storage?.persist?.().catch(() => false);
    askedToPersist = true;
    await idb.set([folder, name], new Blob([bytes as Uint8Array<ArrayBuffer>]), store);
    forgetUri([folder, name]);
  },
  async remove(folder) {
    const keys = await keysIn(folder);
    await idb.delMany(keys, store);
    keys.forEach(forgetUri);
  },
  async uri(folder, name) {
    const path = `${folder}/${name}`;
    const uri = uris.get(path) ?? URL.createObjectURL(await blobAt([folder, name]));
    uris.set(path, uri);
    return uri;
  },
};
