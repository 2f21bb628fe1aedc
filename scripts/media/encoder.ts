import { readFileSync } from "node:fs";
import type { Credit } from "@/lib/media/types";
import type { Cache } from "./cache";
import { sha256, type Original } from "./original";
import { encodePainting, encodePhoto } from "./pictures";
import type { Candidate, Selection } from "./selection";
import { encodeCall } from "./sounds";

/** `name` comes from the bytes, so it gives no flash card's answer away. */
export type Encoded = { name: string; bytes: Buffer; credit: Credit };

export type Encoder = {
  photo(photo: Candidate, maxWidth: number): Promise<Encoded>;
  painting(painting: Original): Promise<Encoded>;
  call(call: NonNullable<Selection["call"]>): Promise<Encoded>;
};

const RECIPES = ["scripts/media/pictures.ts", "scripts/media/sounds.ts"];

const named = (bytes: Buffer, extension: string, credit: Credit): Encoded => ({
  name: `${sha256(bytes).slice(0, 16)}.${extension}`,
  bytes,
  credit,
});

export const shotCredit = ({ credit, crop }: Candidate): Credit => (crop ? { ...credit, changed: "cropped" } : credit);

/** Encodes each original once for a given recipe, and reads it from the cache after that. */
export function createEncoder(cache: Cache): Encoder {
  const recipes = sha256(Buffer.concat(RECIPES.map((file) => readFileSync(file))));
  async function once<Options extends unknown[]>(
    encode: (bytes: Buffer, ...options: Options) => Promise<Buffer>,
    bytes: Buffer,
    ...options: Options
  ): Promise<Buffer> {
    const key = [recipes, sha256(bytes), options];
    const cached = await cache.read(key);
    if (cached) return cached;
    const encoded = await encode(bytes, ...options);
    await cache.write(key, encoded);
    return encoded;
  }
  return {
    photo: async (photo, maxWidth) =>
      named(await once(encodePhoto, photo.bytes, maxWidth, photo.crop), "webp", shotCredit(photo)),
    painting: async ({ bytes, credit }) => named(await once(encodePainting, bytes), "webp", credit),
    call: async ({ bytes, window, credit }) =>
      window
        ? named(await once(encodeCall, bytes, window), "mp3", { ...credit, changed: "trimmed" })
        : named(bytes, "mp3", credit),
  };
}
