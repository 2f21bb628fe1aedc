import { Asset } from "expo-asset";

const pathOf = (address: string): string => new URL(address, location.href).pathname;

/** The cache that the service worker answers from, once it has taken charge of this page. */
async function precache(): Promise<Cache | undefined> {
  if (!navigator.serviceWorker?.controller) return undefined;
  const name = (await caches.keys()).find((key) => key.startsWith("workbox-precache"));
  return name === undefined ? undefined : caches.open(name);
}

async function missingFrom(cache: Cache, assets: number[]): Promise<string[]> {
  const stored = new Set((await cache.keys()).map(({ url }) => pathOf(url)));
  const scripts = Array.from(document.scripts, ({ src }) => src).filter((src) => src.startsWith(location.origin));
  const needed = ["/index.html", ...scripts, ...assets.map((asset) => Asset.fromModule(asset).uri)];
  return needed.filter((address) => !stored.has(pathOf(address)));
}

export async function isStoredOffline(assets: number[]): Promise<boolean> {
  const cache = await precache();
  return cache !== undefined && (await missingFrom(cache, assets)).length === 0;
}

/** Fetches again what the browser dropped. The service worker does not refill its cache until the next release. */
export async function storeOffline(assets: number[]): Promise<void> {
  const cache = await precache();
  if (!cache) return;
  // The page's cache key holds a revision that only the service worker knows.
  await cache.addAll((await missingFrom(cache, assets)).filter((address) => address !== "/index.html"));
}
