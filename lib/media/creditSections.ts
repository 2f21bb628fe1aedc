import { ROSTER, SPECIES_IDS, type SpeciesId } from "@/content/roster";
import { VIEW_LABELS } from "@duck/core/guide/views";
import { ACKNOWLEDGMENTS, type CreditedWork } from "./acknowledgments";
import { callOf, deckCreditsOf, paintingsOf, photosOf } from "./bundled";

export type CreditSection = { title: string; works: CreditedWork[] };

const PHOTO_LABELS = { ...VIEW_LABELS, flight: "In flight", other: "Another view" };

function worksOf(id: SpeciesId): CreditedWork[] {
  const call = callOf(id);
  return [
    ...photosOf(id).map(({ view, credit }) => ({ title: `Photo: ${PHOTO_LABELS[view]}`, credit })),
    ...deckCreditsOf(id).map((credit, index) => ({ title: `Deck photo ${index + 1}`, credit })),
    ...(call ? [{ title: "Call", note: call.what, credit: call.credit }] : []),
  ];
}

/** Everything in this build that is someone else's work. The paintings are all from one booklet, so they share a line. */
export function creditSections(): CreditSection[] {
  const [painting] = SPECIES_IDS.flatMap(paintingsOf);
  const paintings = painting
    ? [{ title: "Paintings", note: "From Ducks at a Distance.", credit: painting.credit }]
    : [];
  return [
    { title: "Throughout the app", works: [...paintings, ...ACKNOWLEDGMENTS] },
    ...SPECIES_IDS.map((id) => ({ title: ROSTER[id].name, works: worksOf(id) })),
  ].filter(({ works }) => works.length > 0);
}
