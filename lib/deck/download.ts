import type { DeckFiles } from "./files";
import type { Manifest } from "./manifest";
import type { DeckSource } from "./source";

/** The most that a dropped connection can cost. Each piece is a file, named for its first byte. */
export const PIECE_BYTES = 512 * 1024;

type Zip = Pick<Manifest, "sha256" | "bytes">;
export type Job = { deck: Manifest; files: DeckFiles; signal: AbortSignal; onProgress(done: number): void };

export const piecesFolder = ({ sha256 }: Zip): string => `${sha256}-pieces`;

const pieceEnd = (zip: Zip, start: number): number => Math.min(start + PIECE_BYTES, zip.bytes);

/** How much of the zip is stored, counting from its start to the first missing or short piece. */
export async function storedBytes(zip: Zip, files: DeckFiles): Promise<number> {
  const sizes = await files.sizes(piecesFolder(zip));
  let stored = 0;
  while (stored < zip.bytes && sizes.get(String(stored)) === pieceEnd(zip, stored) - stored) {
    stored = pieceEnd(zip, stored);
  }
  return stored;
}

export async function fetchMissingPieces({ deck, files, signal, onProgress }: Job, source: DeckSource): Promise<void> {
  let stored = await storedBytes(deck, files);
  onProgress(stored / deck.bytes);
  while (stored < deck.bytes) {
    const { start, bytes } = await source.range(deck, stored, pieceEnd(deck, stored), signal);
    while (stored < start + bytes.length) {
      const end = pieceEnd(deck, stored);
      const piece = bytes.length > end - stored ? bytes.slice(stored - start, end - start) : bytes;
      await files.write(piecesFolder(deck), String(stored), piece);
      stored = end;
    }
    onProgress(stored / deck.bytes);
  }
}

export async function joinPieces(zip: Zip, files: DeckFiles): Promise<Uint8Array<ArrayBuffer>> {
  const whole = new Uint8Array(zip.bytes);
  for (let start = 0; start < zip.bytes; start += PIECE_BYTES) {
    whole.set(await files.read(piecesFolder(zip), String(start)), start);
  }
  return whole;
}
