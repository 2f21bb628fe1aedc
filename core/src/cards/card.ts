import { ROSTER, SPECIES_IDS, type SpeciesId, type View } from "@/content/roster";
import { VIEW_LABELS } from "../guide/views";

/** One plumage of one species. The question is always the species. */
export type FlashCard = { id: SpeciesId; view: View };
export type CardKey = `${SpeciesId}/${View}`;

export const CARD_VIEWS: readonly View[] = ["drake", "hen", "adult"];

export const keyOf = ({ id, view }: FlashCard): CardKey => `${id}/${view}`;

export const nameOf = ({ id, view }: FlashCard): string => `${ROSTER[id].name} ${VIEW_LABELS[view].toLowerCase()}`;

export function cardsOf(id: SpeciesId): FlashCard[] {
  return ROSTER[id].views.filter((view) => CARD_VIEWS.includes(view)).map((view) => ({ id, view }));
}

export const ALL_CARDS: readonly FlashCard[] = SPECIES_IDS.flatMap(cardsOf);
