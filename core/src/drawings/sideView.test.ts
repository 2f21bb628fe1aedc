import { plumageOf } from "@/content/plumage";
import { WING_COLORS, wingOf } from "@/content/plumage/wings";
import { ROSTER, SPECIES_IDS } from "@/content/roster";
import { SPECIES } from "@/content/species";
import { describe, expect, test } from "vitest";
import { LABEL_RADIUS, pointersTo } from "./pointers";
import { PLATE } from "./pose";
import { sideViewOf } from "./sideView";

const BIRDS = SPECIES_IDS.flatMap((id) => ROSTER[id].views.map((view) => ({ id, view })));

test("no two birds are drawn alike", () => {
  expect(new Set(BIRDS.map(({ id, view }) => JSON.stringify(sideViewOf(id, view)))).size).toBe(BIRDS.length);
});

describe.each(BIRDS)("$id $view", ({ id, view }) => {
  const layers = sideViewOf(id, view);
  const strokes = layers.flatMap((layer) => layer.strokes);

  test("is whole, on the plate, and light enough for a list", () => {
    expect(JSON.stringify(layers)).not.toMatch(/NaN|Infinity|undefined/);
    expect(strokes.length).toBeLessThan(100);
    const outlines = layers.flatMap(({ clip }) => clip ?? []).join("");
    for (const [, x, y] of outlines.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)) {
      expect(Math.min(Number(x), Number(y), PLATE.width - Number(x), PLATE.height - Number(y))).toBeGreaterThan(0);
    }
  });

  test("has a pointer for each field mark, and no label covers another", () => {
    const marks = SPECIES[id].marks[view] ?? [];
    const pointers = pointersTo(plumageOf(id, view), marks);
    expect(pointers.map(({ number }) => number)).toEqual(marks.map((_, index) => index + 1));
    pointers.forEach(({ label: [x, y] }, index) => {
      for (const { label } of pointers.slice(0, index)) {
        expect(Math.hypot(label[0] - x, label[1] - y)).toBeGreaterThan(LABEL_RADIUS * 2);
      }
    });
  });
});

test("the folded wing shows the speculum of the spread wing", () => {
  for (const id of ["mallard", "american-black-duck", "mottled-duck", "green-winged-teal"] as const) {
    const fills = sideViewOf(id, "hen").flatMap(({ strokes }) => strokes.map(({ fill }) => fill));
    expect(fills).toContain(WING_COLORS[wingOf(id, "hen").speculum]);
  }
});
