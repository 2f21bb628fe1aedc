import { keyOf, type CardKey, type FlashCard } from "./card";
import { diceFrom } from "./dice";
import { weightOf, type Filter } from "./filter";
import { needsReview, staleness, type Schedule } from "./schedule";

const ROUND_SIZE = 20;
/** How many other cards come before a miss returns. */
const MISS_GAP = 3;

export type Schedules = Partial<Record<CardKey, Schedule>>;

export type Round = {
  /** Names the filter and study set that it was dealt for. */
  scope: string;
  size: number;
  /** The cards still to be known, the current one first. */
  queue: FlashCard[];
  missed: FlashCard[];
};

export type RoundRequest = { scope: string; pool: readonly FlashCard[]; favor: Filter; now: number };

/** Due and weak cards, then new ones with the commonest first, then those nearest to being forgotten. */
export function dealRound({ scope, pool, favor, now }: RoundRequest, schedules: Schedules): Round {
  const queue = diceFrom(now | 0)
    .shuffle(pool)
    .map((card) => {
      const schedule = schedules[keyOf(card)];
      if (!schedule) return { card, tier: 1, urgency: weightOf(card.id, favor) };
      return { card, tier: needsReview(schedule, now) ? 0 : 2, urgency: staleness(schedule, now) };
    })
    .sort((a, b) => a.tier - b.tier || b.urgency - a.urgency)
    .slice(0, ROUND_SIZE)
    .map(({ card }) => card);
  return { scope, size: queue.length, queue, missed: [] };
}

export function advanced(round: Round, knew: boolean): Round {
  const [card, ...rest] = round.queue;
  if (knew || !card) return { ...round, queue: rest };
  const missedBefore = round.missed.some((other) => keyOf(other) === keyOf(card));
  return {
    ...round,
    queue: [...rest.slice(0, MISS_GAP), card, ...rest.slice(MISS_GAP)],
    missed: missedBefore ? round.missed : [...round.missed, card],
  };
}
