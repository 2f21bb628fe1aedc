import { describe, expect, test } from "vitest";
import { FLYWAYS } from "@/content/flyways";
import { REGIONS } from "@/content/regions";
import { SPECIES_IDS } from "@/content/roster";
import {
  findRegions,
  LEVEL,
  levelAt,
  likelyFirst,
  placeName,
  placeOfRegion,
  seasonBirdsOf,
  withFlyway,
} from "./places";

const [JANUARY, JUNE] = [0, 5];

describe("places", () => {
  test("a state gives its flyway, and four states give two", () => {
    expect(Object.keys(REGIONS)).toHaveLength(63);
    expect(placeOfRegion("US-AR").flyways).toEqual(["mississippi"]);
    const split = Object.keys(REGIONS).filter((code) => placeOfRegion(code).flyways.length === 2);
    expect(split).toEqual(["US-CO", "US-MT", "US-NM", "US-WY"]);
  });

  test("every place has a level for every bird and month", () => {
    const places = [...Object.keys(REGIONS).map(placeOfRegion), ...FLYWAYS.map((flyway) => ({ flyways: [flyway] }))];
    for (const place of places) {
      for (const id of SPECIES_IDS) {
        expect(Array.from({ length: 12 }, (_, month) => levelAt(id, place, month)).join("")).toMatch(/^\d{12}$/);
      }
    }
  });

  test("blue-winged teal summer in Saskatchewan and winter in Louisiana", () => {
    expect(levelAt("blue-winged-teal", placeOfRegion("CA-SK"), JUNE)).toBeGreaterThanOrEqual(LEVEL.common);
    expect(levelAt("blue-winged-teal", placeOfRegion("CA-SK"), JANUARY)).toBe(0);
    expect(levelAt("blue-winged-teal", placeOfRegion("US-LA"), JANUARY)).toBeGreaterThanOrEqual(LEVEL.regular);
  });

  test("a state's season birds include its coastal ones, and no others' coastal ones", () => {
    expect(seasonBirdsOf("US-WA")).toContain("surf-scoter");
    expect(seasonBirdsOf("US-AR")).toContain("mallard");
    expect(seasonBirdsOf("US-AR")).not.toContain("common-eider");
  });

  test("likely birds go by the bag first, and none is dropped", () => {
    const arkansas = likelyFirst(SPECIES_IDS, placeOfRegion("US-AR"));
    expect(arkansas[0]).toBe("mallard");
    expect(arkansas.slice(0, 5)).toContain("gadwall");
    expect([...arkansas].sort()).toEqual([...SPECIES_IDS].sort());
    expect(likelyFirst(["brant", "wood-duck"], { flyways: ["mississippi"] })).toEqual(["wood-duck", "brant"]);
    expect(likelyFirst(SPECIES_IDS, { flyways: [] })).toEqual(SPECIES_IDS);
  });

  test("turning off a flyway narrows a split state, then drops it", () => {
    const west = withFlyway(placeOfRegion("US-CO"), "central", false);
    expect(placeName(placeOfRegion("US-CO"))).toBe("Colorado");
    expect(placeName(west)).toBe("western Colorado");
    expect(withFlyway(west, "pacific", false)).toEqual({ flyways: [] });
  });

  test("an unknown saved region falls back to the flyways", () => {
    const place = { flyways: ["central"], region: "US-XX" } as const;
    expect(placeName(place)).toBe("the Central Flyway");
    expect(levelAt("mallard", place, JANUARY)).toBe(levelAt("mallard", { flyways: ["central"] }, JANUARY));
  });

  test("states are found by any word or by postal code", () => {
    expect(findRegions(" Dak")).toEqual(["US-ND", "US-SD"]);
    expect(findRegions("tx")).toEqual(["US-TX"]);
    expect(findRegions("")).toHaveLength(63);
  });
});
