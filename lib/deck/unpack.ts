import { joinPieces, type Job } from "./download";
import type { DeckFiles } from "./files";
import type { ListedPhoto } from "./manifest";
import { DeckError, failAs } from "./problem";

export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;

/** What is saved about a whole deck. Its photos are in the folder named by `sha256`. */
export type InstalledDeck = { sha256: string; bytes: number; photos: (ListedPhoto & { bytes: number })[] };

/** Checks the downloaded zip against its hash and writes out its photos, one at a time. */
export async function unpack({ deck, files, signal, onProgress }: Job, sha256: Sha256): Promise<InstalledDeck> {
  const { default: JSZip } = await import("jszip").catch(failAs("no-signal"));
  const whole = await joinPieces(deck, files);
  if ((await sha256(whole)) !== deck.sha256) throw new DeckError("damaged");
  const zip = await JSZip.loadAsync(whole).catch(failAs("damaged"));

  const photos: InstalledDeck["photos"] = [];
  for (const photo of deck.photos) {
    if (signal.aborted) throw new Error("Unpacking was stopped.");
    const bytes = await zip.file(photo.file)?.async("uint8array").catch(failAs("damaged"));
    if (!bytes?.length) throw new DeckError("damaged");
    await files.write(deck.sha256, photo.file, bytes);
    photos.push({ ...photo, bytes: bytes.length });
    onProgress(photos.length / deck.photos.length);
    // A phone's file writes are synchronous, so without a timer no touch is handled until the last photo.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return { sha256: deck.sha256, bytes: deck.bytes, photos };
}

export async function isWhole(deck: InstalledDeck, files: DeckFiles): Promise<boolean> {
  const sizes = await files.sizes(deck.sha256);
  return deck.photos.every(({ file, bytes }) => sizes.get(file) === bytes);
}
