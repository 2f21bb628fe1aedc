import JSZip from "jszip";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";
import { writeBundle } from "./bundle";
import { openCache } from "./cache";
import { CATALOG } from "./catalog";
import { writeDeck } from "./deck";
import { createEncoder } from "./encoder";
import { mirrorSource } from "./mirror";
import { sha256 } from "./original";
import { encodePhoto } from "./pictures";
import { missingFrom, selectMedia } from "./selection";
import { decodeSound, encodeCall, encodeMp3 } from "./sounds";
import { standIns } from "./standIns";
import { scratchFolder } from "./testing/origin";

const everything = async ({ id }) => ({ bytes: Buffer.from(id), credit: { author: id, licence: "CC0", source: id } });

async function build(selections) {
  const [media, deck] = [scratchFolder(), scratchFolder()];
  const encoder = createEncoder(openCache(scratchFolder()));
  await writeBundle(media, selections, encoder);
  await writeDeck(deck, selections, encoder);
  const source = readFileSync(`${media}/index.js`, "utf8").replace("export default", "return");
  return {
    files: readdirSync(media),
    index: new Function("require", source)((file) => readFileSync(`${media}/${file}`)),
    manifest: JSON.parse(readFileSync(`${deck}/deck.json`, "utf8")),
    zip: readFileSync(`${deck}/deck.zip`),
  };
}

async function mallardAndShoveler() {
  const { catalog, source } = standIns(CATALOG);
  const only = (entries) => entries.filter(({ id }) => /^(mallard|northern-shoveler)-/.test(id));
  return selectMedia(
    { photos: only(catalog.photos), paintings: only(catalog.paintings), calls: only(catalog.calls) },
    source,
  );
}

describe("the catalog", () => {
  it("has all that a release needs", async () => {
    expect(missingFrom(await selectMedia(CATALOG, everything))).toEqual([]);
  });

  it("edits nothing whose license forbids it or is unknown", () => {
    const edited = [
      ...CATALOG.calls.filter((call) => call.window),
      ...CATALOG.photos.filter((photo) => photo.shots.some((shot) => shot.crop)),
    ];
    expect(edited.filter(({ licence }) => !licence || licence.includes("ND"))).toEqual([]);
  });

  it("gives the guide the best photo of a view, and the deck the sure ones that are left", async () => {
    for (const { guide, deck } of await selectMedia(CATALOG, everything)) {
      expect(guide).toHaveLength(2);
      for (const spare of deck) {
        expect(spare.doubtful).toBeUndefined();
        const shown = guide.find(({ label }) => label === spare.view);
        if (!spare.flying) expect(shown.quality).toBeGreaterThanOrEqual(spare.quality);
      }
    }
  });
});

describe("a build", () => {
  it("from an empty mirror holds nothing, and lists 80 photos and 11 calls as missing", async () => {
    const selections = await selectMedia(CATALOG, mirrorSource(scratchFolder()));
    expect(missingFrom(selections)).toHaveLength(91);
    expect(await build(selections)).toMatchObject({ files: ["index.js"], manifest: { photos: [] } });
  });

  it("leaves out a mirror's file that has changed", async () => {
    const warn = vi.spyOn(console, "warn").mockImplementation(() => {});
    const [folder, [photo]] = [scratchFolder(), CATALOG.photos];
    mkdirSync(`${folder}/files`);
    writeFileSync(`${folder}/files/${photo.origin.file}`, "something else");
    expect(await mirrorSource(folder)(photo)).toBeUndefined();
    expect(warn).toHaveBeenCalledOnce();
  });

  it("names files opaquely, says what it changed, and ships a no-derivatives call untouched", async () => {
    const selections = await mallardAndShoveler();
    const { files, index } = await build(selections);
    expect(files.filter((file) => !/^[0-9a-f]{16}\.(webp|mp3)$/.test(file))).toEqual(["index.js"]);
    expect(index.photos.mallard.map(({ view, credit }) => `${view} ${credit.changed}`)).toEqual([
      "drake cropped",
      "hen cropped",
    ]);
    expect(index.calls.mallard.credit.changed).toBe("trimmed");
    const whole = index.calls["northern-shoveler"];
    expect(whole.credit.changed).toBeUndefined();
    expect(sha256(whole.asset)).toBe(
      sha256(selections.find(({ species }) => species === "northern-shoveler").call.bytes),
    );
  });

  it("makes the same deck every time, as its manifest describes", async () => {
    const { manifest, zip } = await build(await mallardAndShoveler());
    expect(manifest).toMatchObject({ bytes: zip.length, sha256: sha256(zip) });
    const entries = Object.values((await JSZip.loadAsync(zip)).files);
    expect(entries.map(({ name }) => name)).toEqual(manifest.photos.map(({ file }) => file));
    expect(new Set(entries.map(({ date }) => date.getUTCFullYear()))).toEqual(new Set([2020]));
    expect((await build(await mallardAndShoveler())).manifest).toEqual(manifest);
  });
});

describe("encoding", () => {
  it.each([
    [900, 600],
    [400, 900],
    [2000, 500],
  ])("frames a %i by %i photo at 3:2", async (width, height) => {
    const photo = await sharp({ create: { width, height, channels: 3, background: "teal" } })
      .jpeg()
      .toBuffer();
    expect(await sharp(await encodePhoto(photo, 360)).metadata()).toMatchObject({ width: 360, height: 240 });
  });

  it("trims a quiet call to its window and raises it", async () => {
    const samples = Float32Array.from({ length: 4 * 44_100 }, (_, at) => Math.sin(at / 10) / 10);
    const call = await decodeSound(await encodeCall(encodeMp3({ samples, sampleRate: 44_100 }), [1, 3]));
    expect(call.samples.length / call.sampleRate).toBeCloseTo(2, 0);
    expect(call.samples.reduce((peak, sample) => Math.max(peak, sample))).toBeCloseTo(0.87, 1);
  });
});
