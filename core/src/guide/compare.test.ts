import { expect, test } from "vitest";
import { ROSTER, SPECIES_IDS } from "@/content/roster";
import { askedView, compare, viewChoices } from "./compare";

const rowsOf = (...args: Parameters<typeof compare>): Record<string, readonly string[]> =>
  Object.fromEntries(compare(...args).differences.map(({ part, texts }) => [part, texts]));

test("any two species compare in both views, with only rows that differ, the same either way round", () => {
  for (const a of SPECIES_IDS) {
    for (const b of SPECIES_IDS.filter((id) => id !== a)) {
      for (const view of ROSTER[a].views) {
        const { birds, verdict, differences } = compare(a, b, view);
        expect(birds.every((bird) => ROSTER[bird.id].views.includes(bird.view))).toBe(true);
        expect(differences.length).toBeGreaterThan(0);
        expect(differences.filter(({ texts }) => texts[0] === texts[1])).toEqual([]);
        expect(JSON.stringify([verdict, differences])).not.toMatch(/undefined|#/);
        const mirrored = differences.map(({ part, texts }) => ({ part, texts: [texts[1], texts[0]] }));
        expect(compare(b, a, view).differences).toEqual(mirrored);
      }
    }
  }
});

test("a hen mallard and a black duck differ in the wing bars, and not in weight", () => {
  const rows = rowsOf("mallard", "american-black-duck", "hen");
  expect(rows["Wing patch"][0]).toContain("white bar in front");
  expect(rows["Wing patch"][1]).not.toContain("white bar in front");
  expect(rows).not.toHaveProperty("Weight");
});

test("drake scaup differ in the outer wing, and never by head gloss", () => {
  const rows = rowsOf("greater-scaup", "lesser-scaup", "drake");
  expect(rows["Outer wing"][0]).toContain("white stripe");
  expect(rows).not.toHaveProperty("Head and face");
});

test("hen blue-winged and cinnamon teal are said to be inseparable, with no wing row", () => {
  expect(compare("blue-winged-teal", "cinnamon-teal", "hen").verdict.inseparable).toBe(true);
  expect(rowsOf("blue-winged-teal", "cinnamon-teal", "hen")).not.toHaveProperty("Wing patch");
});

test("birds that are no lookalikes lead with each one's first field mark", () => {
  expect(compare("wood-duck", "brant", "hen").verdict.lines).toEqual([
    expect.stringMatching(/^Wood Duck: White teardrop/),
    expect.stringMatching(/^Brant: /),
  ]);
});

test("a species beside itself shows drake and hen, and how to tell an early drake", () => {
  const { birds, verdict } = compare("mallard", "mallard", "hen");
  expect(birds.map(({ view }) => view)).toEqual(["drake", "hen"]);
  expect(verdict.lines[0]).toContain("Check the bill");
});

test("the toggle names both views where the species' views differ", () => {
  expect(viewChoices("mallard", "gadwall").map(({ label }) => label)).toEqual(["Drake", "Hen"]);
  expect(viewChoices("mallard", "brant").map(({ label }) => label)).toEqual(["Drake / Adult", "Hen / Juvenile"]);
});

test("an address with a missing or unknown view gets the first", () => {
  for (const text of [undefined, "", "toString", ["hen"]]) expect(askedView("mallard", text)).toBe("drake");
  expect(askedView("snow-goose", "hen")).toBe("blue-morph");
});
