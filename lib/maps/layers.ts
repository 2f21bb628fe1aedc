import { RANGES } from "@built/maps";
import type { SpeciesId } from "@/content/roster";
import { SEASONS, type Season } from "./atlas";
import { bandPaths } from "./outline";
import { coverageInWords, MONTHS } from "./words";

export type Shade = Season | "some" | "common";

export const SHADE_NAMES: Record<Shade, string> = {
  migration: "Migration",
  breeding: "Breeding",
  winter: "Winter",
  "year-round": "Year-round",
  some: "Some",
  common: "Common",
};

/** What one map shows: its shapes from the bottom up, its legend, and the same in words. */
export type RangePicture = {
  layers: { shade: Shade; path: string }[];
  legend: Shade[];
  words: { title: string; where: string }[];
};

const READING_ORDER: Season[] = ["breeding", "migration", "winter", "year-round"];

export function yearPicture(id: SpeciesId): RangePicture {
  const { seasons } = RANGES[id];
  const legend = READING_ORDER.filter((season) => seasons[season]);
  return {
    layers: SEASONS.flatMap((shade) => (seasons[shade] ? { shade, path: seasons[shade].path } : [])),
    legend,
    words: legend.map((season) => ({ title: SHADE_NAMES[season], where: coverageInWords(seasons[season]!.coverage) })),
  };
}

export function monthPicture(id: SpeciesId, month: number): RangePicture {
  const [bands, coverage] = RANGES[id].months[month]!;
  const paths = bandPaths(bands);
  return {
    layers: (["some", "common"] as const).flatMap((shade) => (paths[shade] ? { shade, path: paths[shade] } : [])),
    legend: ["common", "some"],
    words: [{ title: MONTHS[month]!, where: coverageInWords(coverage) }],
  };
}
