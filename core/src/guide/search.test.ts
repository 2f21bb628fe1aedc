import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ROSTER, SPECIES_IDS } from "@/content/roster";
import { SPECIES } from "@/content/species";
import { searchSpecies } from "./search";

const idsFor = (query: string): string[] => searchSpecies(query).matches.map(({ id }) => id);

describe("searchSpecies", () => {
  it.each([
    ["MALLARD", "mallard"],
    ["mallards", "mallard"],
    ["malard", "mallard"],
    ["mallrad", "mallard"],
    ["mallard dra", "mallard"],
    ["green head", "mallard"],
    ["woodduck", "wood-duck"],
    ["woodies", "wood-duck"],
    ["greenwing teal", "green-winged-teal"],
    ["teal blue", "blue-winged-teal"],
    ["ring neck", "ring-necked-duck"],
    ["barrow’s", "barrows-goldeneye"],
    ["ross goose", "rosss-goose"],
    ["canadian geese", "canada-goose"],
    ["grey ducks", "gadwall"],
    ["gadwell", "gadwall"],
    ["pintial", "northern-pintail"],
    ["buffelhead", "bufflehead"],
    ["can", "canvasback"],
    ["aix", "wood-duck"],
  ])("puts the right bird first for %j", (query, id) => {
    expect(idsFor(query)[0]).toBe(id);
  });

  it.each(SPECIES_IDS)("finds %s by each of its names", (id) => {
    expect(idsFor(ROSTER[id].name)[0]).toBe(id);
    expect(idsFor(ROSTER[id].scientific)[0]).toBe(id);
    for (const nickname of SPECIES[id].nicknames) expect(idsFor(nickname), nickname).toContain(id);
  });

  it("finds a name with any one letter dropped, doubled or mistyped", () => {
    const slips = fc.constantFrom("", "$&$&", "x");
    const finds = fc.property(fc.constantFrom(...SPECIES_IDS), fc.nat(), slips, (id, place, slip) => {
      const letters = [...ROSTER[id].name];
      const at = place % letters.length;
      letters[at] = letters[at].replace(/./, slip);
      expect(idsFor(letters.join(""))).toContain(id);
    });
    fc.assert(finds, { seed: 40, numRuns: 500 });
  });

  it("returns every bird that shares a nickname, and says why", () => {
    expect(searchSpecies("bluebills").matches).toEqual([
      { id: "greater-scaup", reason: "Also called “bluebill”" },
      { id: "lesser-scaup", reason: "Also called “bluebill”" },
    ]);
  });

  it("reads an added sex as the plumage to show", () => {
    expect(searchSpecies("Hen gadwall")).toMatchObject({ matches: [{ id: "gadwall" }], view: "hen" });
    expect(searchSpecies("gadwall drakes").view).toBe("drake");
    expect(idsFor("hens")).toEqual(SPECIES_IDS);
  });

  it("matches a retired name without printing it", () => {
    const [retired] = SPECIES["long-tailed-duck"].hiddenNicknames ?? [];
    expect(searchSpecies(retired).matches).toEqual([{ id: "long-tailed-duck", reason: "Once had this name" }]);
  });

  it("says that a coot is no duck", () => {
    expect(searchSpecies("coots").note).toContain("American Coot is no duck");
    expect(idsFor("coot")).toContain("surf-scoter");
  });

  it.each(["pheasant", "zzzz", "cormorant"])("offers no bird for %j", (query) => {
    expect(idsFor(query)).toEqual([]);
  });
});
