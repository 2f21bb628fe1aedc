import { expect, test } from "vitest";
import { REGIONS } from "../../content/regions";
import { SPECIES_IDS } from "../../content/roster";
import { FRAME } from "../../lib/maps/atlas";
import { unpackBands } from "../../lib/maps/bands";
import { coverageInWords } from "../../lib/maps/words";
import { drawBaseMap, readEarth } from "./baseMap";
import { drawRanges } from "./ranges";

const earth = readEarth();
const base = drawBaseMap(earth);
const ranges = drawRanges(earth);

function bandAt(id: keyof typeof ranges, month: number, region: string): number {
  const [column, row] = base.centers[region].map((units) => Math.floor(units / FRAME.cell));
  return unpackBands(ranges[id].months[month][0])[row * FRAME.columns + column];
}

test.each(SPECIES_IDS)("%s has seasons, words for each, and twelve months", (id) => {
  const { seasons, months } = ranges[id];
  expect(Object.keys(seasons)).not.toEqual([]);
  for (const { path, coverage } of Object.values(seasons)) {
    expect(path).toMatch(/^M[-\d Mlz]+z$/);
    expect(coverage).toMatch(/[12]/);
  }
  expect(months.map(([bands]) => unpackBands(bands).length)).toEqual(Array(12).fill(FRAME.columns * FRAME.rows));
});

test("every state and province is on the map", () => {
  expect(Object.keys(base.centers).sort()).toEqual(Object.keys(REGIONS).sort());
});

test("months and words land in the right places", () => {
  expect(bandAt("blue-winged-teal", 5, "US-ND")).toBe(2);
  expect(bandAt("blue-winged-teal", 0, "US-ND")).toBe(0);
  expect(bandAt("blue-winged-teal", 0, "US-FL")).toBe(2);
  expect(coverageInWords(ranges["mottled-duck"].seasons["year-round"]!.coverage)).toContain("the Gulf states");
});

test("all the maps stay under 300 KB of the bundle", () => {
  expect(JSON.stringify([base, ranges]).length).toBeLessThan(300_000);
});
