import JSZip from "jszip";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import type { Encoder } from "./encoder";
import { sha256 } from "./original";
import type { Selection } from "./selection";

const MAX_BYTES = 25_000_000;
const PHOTO_WIDTH = 1080;
/** The same photos must give the same zip, or every build would make phones download it again. */
const FIXED_DATE = new Date("2020-01-01T00:00:00Z");

/** Writes the extra flash card photos as deck.zip, and deck.json, which describes it. */
export async function writeDeck(outDir: string, selections: Selection[], encode: Encoder): Promise<void> {
  const zip = new JSZip();
  const photos = [];
  for (const { species, deck } of selections) {
    for (const photo of deck) {
      const { name, bytes, credit } = await encode.photo(photo, PHOTO_WIDTH);
      zip.file(name, bytes, { date: FIXED_DATE });
      photos.push({ file: name, species, view: photo.view, credit });
    }
  }
  const archive = await zip.generateAsync({ type: "nodebuffer", compression: "STORE" });
  if (archive.length > MAX_BYTES)
    throw new Error(`The deck is ${archive.length} bytes, over its limit of ${MAX_BYTES}.`);
  const version = sha256(JSON.stringify(photos)).slice(0, 12);
  await writeFile(path.join(outDir, "deck.zip"), archive);
  await writeFile(
    path.join(outDir, "deck.json"),
    JSON.stringify({ version, bytes: archive.length, sha256: sha256(archive), photos }),
  );
}
