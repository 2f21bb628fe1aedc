import { parseBuffer } from "music-metadata";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import type { MediaIndex } from "@/lib/media/types";
import { shotCredit, type Encoded, type Encoder } from "./encoder";
import type { Selection } from "./selection";

const MAX_BYTES = 16_000_000;
const PHOTO_WIDTH = 1200;
const THUMB_WIDTH = 360;

async function sizeOf({ bytes }: Encoded): Promise<{ width: number; height: number }> {
  const { width, height } = await sharp(bytes).metadata();
  return { width, height };
}

async function secondsOf({ bytes }: Encoded): Promise<number> {
  const { format } = await parseBuffer(bytes, "audio/mpeg", { duration: true });
  return Math.round((format.duration ?? 0) * 10) / 10;
}

/** Writes the files that ship inside the app, and the index.js through which Metro finds them. */
export async function writeBundle(outDir: string, selections: Selection[], encode: Encoder): Promise<void> {
  const files = new Map<string, Buffer>();
  const ship = ({ name, bytes }: Encoded): string => {
    files.set(name, bytes);
    return name;
  };
  const index: MediaIndex<string> = { photos: {}, paintings: {}, calls: {}, deckCredits: {} };

  for (const { species, guide, paintings, call, deck } of selections) {
    for (const photo of guide) {
      const [full, thumb] = await Promise.all([encode.photo(photo, PHOTO_WIDTH), encode.photo(photo, THUMB_WIDTH)]);
      const facts = { ...(await sizeOf(full)), view: photo.label, doubtful: photo.doubtful, credit: full.credit };
      (index.photos[species] ??= []).push({ asset: ship(full), thumb: ship(thumb), ...facts });
    }
    for (const { subject, caption, ...original } of paintings) {
      const painting = await encode.painting(original);
      const facts = { ...(await sizeOf(painting)), subject, caption, credit: painting.credit };
      (index.paintings[species] ??= []).push({ asset: ship(painting), ...facts });
    }
    if (call) {
      const sound = await encode.call(call);
      index.calls[species] = {
        asset: ship(sound),
        seconds: await secondsOf(sound),
        what: call.what,
        credit: sound.credit,
      };
    }
    index.deckCredits[species] = deck.map(shotCredit);
  }

  const total = [...files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  if (total > MAX_BYTES) throw new Error(`The app's media is ${total} bytes, over its limit of ${MAX_BYTES}.`);
  for (const [name, bytes] of files) await writeFile(path.join(outDir, name), bytes);
  const source = JSON.stringify(index, null, 1).replace(/"([0-9a-f]{16}\.(?:webp|mp3))"/g, 'require("./$1")');
  await writeFile(path.join(outDir, "index.js"), `export default ${source};\n`);
}
