import type { SpeciesId } from "./roster";

/** West to east, as they lie on a map. */
export const FLYWAYS = ["pacific", "central", "mississippi", "atlantic"] as const;
export type Flyway = (typeof FLYWAYS)[number];

export const FLYWAY_NAMES: Record<Flyway, string> = {
  pacific: "Pacific",
  central: "Central",
  mississippi: "Mississippi",
  atlantic: "Atlantic",
};

/** How likely a hunter is to meet a species from September to January. */
export type Abundance = "staple" | "common" | "local" | "uncommon" | "rare";

/**
 * A flyway is left out where the species is not expected. Challenges are dealt from this table, so a change needs a
 * new dealing version. Sources and terms: ranges/NOTICE.md.
 */
// prettier-ignore
export const ABUNDANCE: Record<SpeciesId, Partial<Record<Flyway, Abundance>>> = {
  "mallard": { pacific: "staple", central: "staple", mississippi: "staple", atlantic: "staple" },
  "american-black-duck": { central: "rare", mississippi: "local", atlantic: "common" },
  "mottled-duck": { central: "local", mississippi: "local", atlantic: "local" },
  "gadwall": { pacific: "common", central: "staple", mississippi: "staple", atlantic: "common" },
  "american-wigeon": { pacific: "staple", central: "common", mississippi: "common", atlantic: "common" },
  "northern-pintail": { pacific: "staple", central: "common", mississippi: "common", atlantic: "common" },
  "green-winged-teal": { pacific: "staple", central: "staple", mississippi: "staple", atlantic: "staple" },
  "blue-winged-teal": { pacific: "common", central: "staple", mississippi: "staple", atlantic: "common" },
  "cinnamon-teal": { pacific: "common", central: "local" },
  "northern-shoveler": { pacific: "staple", central: "common", mississippi: "common", atlantic: "common" },
  "wood-duck": { pacific: "common", central: "common", mississippi: "staple", atlantic: "staple" },
  "black-bellied-whistling-duck": { pacific: "rare", central: "local", mississippi: "local", atlantic: "local" },
  "fulvous-whistling-duck": { central: "local", mississippi: "local", atlantic: "local" },
  "canvasback": { pacific: "common", central: "common", mississippi: "local", atlantic: "local" },
  "redhead": { pacific: "common", central: "common", mississippi: "common", atlantic: "local" },
  "ring-necked-duck": { pacific: "common", central: "common", mississippi: "common", atlantic: "staple" },
  "greater-scaup": { pacific: "local", central: "uncommon", mississippi: "uncommon", atlantic: "common" },
  "lesser-scaup": { pacific: "common", central: "common", mississippi: "common", atlantic: "common" },
  "ruddy-duck": { pacific: "common", central: "common", mississippi: "common", atlantic: "common" },
  "bufflehead": { pacific: "common", central: "common", mississippi: "common", atlantic: "common" },
  "common-goldeneye": { pacific: "common", central: "common", mississippi: "common", atlantic: "common" },
  "barrows-goldeneye": { pacific: "local", central: "local", mississippi: "rare", atlantic: "rare" },
  "hooded-merganser": { pacific: "common", central: "common", mississippi: "common", atlantic: "common" },
  "common-merganser": { pacific: "common", central: "common", mississippi: "common", atlantic: "common" },
  "red-breasted-merganser": { pacific: "uncommon", central: "local", mississippi: "local", atlantic: "common" },
  "long-tailed-duck": { pacific: "local", central: "rare", mississippi: "local", atlantic: "local" },
  "harlequin-duck": { pacific: "local", mississippi: "rare", atlantic: "local" },
  "surf-scoter": { pacific: "local", central: "rare", mississippi: "local", atlantic: "local" },
  "white-winged-scoter": { pacific: "local", central: "rare", mississippi: "local", atlantic: "local" },
  "black-scoter": { pacific: "local", central: "rare", mississippi: "local", atlantic: "local" },
  "common-eider": { pacific: "local", atlantic: "local" },
  "king-eider": { pacific: "local", atlantic: "rare" },
  "canada-goose": { pacific: "staple", central: "staple", mississippi: "staple", atlantic: "staple" },
  "cackling-goose": { pacific: "common", central: "common", mississippi: "uncommon", atlantic: "local" },
  "brant": { pacific: "local", atlantic: "local" },
  "snow-goose": { pacific: "common", central: "common", mississippi: "common", atlantic: "common" },
  "rosss-goose": { pacific: "local", central: "uncommon", mississippi: "local", atlantic: "uncommon" },
  "greater-white-fronted-goose": { pacific: "common", central: "common", mississippi: "common", atlantic: "uncommon" },
  "tundra-swan": { pacific: "common", central: "local", mississippi: "local", atlantic: "local" },
  "trumpeter-swan": { pacific: "local", central: "local", mississippi: "local", atlantic: "local" },
};
