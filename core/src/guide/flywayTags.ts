import { ABUNDANCE, FLYWAYS, type Flyway } from "@/content/flyways";
import type { SpeciesId } from "@/content/roster";

/** The flyways where a species is staple, common, local or uncommon. */
export function taggedFlyways(id: SpeciesId): Flyway[] {
  return FLYWAYS.filter((flyway) => (ABUNDANCE[id][flyway] ?? "rare") !== "rare");
}

export function rareFlyways(id: SpeciesId): Flyway[] {
  return FLYWAYS.filter((flyway) => ABUNDANCE[id][flyway] === "rare");
}
