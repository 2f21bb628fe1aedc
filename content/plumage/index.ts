import { ROSTER, type SpeciesId, type View } from "../roster";
import { DABBLERS } from "./dabblers";
import { DIVERS } from "./divers";
import { GEESE_AND_SWANS } from "./geeseAndSwans";
import { SEA_DUCKS } from "./seaDucks";
import type { Plumage, PlumagePair } from "./types";

export type { Plumage } from "./types";

const PLUMAGES: Record<SpeciesId, PlumagePair> = { ...DABBLERS, ...DIVERS, ...SEA_DUCKS, ...GEESE_AND_SWANS };

/** The bird as it looks in the hunting season. A view that the species lacks gives its first. */
export function plumageOf(id: SpeciesId, view: View): Plumage {
  return PLUMAGES[id][view === ROSTER[id].views[1] ? 1 : 0];
}
