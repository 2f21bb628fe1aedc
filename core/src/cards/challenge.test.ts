import fc from "fast-check";
import { expect, test } from "vitest";
import { FLYWAYS } from "@/content/flyways";
import { ROSTER, SPECIES_IDS } from "@/content/roster";
import { taggedFlyways } from "../guide/flywayTags";
import { inseparable, lookalikesOf } from "../guide/lookalikes";
import { challengeParams, readChallenge } from "./address";
import { dealChallenge } from "./challenge";
import { MAX_SEED } from "./dice";
import { formatScore, scoreOf, tenthsFor } from "./scoring";

const challenges = fc.record({ seed: fc.nat(MAX_SEED), filter: fc.shuffledSubarray([...FLYWAYS]) });
const RUNS = { seed: 4, numRuns: 150 };

test("any challenge asks 20 different birds, with four fair choices inside the filter", () => {
  fc.assert(
    fc.property(challenges, ({ seed, filter }) => {
      const inside = SPECIES_IDS.filter((id) => !filter.length || taggedFlyways(id).some((f) => filter.includes(f)));
      const questions = dealChallenge({ seed, filter });
      expect(questions).toHaveLength(20);
      expect(new Set(questions.map(({ card }) => card.id)).size).toBe(20);
      for (const { card, choices } of questions) {
        const wrong = choices.filter((id) => id !== card.id);
        expect([new Set(choices).size, wrong.length]).toEqual([4, 3]);
        expect(choices.filter((id) => !inside.includes(id) || !ROSTER[id].views.includes(card.view))).toEqual([]);
        expect(wrong.filter((id) => inseparable(card.id, id, card.view))).toEqual([]);
        const alike = lookalikesOf(card.id, card.view)
          .filter((other) => other.view === card.view && !other.inseparable && inside.includes(other.id))
          .map((other) => other.id);
        expect(wrong.filter((id) => alike.includes(id))).toHaveLength(Math.min(3, alike.length));
      }
    }),
    RUNS,
  );
});

test("a challenge's address deals the same questions, in whatever order the flyways were picked", () => {
  fc.assert(
    fc.property(challenges, (challenge) => {
      const read = readChallenge(challengeParams(challenge));
      expect(typeof read === "object" && dealChallenge(read)).toEqual(dealChallenge(challenge));
    }),
    RUNS,
  );
});

test("dealing favors the flyway's staples, and the answer sits in any place", () => {
  const deals = Array.from({ length: 200 }, (_, seed) => dealChallenge({ seed, filter: ["mississippi"] })).flat();
  const times = (id: string): number => deals.filter(({ card }) => card.id === id).length;
  expect(times("mallard")).toBeGreaterThan(times("bufflehead"));
  expect(times("bufflehead")).toBeGreaterThan(2 * times("surf-scoter"));
  for (const place of [0, 1, 2, 3]) {
    expect(deals.filter(({ card, choices }) => choices[place] === card.id).length / deals.length).toBeCloseTo(0.25, 1);
  }
});

test.each([
  [{ seed: "1", flyways: "all", version: "999" }, "unknown-version"],
  [{ seed: "1", flyways: "arctic", version: "1" }, "broken"],
  [{ seed: "-1", flyways: "all", version: "1" }, "broken"],
  [{ seed: "99999999999", flyways: "all", version: "1" }, "broken"],
  [{ seed: ["1", "2"], flyways: "all", version: "1" }, "broken"],
  [{ seed: "1", version: "1" }, "broken"],
  [{}, "broken"],
])("the address %j is refused as %s", (params, reason) => {
  expect(readChallenge(params)).toBe(reason);
});

test("a right answer scores a point and a tenth for each second left; a miss or a timeout scores nothing", () => {
  const questions = dealChallenge({ seed: 1, filter: [] });
  const question = questions[0]!;
  const right = (usedMs: number): number => tenthsFor({ question, picked: question.card.id, usedMs });
  expect([0, 2400, 2600, 9600, 10_000].map(right)).toEqual([20, 18, 17, 10, 10]);
  expect(tenthsFor({ question, picked: question.choices.find((id) => id !== question.card.id), usedMs: 0 })).toBe(0);
  expect(tenthsFor({ question, usedMs: 10_000 })).toBe(0);
  expect(formatScore(scoreOf(questions.map((one) => ({ question: one, picked: one.card.id, usedMs: 0 }))))).toBe(
    "40.0",
  );
});
