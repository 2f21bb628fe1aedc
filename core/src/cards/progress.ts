import { keyOf, type CardKey, type FlashCard } from "./card";
import { mixUpsAfter, type MixUp } from "./mixUps";
import { advanced, dealRound, type Round, type RoundRequest, type Schedules } from "./round";
import { reviewed, type Schedule } from "./schedule";
import { isRight, type Answer } from "./scoring";

type Streaks = { currentStreak: number; bestStreak: number };

/** All that Cards remembers. Its size depends on the number of cards, not on the number of answers. */
export type Progress = Streaks & {
  /** In tenths. */
  bestChallengeScore: number;
  schedules: Schedules;
  mixUps: readonly MixUp[];
  round?: Round;
  /** What the last Study answer replaced. */
  undo?: Streaks & { round: Round; key: CardKey; schedule?: Schedule };
};

export const NO_PROGRESS: Progress = {
  currentStreak: 0,
  bestStreak: 0,
  bestChallengeScore: 0,
  schedules: {},
  mixUps: [],
};

function streaksAfter({ currentStreak, bestStreak }: Streaks, right: boolean): Streaks {
  const streak = right ? currentStreak + 1 : 0;
  return { currentStreak: streak, bestStreak: Math.max(bestStreak, streak) };
}

function schedulesAfter(schedules: Schedules, card: FlashCard, knew: boolean, now: number): Schedules {
  return { ...schedules, [keyOf(card)]: reviewed(schedules[keyOf(card)], knew, now) };
}

export function unfinishedRound({ round }: Progress, scope: string): Round | undefined {
  return round?.scope === scope && round.queue.length > 0 ? round : undefined;
}

/** Keeps an unfinished round of the same scope, and otherwise deals one. */
export function withRound(progress: Progress, request: RoundRequest): Progress {
  if (unfinishedRound(progress, request.scope)) return progress;
  return { ...progress, round: dealRound(request, progress.schedules), undo: undefined };
}

/** Does nothing unless `card` is the round's current one, so that a repeated press cannot grade an unseen card. */
export function withStudyAnswer(progress: Progress, card: FlashCard, knew: boolean, now: number): Progress {
  const { round, schedules, currentStreak, bestStreak } = progress;
  const key = keyOf(card);
  if (!round?.queue[0] || keyOf(round.queue[0]) !== key) return progress;
  return {
    ...progress,
    ...streaksAfter(progress, knew),
    schedules: schedulesAfter(schedules, card, knew, now),
    round: advanced(round, knew),
    undo: { currentStreak, bestStreak, round, key, schedule: schedules[key] },
  };
}

export function withStudyAnswerUndone(progress: Progress): Progress {
  if (!progress.undo) return progress;
  const { key, schedule, ...before } = progress.undo;
  return { ...progress, ...before, schedules: { ...progress.schedules, [key]: schedule }, undo: undefined };
}

/** A miss makes the card due in Study. A right answer leaves its schedule alone, since one guess in four is right. */
export function withChallengeAnswer(progress: Progress, answer: Answer, now: number): Progress {
  const right = isRight(answer);
  return {
    ...progress,
    ...streaksAfter(progress, right),
    schedules: right ? progress.schedules : schedulesAfter(progress.schedules, answer.question.card, false, now),
    mixUps: mixUpsAfter(progress.mixUps, answer),
    undo: undefined,
  };
}

export function withChallengeScore(progress: Progress, tenths: number): Progress {
  return { ...progress, bestChallengeScore: Math.max(progress.bestChallengeScore, tenths) };
}
