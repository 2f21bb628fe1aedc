import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

/** The part of expo-file-system that the deck uses, over a real folder. Tests move `document` and set `room`. */
export const Paths = { document: "" };
export const volume = { room: Infinity };

class Entry {
  path: string;
  constructor(...parts: (string | Entry)[]) {
    this.path = path.join(...parts.map((part) => (typeof part === "string" ? part : part.path)));
  }
  get name() {
    return path.basename(this.path);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  list() {
    return fs.readdirSync(this.path).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  create() {
    fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, "");
  }
  bytes() {
    return fs.promises.readFile(this.path);
  }
  /** A full disk leaves a short file behind. */
  write(bytes: Uint8Array) {
    fs.writeFileSync(this.path, bytes.subarray(0, Math.min(bytes.length, Math.max(0, volume.room))));
    volume.room -= bytes.length;
    if (volume.room < 0) throw new Error("No space left on device");
  }
}
