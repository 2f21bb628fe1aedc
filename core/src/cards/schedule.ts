import { createEmptyCard, fsrs, Rating, State, type Card } from "ts-fsrs";

/** One card's FSRS state, with its dates in milliseconds so that it can be saved as JSON. */
export type Schedule = Omit<Card, "due" | "last_review"> & { due: number; last_review: number };

export const STANDINGS = ["known", "learning", "new"] as const;
export type Standing = (typeof STANDINGS)[number];

const KNOWN_FOR_DAYS = 2;

// One learning step, because the round itself brings a miss back. No card sleeps through a whole season.
const scheduler = fsrs({ learning_steps: ["10m"], relearning_steps: ["10m"], maximum_interval: 120 });

/** FSRS refuses a review dated before the last one, as after the phone's clock is set back. */
const notBefore = (schedule: Schedule | undefined, now: number): Date =>
  new Date(Math.max(now, schedule?.last_review ?? now));

export function reviewed(schedule: Schedule | undefined, knew: boolean, now: number): Schedule {
  const when = notBefore(schedule, now);
  const { card } = scheduler.next(schedule ?? createEmptyCard(when), when, knew ? Rating.Good : Rating.Again);
  return { ...card, due: card.due.getTime(), last_review: when.getTime() };
}

/** Due, or missed the last time that it was asked. */
export const needsReview = (schedule: Schedule, now: number): boolean =>
  schedule.due <= now || schedule.state !== State.Review;

/** Grows as a card nears and passes the day on which it is likely to be forgotten. */
export const staleness = (schedule: Schedule, now: number): number =>
  (notBefore(schedule, now).getTime() - schedule.last_review + 1) / schedule.stability;

export function standingOf(schedule: Schedule | undefined): Standing {
  if (!schedule) return "new";
  return schedule.state === State.Review && schedule.stability >= KNOWN_FOR_DAYS ? "known" : "learning";
}
