import { z } from "zod";
import { ROSTER, type SpeciesId, type View } from "@/content/roster";
import { isSpeciesId } from "@duck/core/guide/views";

/** The zip is held in memory to be unpacked. */
const MAX_BYTES = 25 * 1024 * 1024;

const photo = z.object({
  file: z.string().regex(/^[\w-]+\.\w+$/),
  species: z.string(),
  view: z.string(),
  credit: z.object({
    author: z.string(),
    licence: z.string(),
    licenceUrl: z.string().optional(),
    source: z.string(),
    changed: z.enum(["cropped", "trimmed"]).optional(),
  }),
});

type AnyPhoto = z.infer<typeof photo>;
export type ListedPhoto = AnyPhoto & { species: SpeciesId; view: View };

const isInGuide = (one: AnyPhoto): one is ListedPhoto =>
  isSpeciesId(one.species) && ROSTER[one.species].views.includes(one.view as View);

export const manifestSchema = z.object({
  bytes: z.number().int().positive().max(MAX_BYTES),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  // A newer server may list birds that this release does not know.
  photos: z.array(photo).transform((photos) => photos.filter(isInGuide)),
});

export type Manifest = z.infer<typeof manifestSchema>;
