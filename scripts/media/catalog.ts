import { z } from "zod";
import calls from "@/content/media/calls.json";
import paintings from "@/content/media/paintings.json";
import photos from "@/content/media/photos.json";
import { SPECIES_IDS } from "@/content/roster";

/** Left, top, right and bottom, as fractions of the picture. */
const crop = z.tuple([z.number().min(0), z.number().min(0), z.number().max(1), z.number().max(1)]);
/** From 1 to 5. What nobody has seen or heard counts as 3. */
const quality = z.number().min(1).max(5).default(3);

const entry = z.strictObject({
  id: z.string(),
  author: z.string().optional(),
  licence: z.string().optional(),
  source: z.url(),
  origin: z.union([
    z.strictObject({ file: z.string(), url: z.url(), sha256: z.string().length(64) }),
    z.strictObject({ commons: z.string() }),
    z.strictObject({ xenoCanto: z.number() }),
  ]),
});

/** One bird in a photo. A pair gives two. */
const shot = z.strictObject({
  view: z.enum(["drake", "hen", "adult", "juvenile", "blue-morph", "other"]),
  quality,
  crop: crop.optional(),
  flying: z.boolean().optional(),
  /** Could mislead as a flash card, so it is never in the deck. */
  doubtful: z.boolean().optional(),
});

const species = z.enum(SPECIES_IDS);

const schema = z.object({
  photos: z.array(entry.extend({ species, shots: z.array(shot).min(1) })),
  paintings: z.array(
    entry.extend({ species: z.array(species), subject: z.enum(["wing", "flight"]), caption: z.string() }),
  ),
  calls: z.array(
    entry.extend({
      species,
      quality,
      what: z.string(),
      /** The stretch to keep, in seconds. Without one the file ships unedited, as "no derivatives" requires. */
      window: z.tuple([z.number(), z.number()]).optional(),
    }),
  ),
});

export type Crop = z.infer<typeof crop>;
export type Entry = z.infer<typeof entry>;
export type Shot = z.infer<typeof shot>;
export type Catalog = z.infer<typeof schema>;

export const CATALOG: Catalog = schema.parse({ photos, paintings, calls });
