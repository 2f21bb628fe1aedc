import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { deckFiles } from "@/lib/platform/deckFiles";
import { sha256 } from "@/lib/platform/sha256.web";
import { memoryDisk } from "@/lib/saved/testing/memoryDisk";
import { createDeck } from "./createDeck";
import { PIECE_BYTES } from "./download";
import { createDeckSource } from "./source";
import { PHOTO_COUNT, photoBytes, publishDeck, startDeckServer } from "./testing/deckServer";
import { Paths, volume } from "./testing/fileSystem";

vi.mock("expo-file-system", () => import("./testing/fileSystem"));

const CUT = 2 * PIECE_BYTES;
const THE_REST = [2, 3, 4].map((piece) => piece * PIECE_BYTES);
let root, served, server, disk, first, apps;

beforeEach(async () => {
  root = fs.mkdtempSync(path.join(tmpdir(), "duck-deck-"));
  served = path.join(root, "served");
  Paths.document = path.join(root, "documents");
  volume.room = Infinity;
  first = await publishDeck(served, "first");
  server = await startDeckServer(served);
  disk = memoryDisk();
  apps = [];
});

afterEach(async () => {
  await Promise.all(apps.map((app) => app.pause()));
  server.stop();
  fs.rmSync(root, { recursive: true });
});

/** Opens the app over whatever the device holds. */
async function launch(source = createDeckSource(server.url)) {
  const deck = createDeck({ disk, files: deckFiles, source, sha256, firstRetryMs: 5 });
  const state = deck.useStore.getState;
  const until = (reached) => vi.waitUntil(() => reached(state()), { timeout: 30_000, interval: 5 });
  apps.push(deck);
  await deck.opened;
  return { ...deck, state, until };
}

async function launchWithDeck() {
  const app = await launch();
  await app.download();
  server.starts.length = 0;
  return app;
}

/** Leaves an app hanging at 40%, having had no chance to tidy up. */
async function killAtCut() {
  const real = createDeckSource(server.url);
  const app = await launch({
    ...real,
    range: (...args) => (args[1] < CUT ? real.range(...args) : new Promise(() => {})),
  });
  apps.pop();
  void app.download();
  await app.until(({ download }) => download?.done > 0.4);
  server.starts.length = 0;
}

function expectPhotos({ ready }, edition) {
  expect(ready.photos).toHaveLength(PHOTO_COUNT);
  ready.photos.forEach(({ uri }, index) =>
    expect(fs.readFileSync(new URL(uri)).equals(photoBytes(edition, index))).toBe(true),
  );
}

const finished = ({ ready, download }) => ready && !download;
const hangUp = (c) => (c.env.incoming.socket.destroy(), c.body(null));

describe('failure case 5: no false "ready"', () => {
  test("cut at 40%, killed and restarted, only the rest is fetched", async () => {
    await killAtCut();
    const app = await launch();
    expect(app.state().ready).toBeUndefined();
    await app.until(finished);
    expect(server.starts).toEqual(THE_REST);
    expectPhotos(app.state(), "first");
    expect(await deckFiles.folders()).toEqual([first.sha256]);
  });

  test("a piece that was half written is fetched again", async () => {
    await killAtCut();
    await deckFiles.write(`${first.sha256}-pieces`, String(CUT), first.bytes.subarray(CUT, CUT + 9));
    await (await launch()).until(finished);
    expect(server.starts).toEqual(THE_REST);
  });

  test("a dropped connection waits, then goes on by itself", async () => {
    server.meddle = (c, start) => (start >= CUT ? hangUp(c) : undefined);
    const app = await launch();
    void app.download();
    await app.until(({ download }) => download?.phase === "waiting");
    server.meddle = undefined;
    await app.until(finished);
    expect(server.starts.filter((start) => start < CUT)).toEqual([0, PIECE_BYTES]);
  });

  test("a pause survives a restart", async () => {
    server.meddle = (_c, start) => (start >= CUT ? new Promise(() => {}) : undefined);
    const before = await launch();
    void before.download();
    await vi.waitUntil(() => server.starts.includes(CUT), 30_000);
    await before.pause();
    Object.assign(server, { meddle: undefined, starts: [] });
    const app = await launch();
    expect(app.state().download).toEqual({ phase: "paused", done: CUT / first.bytes.length });
    await app.download();
    expect(server.starts).toEqual(THE_REST);
  });

  test.each([
    ["an empty reply", (c) => c.body("", 206), "bad-reply"],
    ["a short reply", (c) => c.body(new Uint8Array(100), 206), "bad-reply"],
    ["a Wi-Fi sign-in page", (c) => c.html("<h1>Sign in</h1>"), "bad-reply"],
    ["a server error", (c) => c.text("", 500), "bad-reply"],
    ["wrong bytes of the right length", (c) => c.body(new Uint8Array(PIECE_BYTES), 206), "damaged"],
  ])("%s fails, keeps the old deck, and can be tried again", async (_name, reply, problem) => {
    const app = await launchWithDeck();
    await publishDeck(served, "second");
    server.meddle = (c, start) => (start === CUT ? reply(c) : undefined);
    await app.download();
    expect(app.state().download).toEqual({ phase: "failed", problem });
    expectPhotos(app.state(), "first");
    server.meddle = undefined;
    await app.download();
    expectPhotos(app.state(), "second");
  });

  test.each([
    ["no photos", (deck) => ({ ...deck, photos: [] }), "no-deck"],
    ["no hash", (deck) => ({ ...deck, sha256: undefined }), "bad-reply"],
    ["a photo that the zip lacks", (deck) => ({ ...deck, photos: [{ ...deck.photos[0], file: "x.webp" }] }), "damaged"],
    ["a folder in a name", (deck) => ({ ...deck, photos: [{ ...deck.photos[0], file: "a/x.webp" }] }), "bad-reply"],
  ])("a manifest with %s is refused", async (_name, change, problem) => {
    await publishDeck(served, "odd", change);
    const { state } = await launchWithDeck();
    expect(state().ready).toBeUndefined();
    expect(state().download).toEqual({ phase: "failed", problem });
  });

  test("a deck that changes part-way is fetched whole", async () => {
    server.meddle = async (_c, start) => {
      if (start !== CUT) return;
      server.meddle = undefined;
      await publishDeck(served, "second");
    };
    expectPhotos((await launchWithDeck()).state(), "second");
    expect(await deckFiles.folders()).toHaveLength(1);
  });

  test("a server that ignores Range is asked once", async () => {
    await killAtCut();
    server.meddle = (c) => c.body(first.bytes);
    const app = await launch();
    await app.until(finished);
    expect(server.starts).toEqual([CUT]);
    expectPhotos(app.state(), "first");
  });

  test.each([
    ["downloading", 1_200_000],
    ["unpacking", 4_000_000],
  ])("a disk that fills while %s fails, and recovers once there is room", async (_name, room) => {
    volume.room = room;
    const app = await launchWithDeck();
    expect(app.state().ready).toBeUndefined();
    expect(app.state().download).toEqual({ phase: "failed", problem: "storage" });
    volume.room = Infinity;
    await app.download();
    expectPhotos(app.state(), "first");
  });

  test("a deck that lost a photo is not ready", async () => {
    const app = await launchWithDeck();
    fs.rmSync(new URL(app.state().ready.photos[3].uri));
    expect((await launch()).state().ready).toBeUndefined();
    await app.verify();
    expect(app.state().ready).toBeUndefined();
  });
});

test("failure case 7: the deck loads after the documents folder moves", async () => {
  await launchWithDeck();
  expect([...disk.rows.values()].join()).not.toContain(root);
  fs.renameSync(Paths.document, (Paths.document = path.join(root, "moved")));
  expectPhotos((await launch()).state(), "first");
  expect(server.starts).toEqual([]);
});

test("a newer deck is offered, replaces the old one, and can be removed", async () => {
  const app = await launchWithDeck();
  await app.checkForUpdate();
  expect(app.state().updateBytes).toBeUndefined();
  const second = await publishDeck(served, "second");
  await app.checkForUpdate();
  expect(app.state().updateBytes).toBe(second.bytes.length);
  await app.download();
  expect(await deckFiles.folders()).toEqual([second.sha256]);
  await app.remove();
  expect(await deckFiles.folders()).toEqual([]);
  expect((await launch()).state()).toEqual({ loaded: true });
});

test("an unreadable record never costs the stored deck", async () => {
  await launchWithDeck();
  const { get } = disk;
  disk.get = () => Promise.reject(new Error("busy"));
  await (await launch()).cancel();
  disk.get = get;
  expectPhotos((await launch()).state(), "first");
});
