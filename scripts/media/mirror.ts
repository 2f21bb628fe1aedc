import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { credited, sha256, type MediaSource } from "./original";

/** Reads originals from `<folder>/files`, and makes no request. */
export function mirrorSource(folder: string): MediaSource {
  return async (entry) => {
    if (!("file" in entry.origin)) return undefined;
    const file = path.join(folder, "files", entry.origin.file);
    if (!existsSync(file)) return undefined;
    const bytes = await readFile(file);
    if (sha256(bytes) === entry.origin.sha256) return credited(entry, bytes);
    console.warn(`Left out ${file}: its checksum is not the catalog's.`);
    return undefined;
  };
}
