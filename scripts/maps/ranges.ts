import { readFileSync } from "node:fs";
import { SPECIES_IDS, type SpeciesId } from "../../content/roster";
import { AREAS, SEASONS, type Coverage, type Ranges, type Season, type SpeciesRange } from "../../lib/maps/atlas";
import { packBands, unpackBands } from "../../lib/maps/bands";
import { outlineOf, type readEarth } from "./baseMap";
import { CELL_CENTERS, contains, project, projection, ringsPath, type Line } from "./plane";

type SeasonRings = Partial<Record<Season, number[][][]>>;

/** The one-degree grid of months.json. */
const DEGREES = { north: 84, west: -180, columns: 130 };
/** The share of an area that counts as "much of" it, and as "parts of" it. */
const SHARE = { much: 0.45, parts: 0.05 };

const readFigures = <T>(name: string): Record<SpeciesId, T> =>
  JSON.parse(readFileSync(`content/ranges/${name}.json`, "utf8"));

/** For each cell of the map, the one-degree cell that its middle lies in, or -1. */
const SOURCE_CELLS = CELL_CENTERS.map((center) => {
  const [longitude, latitude] = projection.invert!(center)!;
  const column = Math.floor(longitude - DEGREES.west);
  return column < DEGREES.columns ? Math.floor(DEGREES.north - latitude) * DEGREES.columns + column : -1;
});

function coverageOf(areas: number[][], isThere: (cell: number) => boolean): Coverage {
  const shares = areas.map((cells) => cells.filter(isThere).length / cells.length);
  // A bird with a sliver of range is still named where it has most of it.
  const least = Math.min(SHARE.parts, Math.max(...shares));
  return shares.map((share) => (share >= SHARE.much ? 2 : share > 0 && share >= least ? 1 : 0)).join("");
}

function drawSeasons(areas: number[][], source: SeasonRings): SpeciesRange["seasons"] {
  const layers = SEASONS.flatMap((season): [Season, Line[]][] =>
    source[season] ? [[season, project(source[season])]] : [],
  );
  const topmost = [...layers].reverse();
  const shown = CELL_CENTERS.map((center) => topmost.find(([, rings]) => contains(rings, center))?.[0]);
  return Object.fromEntries(
    layers.map(([season, rings]) => [
      season,
      { path: ringsPath(rings, 0.7), coverage: coverageOf(areas, (cell) => shown[cell] === season) },
    ]),
  );
}

function drawMonth(areas: number[][], packed: string): SpeciesRange["months"][number] {
  const source = unpackBands(packed);
  const bands = SOURCE_CELLS.map((cell) => source[cell] ?? 0);
  return [packBands(bands), coverageOf(areas, (cell) => bands[cell]! > 0)];
}

export function drawRanges(earth: ReturnType<typeof readEarth>): Ranges {
  const seasons = readFigures<SeasonRings>("seasons");
  const months = readFigures<string[]>("months");
  const areas = Object.values(AREAS).map((members) => {
    const outline = outlineOf(earth, members.split(" "));
    return CELL_CENTERS.flatMap((center, cell) => (contains(outline, center) ? cell : []));
  });
  return Object.fromEntries(
    SPECIES_IDS.map((id) => [
      id,
      { seasons: drawSeasons(areas, seasons[id]), months: months[id].map((packed) => drawMonth(areas, packed)) },
    ]),
  ) as Ranges;
}
