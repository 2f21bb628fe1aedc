import { existsSync } from "node:fs";
import path from "node:path";
import { buildDir, type Target } from "../build/target";
import { whenChanged } from "../build/whenChanged";
import { writeBundle } from "./bundle";
import { CACHE_DIR, openCache } from "./cache";
import { CATALOG } from "./catalog";
import { writeDeck } from "./deck";
import { downloadSource } from "./download";
import { createEncoder } from "./encoder";
import { mirrorSource } from "./mirror";
import { sha256 } from "./original";
import { missingFrom, selectMedia, type Selection } from "./selection";
import { standIns } from "./standIns";

const DEFAULT_MIRROR = "../shared/media";
const BAR_WIDTH = 30;

function showProgress(share: number): void {
  if (!process.stdout.isTTY) return;
  const bar = "#".repeat(Math.round(share * BAR_WIDTH)).padEnd(BAR_WIDTH, "-");
  process.stdout.write(`Photos and calls [${bar}] ${Math.round(share * 100)}%${share < 1 ? "\r" : "\n"}`);
}

async function obtain(target: Target): Promise<Selection[]> {
  const mirror = process.env.MEDIA_MIRROR || DEFAULT_MIRROR;
  if (existsSync(mirror)) return selectMedia(CATALOG, mirrorSource(mirror));
  if (target === "app") {
    const source = downloadSource(CATALOG, { cache: openCache(path.join(CACHE_DIR, "downloads")) });
    return selectMedia(CATALOG, source, showProgress);
  }
  const { catalog, source } = standIns(CATALOG);
  return selectMedia(catalog, source);
}

/** The selection with each file's checksum in place of its bytes. */
function fingerprintOf(selections: Selection[]): unknown {
  return selections.map(({ species, guide, deck, paintings, call }) => [
    species,
    ...[guide, deck, paintings, call ? [call] : []].map((items) =>
      items.map((item) => ({ ...item, bytes: sha256(item.bytes) })),
    ),
  ]);
}

/** Builds the app's photos, paintings and calls, and the deck. Resolves to what a release would still need. */
export async function buildMedia(target: Target): Promise<string[]> {
  const selections = await obtain(target);
  const encoder = createEncoder(openCache(path.join(CACHE_DIR, "encoded")));
  const settings = fingerprintOf(selections);
  for (const [folder, write] of Object.entries({ media: writeBundle, deck: writeDeck })) {
    const outDir = `${buildDir(target)}/${folder}`;
    await whenChanged({ outDir, inputs: ["scripts/media"], settings, build: () => write(outDir, selections, encoder) });
  }
  return missingFrom(selections);
}
