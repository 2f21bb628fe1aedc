import fc from "fast-check";
import { expect, test } from "vitest";
import { FLYWAYS } from "@/content/flyways";
import type { SpeciesId } from "@/content/roster";
import { ALL_CARDS, keyOf } from "./card";
import type { Question } from "./challenge";
import { speciesIn, weightOf } from "./filter";
import {
  NO_PROGRESS,
  withChallengeAnswer,
  withRound,
  withStudyAnswer,
  withStudyAnswerUndone,
  type Progress,
} from "./progress";
import { standingOf } from "./schedule";
import { scopeOf, STUDY_SETS, studyPool, type StudyChoice } from "./studySets";

const NOW = Date.UTC(2026, 10, 1);
const DAY = 86_400_000;
const ALL: StudyChoice = { set: "everything", filter: [] };
const HEN: Question = {
  card: { id: "gadwall", view: "hen" },
  choices: ["gadwall", "mallard", "american-wigeon", "northern-pintail"],
};

const open = (progress: Progress, choice = ALL, now = NOW): Progress =>
  withRound(progress, { scope: scopeOf(choice), pool: studyPool(choice, progress), favor: choice.filter, now });
const answer = (progress: Progress, knew: boolean, now = NOW): Progress =>
  withStudyAnswer(progress, progress.round!.queue[0]!, knew, now);
const study = (answers: boolean[], step = 0): Progress =>
  answers.reduce((so, knew, n) => answer(open(so, ALL, NOW + n * step), knew, NOW + n * step), NO_PROGRESS);
const pick = (progress: Progress, picked?: SpeciesId): Progress =>
  withChallengeAnswer(progress, { question: HEN, picked, usedMs: 1000 }, NOW);
const restarted = (progress: Progress): Progress => JSON.parse(JSON.stringify(progress));

test("a first round is 20 cards, the flyway's commonest first", () => {
  const { queue } = open(NO_PROGRESS, { set: "everything", filter: ["atlantic"] }).round!;
  const weights = queue.map(({ id }) => weightOf(id, ["atlantic"]));
  expect(weights).toEqual([...Array(9).fill(8), ...Array(11).fill(4)]);
});

test("every card of any round is inside the filter, due reviews too", () => {
  const choices = fc.record({ set: fc.constantFrom(...STUDY_SETS), filter: fc.subarray([...FLYWAYS]) });
  fc.assert(
    fc.property(choices, fc.array(fc.boolean(), { minLength: 100, maxLength: 200 }), (choice, answers) => {
      const progress = { ...study(answers), round: undefined };
      const { queue } = open(progress, { ...choice, region: "US-AR" }, NOW + 400 * DAY).round!;
      expect(queue.filter(({ id }) => !speciesIn(choice.filter).includes(id))).toEqual([]);
      expect(new Set(queue.map(keyOf)).size).toBe(queue.length);
    }),
    { seed: 4, numRuns: 40 },
  );
});

test("a miss resets the streak and comes back after three other cards", () => {
  const before = study([true, true]);
  const after = answer(before, false);
  expect(after).toMatchObject({ currentStreak: 0, bestStreak: 2 });
  expect(after.round!.queue[3]).toEqual(before.round!.queue[0]);
});

test("known cards rest until they are due, and then come before new ones", () => {
  const progress = study(Array(20).fill(true));
  const standings = (now: number): Set<string> =>
    new Set(open(progress, ALL, now).round!.queue.map((card) => standingOf(progress.schedules[keyOf(card)])));
  expect(standings(NOW + 1000)).toEqual(new Set(["new"]));
  expect(standings(NOW + 10 * DAY)).toEqual(new Set(["known"]));
});

test("a round survives a restart, and a change of filter deals a new one", () => {
  const progress = restarted(study([true, false, true]));
  expect(open(progress, ALL, NOW + DAY).round).toEqual(progress.round);
  expect(open(progress, { set: "hens", filter: [] }).round!.queue.map(({ view }) => view)).toEqual(
    Array(20).fill("hen"),
  );
});

test("undo restores the card, its schedule and the streaks", () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 40 }), fc.boolean(), (answers, knew) => {
      const before = open(study(answers));
      expect(withStudyAnswerUndone(restarted(answer(before, knew)))).toEqual({ ...before, undo: undefined });
    }),
    { seed: 4 },
  );
});

test("an answer given twice grades one card", () => {
  const before = open(NO_PROGRESS);
  const once = answer(before, true);
  expect(withStudyAnswer(once, before.round!.queue[0]!, true, NOW)).toBe(once);
});

test("the streak runs across both modes, and a Challenge miss leads the next round", () => {
  expect(pick(study([true, true]), "gadwall").currentStreak).toBe(3);
  expect(open(pick(NO_PROGRESS)).round!.queue[0]).toEqual(HEN.card);
});

test("a confused pair is a mix-up until it has been told apart as often", () => {
  const confused = pick(pick(NO_PROGRESS, "mallard"), "mallard");
  expect(confused.mixUps).toEqual([{ pair: ["gadwall", "mallard"], view: "hen", count: 2 }]);
  expect(studyPool({ set: "mix-ups", filter: [] }, confused).map(keyOf)).toEqual(["mallard/hen", "gadwall/hen"]);
  expect(pick(pick(confused, "gadwall"), "gadwall").mixUps).toEqual([]);
});

test("answers still count after the phone's clock is set back", () => {
  expect(study(Array(200).fill(true), -DAY).currentStreak).toBe(200);
});

test("10,000 answers leave one schedule a card", () => {
  const answers = Array.from({ length: 10_000 }, (_, n) => n % 7 > 0);
  const progress = study(answers, 60_000);
  expect(Object.keys(progress.schedules)).toHaveLength(ALL_CARDS.length);
  expect(JSON.stringify(progress).length).toBeLessThan(25_000);
});
