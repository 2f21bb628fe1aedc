import { expect, test } from "vitest";
import { LOOKALIKE_PAIRS } from "@/content/lookalikes";
import { ROSTER, SPECIES_IDS } from "@/content/roster";
import { inseparable, lookalikesOf } from "./lookalikes";

const BIRDS = SPECIES_IDS.flatMap((id) => ROSTER[id].views.map((view) => ({ id, view })));

test("every pair names views that its first bird has, and no hunting rule", () => {
  for (const { birds, views, decidingMark } of LOOKALIKE_PAIRS) {
    expect(ROSTER[birds[0]].views).toEqual(expect.arrayContaining(views));
    expect(decidingMark).not.toMatch(/legal|limit|season/i);
  }
});

test("a lookalike is listed once, and both ways round with the same mark", () => {
  for (const { id, view } of BIRDS) {
    const lookalikes = lookalikesOf(id, view);
    expect(new Set([id, ...lookalikes.map((other) => other.id)]).size).toBe(lookalikes.length + 1);
    for (const other of lookalikes) expect(lookalikesOf(other.id, other.view)).toContainEqual({ ...other, id, view });
  }
});

test("every hen and juvenile has a lookalike", () => {
  expect(SPECIES_IDS.filter((id) => lookalikesOf(id, ROSTER[id].views[1]).length === 0)).toEqual([]);
});

test("the costliest mistake comes first", () => {
  expect(lookalikesOf("mallard", "hen")[0].id).toBe("american-black-duck");
});

test("a young white-front is matched with the blue morph, since snow geese have no juvenile view", () => {
  expect(lookalikesOf("greater-white-fronted-goose", "juvenile")[0]).toMatchObject({
    id: "snow-goose",
    view: "blue-morph",
  });
});

test("blue-winged and cinnamon teal cannot be told apart as hens, but can as drakes", () => {
  expect(inseparable("blue-winged-teal", "cinnamon-teal", "hen")).toBe(true);
  expect(inseparable("cinnamon-teal", "blue-winged-teal", "hen")).toBe(true);
  expect(inseparable("blue-winged-teal", "cinnamon-teal", "drake")).toBe(false);
  expect(inseparable("blue-winged-teal", "green-winged-teal", "hen")).toBe(false);
});
