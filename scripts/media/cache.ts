import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { homedir } from "node:os";
import path from "node:path";
import { sha256 } from "./original";

export const CACHE_DIR = path.join(process.env.XDG_CACHE_HOME ?? path.join(homedir(), ".cache"), "duck-hunt-log");

export type Cache = {
  read(key: unknown): Promise<Buffer | undefined>;
  write(key: unknown, bytes: Buffer): Promise<void>;
};

/** Bytes on disk under any JSON key. Builds may share a folder, since a file appears whole or not at all. */
export function openCache(folder: string): Cache {
  const fileOf = (key: unknown): string => path.join(folder, sha256(JSON.stringify(key)));
  return {
    read: async (key) => (existsSync(fileOf(key)) ? readFile(fileOf(key)) : undefined),
    async write(key, bytes) {
      await mkdir(folder, { recursive: true });
      const draft = path.join(folder, `${randomUUID()}.part`);
      await writeFile(draft, bytes);
      await rename(draft, fileOf(key));
    },
  };
}
