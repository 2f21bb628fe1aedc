import { ABUNDANCE, FLYWAY_NAMES, FLYWAYS, type Abundance, type Flyway } from "@/content/flyways";
import harvest from "@/content/ranges/harvest.json";
import placeLevels from "@/content/ranges/placeLevels.json";
import { REGIONS } from "@/content/regions";
import { SPECIES_IDS, type SpeciesId } from "@/content/roster";

/** Where someone hunts. `region` is a state or province code, such as "US-AR". */
export type Place = { flyways: readonly Flyway[]; region?: string };

/** The least level, of 0 to 9, that earns each word. */
export const LEVEL = { rare: 1, uncommon: 3, regular: 4, common: 6 };

/** September to January. */
const SEASON = [8, 9, 10, 11, 0];
const MOST_TAKEN: Partial<Record<string, string[]>> = harvest;
const ABUNDANCE_RANK: Record<Abundance, number> = { staple: 5, common: 4, local: 3, uncommon: 2, rare: 1 };

export function regionName(code: string): string {
  return REGIONS[code]?.name ?? code;
}

/** The codes of the states and provinces whose postal code is the text, or with a word that starts with it. */
export function findRegions(text: string): string[] {
  const typed = text.trim().toLowerCase();
  return Object.keys(REGIONS).filter(
    (code) => code.slice(3).toLowerCase() === typed || ` ${regionName(code).toLowerCase()}`.includes(` ${typed}`),
  );
}

/** The rows of the level table that a place covers. A state in two flyways has a row for each side. */
function rowsOf({ flyways, region = "" }: Place): readonly string[] {
  const sides = REGIONS[region]?.flyways;
  if (!sides) return flyways;
  if (sides.length === 1) return [region];
  const chosen = sides.filter((side) => flyways.includes(side));
  return (chosen.length > 0 ? chosen : sides).map((side) => `${region}-${side === "pacific" ? "W" : "E"}`);
}

/** How regularly a species is reported at a place in a month (0 is January), from 0 to 9. */
export function levelAt(id: SpeciesId, place: Place, month: number): number {
  const levels = rowsOf(place).map((row) => Number(placeLevels[id][placeLevels.places.indexOf(row) * 12 + month]));
  return Math.max(0, ...levels);
}

/** The birds that a hunter there can expect from September to January, in the guide's order. */
export function seasonBirdsOf(region: string): SpeciesId[] {
  return SPECIES_IDS.filter(
    (id) =>
      MOST_TAKEN[region]?.includes(id) ||
      SEASON.some((month) => levelAt(id, { flyways: [], region }, month) >= LEVEL.uncommon),
  );
}

/** Harvest comes first, because levels tell what birders report and not what comes to decoys. */
export function likelyFirst(ids: readonly SpeciesId[], place: Place): SpeciesId[] {
  const taken = MOST_TAKEN[place.region ?? ""] ?? [];
  const harvestRank = (id: SpeciesId): number => {
    if (place.region) return taken.includes(id) ? taken.length - taken.indexOf(id) : 0;
    const abundances = place.flyways.flatMap((flyway) => ABUNDANCE[id][flyway] ?? []);
    return Math.max(0, ...abundances.map((abundance) => ABUNDANCE_RANK[abundance]));
  };
  return ids
    .map((id) => ({ id, rank: harvestRank(id), seen: SEASON.reduce((sum, m) => sum + levelAt(id, place, m), 0) }))
    .sort((a, b) => b.rank - a.rank || b.seen - a.seen)
    .map(({ id }) => id);
}

export function placeOfRegion(region: string): { flyways: Flyway[]; region: string } {
  return { flyways: REGIONS[region]?.flyways ?? [], region };
}

/** Turns a flyway on or off. The state or province is dropped once none of its flyways is left. */
export function withFlyway(place: Place, flyway: Flyway, on: boolean): { flyways: Flyway[]; region?: string } {
  const flyways = FLYWAYS.filter((one) => (one === flyway ? on : place.flyways.includes(one)));
  const stillThere = REGIONS[place.region ?? ""]?.flyways.some((one) => flyways.includes(one));
  return stillThere ? { flyways, region: place.region } : { flyways };
}

export function listInWords(words: readonly string[]): string {
  return words.length < 3 ? words.join(" and ") : `${words.slice(0, -1).join(", ")} and ${words[words.length - 1]}`;
}

/** "Central Flyway", or "Pacific and Central flyways". */
export function flywaysName(flyways: readonly Flyway[]): string {
  return `${listInWords(flyways.map((flyway) => FLYWAY_NAMES[flyway]))} ${flyways.length > 1 ? "flyways" : "Flyway"}`;
}

/** The place as it reads after "in", or undefined where none is chosen. */
export function placeName(place: Place): string | undefined {
  const rows = rowsOf(place);
  if (rows.length === 0) return undefined;
  if (!place.region || !REGIONS[place.region]) return `the ${flywaysName(place.flyways)}`;
  const name = regionName(place.region);
  if (rows.length > 1 || rows[0] === place.region) return name;
  return `${rows[0]!.endsWith("-W") ? "western" : "eastern"} ${name}`;
}
