import JSZip from "jszip";
import { createHash, randomBytes } from "node:crypto";
import { mkdir, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { startServer } from "./server";

const PHOTO_BYTES = 124_000;

/** The real server and web app, over a deck of noise: the test build's own is small, or empty without a mirror. */
export async function startServerWithDeck(photoCount: number) {
  const dir = await mkdtemp(path.join(tmpdir(), "duck-deck-"));
  await symlink(path.resolve("build/test/web"), path.join(dir, "web"));
  const zip = new JSZip();
  const photos = Array.from({ length: photoCount }, (_, index) => {
    zip.file(`${index}.webp`, randomBytes(PHOTO_BYTES));
    return { file: `${index}.webp`, species: "mallard", view: "hen", credit: { author: "", licence: "", source: "" } };
  });
  const archive = await zip.generateAsync({ type: "nodebuffer" });
  const manifest = { bytes: archive.length, sha256: createHash("sha256").update(archive).digest("hex"), photos };
  await mkdir(path.join(dir, "deck"));
  await writeFile(path.join(dir, "deck/deck.zip"), archive);
  await writeFile(path.join(dir, "deck/deck.json"), JSON.stringify(manifest));
  const server = await startServer({ BUILD_DIR: dir });
  return {
    url: server.url,
    deckBytes: archive.length,
    async stop() {
      await server.stop();
      await rm(dir, { recursive: true });
    },
  };
}
