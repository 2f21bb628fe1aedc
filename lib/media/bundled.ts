import media from "@built/media";
import type { SpeciesId, View } from "@/content/roster";
import type { Call, Credit, Painting, Photo } from "./types";

export type { Call, Credit, Painting, Photo };

/** At most two, and none where the build could not get any. */
export const photosOf = (id: SpeciesId): Photo[] => media.photos[id] ?? [];

export const photoOf = (id: SpeciesId, view: View): Photo | undefined =>
  photosOf(id).find((photo) => photo.view === view);

export const paintingsOf = (id: SpeciesId): Painting[] => media.paintings[id] ?? [];

export const callOf = (id: SpeciesId): Call | undefined => media.calls[id];

export const deckCreditsOf = (id: SpeciesId): Credit[] => media.deckCredits[id] ?? [];
