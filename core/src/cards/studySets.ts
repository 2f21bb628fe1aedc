import { seasonBirdsOf } from "../guide/places";
import { cardsOf, keyOf, type FlashCard } from "./card";
import { speciesIn, westToEast, type Filter } from "./filter";
import type { Progress } from "./progress";
import { standingOf } from "./schedule";

export const STUDY_SETS = ["everything", "state", "hens", "mix-ups"] as const;
export type StudySet = (typeof STUDY_SETS)[number];

export type StudyChoice = { set: StudySet; filter: Filter; region?: string };

export function scopeOf({ set, filter, region }: StudyChoice): string {
  return [set, ...westToEast(filter), ...(set === "state" ? [region] : [])].join(" ");
}

/** Every set lies inside the filter. Mix-ups are both birds of each confused pair, and the cards still being learned. */
export function studyPool({ set, filter, region }: StudyChoice, { mixUps, schedules }: Progress): FlashCard[] {
  const cards = speciesIn(filter).flatMap(cardsOf);
  switch (set) {
    case "everything":
      return cards;
    case "hens":
      return cards.filter(({ view }) => view === "hen");
    case "state": {
      const inSeason = region ? seasonBirdsOf(region) : [];
      return cards.filter(({ id }) => inSeason.includes(id));
    }
    case "mix-ups":
      return cards.filter(
        (card) =>
          standingOf(schedules[keyOf(card)]) === "learning" ||
          mixUps.some(({ pair, view }) => view === card.view && pair.includes(card.id)),
      );
  }
}
