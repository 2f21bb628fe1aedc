import { describe, expect, test } from "vitest";
import { ROSTER, SPECIES_IDS } from "../roster";
import { SPECIES } from ".";

describe.each(SPECIES_IDS)("%s", (id) => {
  const shown = { ...SPECIES[id], hiddenNicknames: undefined };
  const { nicknames, size, marks, habitat, flight, voice, wing, autumn } = shown;

  test("has three to five short marks for each of its two views, each on its own part", () => {
    expect(Object.keys(marks)).toEqual(ROSTER[id].views);
    for (const list of Object.values(marks)) {
      expect(list.length).toBeGreaterThanOrEqual(3);
      expect(list.length).toBeLessThanOrEqual(5);
      expect(new Set(list.map(({ part }) => part)).size).toBe(list.length);
      for (const { text } of list) expect(text).toMatch(/^[A-Z].{5,90}[^.]$/);
    }
  });

  test("has a nickname, and sentences on habitat, flight, voice, wing and autumn plumage", () => {
    expect(nicknames).not.toHaveLength(0);
    for (const text of [habitat, flight, voice, wing, autumn]) expect(text).toMatch(/^[A-Z].{10,}\.$/);
  });

  test("has a size that a waterfowl could have", () => {
    for (const [min, max] of Object.values(size)) expect(min).toBeLessThanOrEqual(max);
    expect(size.lengthCm[0]).toBeGreaterThan(30);
    expect(size.wingspanCm[0]).toBeGreaterThan(size.lengthCm[0]);
    expect(size.weightG[0]).toBeGreaterThan(100);
  });

  test("states no hunting rule and shows no hidden nickname", () => {
    expect(JSON.stringify(shown)).not.toMatch(/legal|\blimits?\b|\bseasons?\b|squaw/i);
  });
});
