import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { readFile } from "node:fs/promises";
import path from "node:path";

/**
 * The flash-card deck: its manifest, and its zip with Range support. The zip's address holds its hash, so a download
 * that resumes after the deck changed gets 404 instead of the second half of another file.
 */
export function deckRoutes(deckDir: string): Hono {
  const zip = serveStatic({ path: path.resolve(deckDir, "deck.zip") });

  async function readManifest(): Promise<{ sha256: string } | undefined> {
    try {
      return JSON.parse(await readFile(path.join(deckDir, "deck.json"), "utf8"));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === "ENOENT") return undefined;
      throw error;
    }
  }

  return new Hono()
    .use(async (c, next) => {
      // The app keeps its own copy, and a cached bad reply would spoil every retry.
      c.header("Cache-Control", "no-store");
      await next();
    })
    .get("/", async (c, next) => {
      const manifest = await readManifest();
      return manifest ? c.json(manifest) : next();
    })
    .get("/:name", async (c, next) => {
      const manifest = await readManifest();
      return manifest && c.req.param("name") === `${manifest.sha256}.zip` ? zip(c, next) : next();
    })
    .get("*", (c) => c.json({ error: "This server has no such deck." }, 404));
}
