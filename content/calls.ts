import type { SpeciesId } from "./roster";

/** The ducks that the Calls tab lists. A release needs a recording of each. */
export const CORE_CALLS: SpeciesId[] = [
  "mallard",
  "american-black-duck",
  "green-winged-teal",
  "blue-winged-teal",
  "gadwall",
  "wood-duck",
  "american-wigeon",
  "northern-pintail",
  "northern-shoveler",
  "ring-necked-duck",
  "bufflehead",
];
