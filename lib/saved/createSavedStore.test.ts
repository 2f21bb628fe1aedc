import { expect, test, vi } from "vitest";
import { createSavedStore } from "./createSavedStore";
import { memoryDisk } from "./testing/memoryDisk";

const diskWith = (value, format = 1) => memoryDisk(new Map([["birds", JSON.stringify({ format, value })]]));
const open = (disk, migrations?) => createSavedStore({ disk, key: "birds", initial: [], migrations });
const onDisk = (disk) => JSON.parse(disk.rows.get("birds"));
const add = (bird) => (birds) => [...birds, bird];

test("failure case 6: a save made before a slow first read keeps the old records", async () => {
  const disk = diskWith(["teal", "wigeon"]);
  const store = open(disk);
  const saved = store.update(add("brant"));
  expect(store.useStore.getState()).toEqual({ phase: "loading", value: ["brant"] });
  expect(await saved).toBe(true);
  expect(onDisk(disk).value).toEqual(["teal", "wigeon", "brant"]);
});

test("failure case 6: a save after failed reads changes nothing, then joins the old records", async () => {
  const disk = diskWith(["teal"]);
  const get = vi.spyOn(disk, "get").mockRejectedValue(new Error("busy"));
  const store = open(disk);
  expect(await store.update(add("brant"))).toBe(false);
  expect(store.useStore.getState().phase).toBe("failed");
  expect(onDisk(disk).value).toEqual(["teal"]);

  get.mockRestore();
  expect(await store.update(add("scaup"))).toBe(true);
  expect(onDisk(disk).value).toEqual(["teal", "brant", "scaup"]);
});

test("a change that a full disk refused is written once there is room, and only once", async () => {
  const disk = diskWith([]);
  const set = vi.spyOn(disk, "set").mockRejectedValue(new Error("full"));
  const store = open(disk);
  expect(await store.update(add("brant"))).toBe(false);
  set.mockRestore();
  expect(await store.settle()).toBe(true);
  expect(onDisk(disk).value).toEqual(["brant"]);
});

test("two browser tabs keep each other's changes", async () => {
  const disk = diskWith([]);
  const [first, second] = [open(disk), open(disk)];
  await first.update(add("teal"));
  await second.update(add("brant"));
  expect(onDisk(disk).value).toEqual(["teal", "brant"]);
});

test("an older format is migrated, and a newer one is left untouched", async () => {
  const older = diskWith("teal");
  await open(older, [(bird) => [bird]]).update(add("brant"));
  expect(onDisk(older)).toEqual({ format: 2, value: ["teal", "brant"] });

  const newer = diskWith({ birds: 3 }, 2);
  expect(await open(newer).update(add("brant"))).toBe(false);
  expect(onDisk(newer)).toEqual({ format: 2, value: { birds: 3 } });
});
