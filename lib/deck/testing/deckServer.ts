import { serve } from "@hono/node-server";
import { Hono, type MiddlewareHandler } from "hono";
import JSZip from "jszip";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { deckRoutes } from "../../../server/src/deck/routes";

export const PHOTO_COUNT = 25;

export const photoBytes = (edition: string, index: number, size = 100_000) =>
  createHash("shake128", { outputLength: size }).update(`${edition}-${index}`).digest();

/** Writes a deck of five pieces, as the media build would. */
export async function publishDeck(dir: string, edition: string, change = (manifest) => manifest) {
  const zip = new JSZip();
  const photos = Array.from({ length: PHOTO_COUNT }, (_, index) => {
    const file = `${edition}-${index}.webp`;
    zip.file(file, photoBytes(edition, index));
    return { file, species: "mallard", view: "hen", credit: { author: edition, licence: "CC0", source: "test" } };
  });
  const bytes = await zip.generateAsync({ type: "nodebuffer" });
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  const manifest = change({ version: edition, bytes: bytes.length, sha256, photos });
  await mkdir(dir, { recursive: true });
  await writeFile(path.join(dir, "deck.zip"), bytes);
  await writeFile(path.join(dir, "deck.json"), JSON.stringify(manifest));
  return { bytes, sha256 };
}

/** The real routes on a loopback port. `meddle` sees each request for the zip first, and may answer it. */
export async function startDeckServer(dir: string) {
  const state = { starts: [] as number[], meddle: undefined as undefined | ((c, start: number) => unknown) };
  const watch: MiddlewareHandler = async (c, next) => {
    if (!c.req.path.endsWith(".zip")) return next();
    const start = Number(/\d+/.exec(c.req.header("range") ?? "0")[0]);
    state.starts.push(start);
    return (await state.meddle?.(c, start)) ?? next();
  };
  const app = new Hono().use(watch).route("/api/deck", deckRoutes(dir));
  const server = serve({ fetch: app.fetch, port: 0, hostname: "127.0.0.1" });
  await once(server, "listening");
  return Object.assign(state, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  });
}
