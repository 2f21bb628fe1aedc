export const GROUPS = ["dabbler", "diver", "sea-duck", "goose", "swan"] as const;
export type Group = (typeof GROUPS)[number];

/** A plumage that the guide describes and draws. */
export type View = "drake" | "hen" | "adult" | "juvenile" | "blue-morph";

export type RosterEntry = {
  name: string;
  scientific: string;
  group: Group;
  /** Drake and hen, or, where the sexes look alike, the adult and one other plumage. */
  views: readonly [View, View];
};

const BY_SEX = ["drake", "hen"] as const;
const BY_AGE = ["adult", "juvenile"] as const;
const BY_MORPH = ["adult", "blue-morph"] as const;

// prettier-ignore
const roster = {
  "mallard": { name: "Mallard", scientific: "Anas platyrhynchos", group: "dabbler", views: BY_SEX },
  "american-black-duck": { name: "American Black Duck", scientific: "Anas rubripes", group: "dabbler", views: BY_SEX },
  "mottled-duck": { name: "Mottled Duck", scientific: "Anas fulvigula", group: "dabbler", views: BY_SEX },
  "gadwall": { name: "Gadwall", scientific: "Mareca strepera", group: "dabbler", views: BY_SEX },
  "american-wigeon": { name: "American Wigeon", scientific: "Mareca americana", group: "dabbler", views: BY_SEX },
  "northern-pintail": { name: "Northern Pintail", scientific: "Anas acuta", group: "dabbler", views: BY_SEX },
  "green-winged-teal": { name: "Green-winged Teal", scientific: "Anas crecca carolinensis", group: "dabbler", views: BY_SEX },
  "blue-winged-teal": { name: "Blue-winged Teal", scientific: "Spatula discors", group: "dabbler", views: BY_SEX },
  "cinnamon-teal": { name: "Cinnamon Teal", scientific: "Spatula cyanoptera", group: "dabbler", views: BY_SEX },
  "northern-shoveler": { name: "Northern Shoveler", scientific: "Spatula clypeata", group: "dabbler", views: BY_SEX },
  "wood-duck": { name: "Wood Duck", scientific: "Aix sponsa", group: "dabbler", views: BY_SEX },
  "black-bellied-whistling-duck": { name: "Black-bellied Whistling-Duck", scientific: "Dendrocygna autumnalis", group: "dabbler", views: BY_AGE },
  "fulvous-whistling-duck": { name: "Fulvous Whistling-Duck", scientific: "Dendrocygna bicolor", group: "dabbler", views: BY_AGE },
  "canvasback": { name: "Canvasback", scientific: "Aythya valisineria", group: "diver", views: BY_SEX },
  "redhead": { name: "Redhead", scientific: "Aythya americana", group: "diver", views: BY_SEX },
  "ring-necked-duck": { name: "Ring-necked Duck", scientific: "Aythya collaris", group: "diver", views: BY_SEX },
  "greater-scaup": { name: "Greater Scaup", scientific: "Aythya marila", group: "diver", views: BY_SEX },
  "lesser-scaup": { name: "Lesser Scaup", scientific: "Aythya affinis", group: "diver", views: BY_SEX },
  "ruddy-duck": { name: "Ruddy Duck", scientific: "Oxyura jamaicensis", group: "diver", views: BY_SEX },
  "bufflehead": { name: "Bufflehead", scientific: "Bucephala albeola", group: "diver", views: BY_SEX },
  "common-goldeneye": { name: "Common Goldeneye", scientific: "Bucephala clangula", group: "diver", views: BY_SEX },
  "barrows-goldeneye": { name: "Barrow's Goldeneye", scientific: "Bucephala islandica", group: "diver", views: BY_SEX },
  "hooded-merganser": { name: "Hooded Merganser", scientific: "Lophodytes cucullatus", group: "diver", views: BY_SEX },
  "common-merganser": { name: "Common Merganser", scientific: "Mergus merganser", group: "diver", views: BY_SEX },
  "red-breasted-merganser": { name: "Red-breasted Merganser", scientific: "Mergus serrator", group: "diver", views: BY_SEX },
  "long-tailed-duck": { name: "Long-tailed Duck", scientific: "Clangula hyemalis", group: "sea-duck", views: BY_SEX },
  "harlequin-duck": { name: "Harlequin Duck", scientific: "Histrionicus histrionicus", group: "sea-duck", views: BY_SEX },
  "surf-scoter": { name: "Surf Scoter", scientific: "Melanitta perspicillata", group: "sea-duck", views: BY_SEX },
  "white-winged-scoter": { name: "White-winged Scoter", scientific: "Melanitta deglandi", group: "sea-duck", views: BY_SEX },
  "black-scoter": { name: "Black Scoter", scientific: "Melanitta americana", group: "sea-duck", views: BY_SEX },
  "common-eider": { name: "Common Eider", scientific: "Somateria mollissima", group: "sea-duck", views: BY_SEX },
  "king-eider": { name: "King Eider", scientific: "Somateria spectabilis", group: "sea-duck", views: BY_SEX },
  "canada-goose": { name: "Canada Goose", scientific: "Branta canadensis", group: "goose", views: BY_AGE },
  "cackling-goose": { name: "Cackling Goose", scientific: "Branta hutchinsii", group: "goose", views: BY_AGE },
  "brant": { name: "Brant", scientific: "Branta bernicla", group: "goose", views: BY_AGE },
  "snow-goose": { name: "Snow Goose", scientific: "Anser caerulescens", group: "goose", views: BY_MORPH },
  "rosss-goose": { name: "Ross's Goose", scientific: "Anser rossii", group: "goose", views: BY_AGE },
  "greater-white-fronted-goose": { name: "Greater White-fronted Goose", scientific: "Anser albifrons", group: "goose", views: BY_AGE },
  "tundra-swan": { name: "Tundra Swan", scientific: "Cygnus columbianus", group: "swan", views: BY_AGE },
  "trumpeter-swan": { name: "Trumpeter Swan", scientific: "Cygnus buccinator", group: "swan", views: BY_AGE },
} satisfies Record<string, RosterEntry>;

export type SpeciesId = keyof typeof roster;

export const ROSTER: Record<SpeciesId, RosterEntry> = roster;

/** The guide's order. Challenges are dealt from it, so a change needs a new dealing version. */
export const SPECIES_IDS = Object.keys(roster) as SpeciesId[];
