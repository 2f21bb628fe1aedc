import { CORE_CALLS } from "@/content/calls";
import { ROSTER, SPECIES_IDS, type SpeciesId, type View } from "@/content/roster";
import type { Photo } from "@/lib/media/types";
import { sexesLookAlike } from "@duck/core/guide/views";
import type { Catalog, Shot } from "./catalog";
import type { MediaSource, Original } from "./original";

export type Candidate = Original & Shot;

/** What ships for one species. */
export type Selection = {
  species: SpeciesId;
  guide: (Candidate & { label: Photo["view"] })[];
  deck: (Candidate & { view: View })[];
  paintings: (Original & Catalog["paintings"][number])[];
  call?: Original & Catalog["calls"][number];
};

/** Field marks are told on a sitting bird, so one in flight comes after every fair photo of one. */
const merit = (shot: Shot): number => shot.quality - (shot.flying ? 2.5 : 0);

function choosePhotos(species: SpeciesId, candidates: Candidate[]): Pick<Selection, "guide" | "deck"> {
  const rest = [...candidates].sort((a, b) => merit(b) - merit(a));
  const guide: Selection["guide"] = [];
  const take = (label: Photo["view"], fits: (shot: Shot) => unknown): void => {
    const at = rest.findIndex(fits);
    if (at >= 0 && guide.length < 2) guide.push(...rest.splice(at, 1).map((shot) => ({ ...shot, label })));
  };
  for (const view of ROSTER[species].views) take(view, (shot) => shot.view === view);
  if (sexesLookAlike(species)) {
    take("flight", (shot) => shot.flying);
    take("other", () => true);
    take("other", () => true);
  }
  return {
    guide,
    deck: rest.flatMap(({ view, ...shot }) => (view === "other" || shot.doubtful ? [] : { ...shot, view })),
  };
}

async function selectFor(species: SpeciesId, catalog: Catalog, source: MediaSource): Promise<Selection> {
  const candidates: Candidate[] = [];
  for (const entry of catalog.photos.filter((photo) => photo.species === species)) {
    const original = await source(entry);
    if (original) candidates.push(...entry.shots.map((shot) => ({ ...shot, ...original })));
  }
  const paintings: Selection["paintings"] = [];
  for (const entry of catalog.paintings.filter((painting) => painting.species.includes(species))) {
    const original = await source(entry);
    if (original) paintings.push({ ...entry, ...original });
  }
  const selection = { species, ...choosePhotos(species, candidates), paintings };
  for (const entry of catalog.calls.filter((call) => call.species === species).sort((a, b) => b.quality - a.quality)) {
    const original = await source(entry);
    if (original) return { ...selection, call: { ...entry, ...original } };
  }
  return selection;
}

/** Picks the best of what the source can give, asking for one file at a time. */
export async function selectMedia(
  catalog: Catalog,
  source: MediaSource,
  onProgress?: (share: number) => void,
): Promise<Selection[]> {
  const selections: Selection[] = [];
  for (const species of SPECIES_IDS) {
    selections.push(await selectFor(species, catalog, source));
    onProgress?.(selections.length / SPECIES_IDS.length);
  }
  return selections;
}

/** What a release needs and the selection lacks, in words. */
export function missingFrom(selections: Selection[]): string[] {
  return selections.flatMap(({ species, guide, call }) => {
    const { name, views } = ROSTER[species];
    const photos = sexesLookAlike(species)
      ? ["first", "second"].slice(guide.length)
      : views.filter((view) => !guide.some(({ label }) => label === view));
    const calls = CORE_CALLS.includes(species) && !call ? [`${name} call`] : [];
    return [...photos.map((which) => `${name} ${which} photo`), ...calls];
  });
}
