import type { SpeciesId, View } from "@/content/roster";

export type Credit = {
  author: string;
  licence: string;
  licenceUrl?: string;
  source: string;
  changed?: "cropped" | "trimmed";
};

/** Always 3:2. "flight" and "other" are second views of a species whose sexes look alike. */
export type Photo<Asset = number> = {
  asset: Asset;
  thumb: Asset;
  width: number;
  height: number;
  view: View | "flight" | "other";
  /** Could mislead as a flash card, as when a hen's photo shows part of the drake. */
  doubtful?: boolean;
  credit: Credit;
};

export type Painting<Asset = number> = {
  asset: Asset;
  width: number;
  height: number;
  subject: "wing" | "flight";
  /** Which bird is which. */
  caption: string;
  credit: Credit;
};

export type Call<Asset = number> = { asset: Asset; seconds: number; what: string; credit: Credit };

/** What a build holds. `Asset` is a file name while building, and Metro's handle in the app. */
export type MediaIndex<Asset = number> = {
  photos: Partial<Record<SpeciesId, Photo<Asset>[]>>;
  paintings: Partial<Record<SpeciesId, Painting<Asset>[]>>;
  calls: Partial<Record<SpeciesId, Call<Asset>>>;
  deckCredits: Partial<Record<SpeciesId, Credit[]>>;
};
