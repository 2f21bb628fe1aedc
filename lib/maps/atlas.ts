import type { Flyway } from "@/content/flyways";
import type { SpeciesId } from "@/content/roster";

/** In painting order: a later season covers an earlier one. */
export const SEASONS = ["migration", "breeding", "winter", "year-round"] as const;
export type Season = (typeof SEASONS)[number];

/** The map's own units, and the grid that monthly bands lie on. */
export const FRAME = { width: 720, height: 672, cell: 12, columns: 60, rows: 56 };

/** The broad areas that a map is put into words with, north to south, and their states and provinces. */
export const AREAS = {
  Alaska: "AK",
  "northern Canada": "YT NT NU",
  "British Columbia": "BC",
  "the Prairie Provinces": "AB SK MB",
  "eastern Canada": "ON QC NL NB NS PE",
  "the West Coast": "WA OR CA",
  "the Mountain West": "ID MT WY NV UT CO AZ NM",
  "the Great Plains": "ND SD NE KS OK",
  "the Midwest": "MN WI MI IA IL IN OH MO",
  "the Northeast": "ME NH VT MA RI CT NY NJ PA DE MD DC",
  "the Southeast": "VA WV KY TN AR NC SC GA",
  "the Gulf states": "TX LA MS AL FL",
  Mexico: "MEX",
};

/** One digit for each of `AREAS`: 0 absent, 1 in parts of it, 2 in much of it. */
export type Coverage = string;

/** SVG paths in the units of `FRAME`. */
export type BaseMap = {
  land: string;
  lakes: string;
  borders: string;
  flywayLines: string;
  flyways: Record<Flyway, string>;
  /** The middle of each state and province, by code. */
  centers: Record<string, [number, number]>;
};

export type SpeciesRange = {
  seasons: Partial<Record<Season, { path: string; coverage: Coverage }>>;
  /** January first: the packed bands, and where the bird is in either of them. */
  months: [bands: string, coverage: Coverage][];
};

export type Ranges = Record<SpeciesId, SpeciesRange>;
