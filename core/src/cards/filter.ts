import { ABUNDANCE, FLYWAY_NAMES, FLYWAYS, type Abundance, type Flyway } from "@/content/flyways";
import { SPECIES_IDS, type SpeciesId } from "@/content/roster";
import { taggedFlyways } from "../guide/flywayTags";

/** The flyways whose birds are dealt. None means all species. */
export type Filter = readonly Flyway[];

const WEIGHTS: Record<Abundance, number> = { staple: 8, common: 4, local: 1, uncommon: 1, rare: 0 };

export const westToEast = (filter: Filter): Flyway[] => FLYWAYS.filter((flyway) => filter.includes(flyway));

export function speciesIn(filter: Filter): SpeciesId[] {
  if (filter.length === 0) return SPECIES_IDS;
  return SPECIES_IDS.filter((id) => taggedFlyways(id).some((flyway) => filter.includes(flyway)));
}

/** How strongly dealing favors a species: by the flyway of the filter where it is commonest. */
export function weightOf(id: SpeciesId, filter: Filter): number {
  const flyways = filter.length > 0 ? filter : FLYWAYS;
  return Math.max(...flyways.map((flyway) => WEIGHTS[ABUNDANCE[id][flyway] ?? "rare"]));
}

export function filterName(filter: Filter): string {
  if (filter.length === 0) return "All species";
  const names = westToEast(filter).map((flyway) => FLYWAY_NAMES[flyway]);
  return `${names.join(", ")} ${names.length === 1 ? "Flyway" : "flyways"}`;
}
