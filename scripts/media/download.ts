import sharp from "sharp";
import type { Cache } from "./cache";
import type { Catalog, Entry } from "./catalog";
import { lookUpCommons, type CommonsFile } from "./commons";
import { credited, sha256, type MediaSource } from "./original";
import { createPoliteClient, type Get } from "./politeClient";
import { readTaggedCredit } from "./xenoCanto";

const ORIGINS = { commonsApi: "https://commons.wikimedia.org/w/api.php", xenoCanto: "https://xeno-canto.org" };

type Options = { cache: Cache; get?: Get; origins?: typeof ORIGINS };

const isPicture = (bytes: Buffer): Promise<boolean> =>
  sharp(bytes)
    .stats()
    .then(
      () => true,
      () => false,
    );

/** Downloads originals. Only a file that passed its check is cached, so anything else is asked for again next time. */
export function downloadSource(
  catalog: Catalog,
  { cache, get = createPoliteClient(), origins = ORIGINS }: Options,
): MediaSource {
  let lookedUp: Promise<Map<string, CommonsFile>> | undefined;

  async function obtain(url: string, isValid: (bytes: Buffer) => unknown, key = url): Promise<Buffer | undefined> {
    const cached = await cache.read(key);
    if (cached) return cached;
    const bytes = await get(url);
    if (!bytes?.length || !(await isValid(bytes))) return undefined;
    await cache.write(key, bytes);
    return bytes;
  }

  async function lookUpUncached(): Promise<Map<string, CommonsFile>> {
    const titles: string[] = [];
    for (const { origin } of catalog.photos) {
      if ("commons" in origin && !(await cache.read(origin.commons))) titles.push(origin.commons);
    }
    return lookUpCommons(origins.commonsApi, titles, get);
  }

  async function fromCommons(entry: Entry, title: string): ReturnType<MediaSource> {
    const cached = await cache.read(title);
    const file: CommonsFile | undefined = cached
      ? JSON.parse(cached.toString())
      : (await (lookedUp ??= lookUpUncached())).get(title);
    const bytes = file && (await obtain(file.url, isPicture));
    if (!bytes) return undefined;
    if (!cached) await cache.write(title, Buffer.from(JSON.stringify(file)));
    return credited(entry, bytes, file.credit);
  }

  return async (entry) => {
    const { origin } = entry;
    if ("commons" in origin) return fromCommons(entry, origin.commons);
    if ("file" in origin) {
      const bytes = await obtain(origin.url, (body) => sha256(body) === origin.sha256, origin.sha256);
      return bytes && credited(entry, bytes);
    }
    const bytes = await obtain(`${origins.xenoCanto}/${origin.xenoCanto}/download`, readTaggedCredit);
    return bytes && credited(entry, bytes, entry.author && entry.licence ? {} : await readTaggedCredit(bytes));
  };
}
