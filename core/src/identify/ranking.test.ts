import { describe, expect, test } from "vitest";
import { ROSTER, SPECIES_IDS, type SpeciesId, type View } from "@/content/roster";
import { choicesOf, QUESTION_IDS, type Answer } from "./questions";
import { nextQuestion, rank } from "./ranking";
import { traitsOf } from "./traits";

type Bird = { id: SpeciesId; view: View };
const BIRDS: Bird[] = SPECIES_IDS.flatMap((id) => ROSTER[id].views.map((view) => ({ id, view })));

/** Answers every question truly, but for one slip. */
function play({ id, view }: Bird, slip?: Answer): Answer[] {
  const traits = traitsOf(id, view);
  const answers: Answer[] = [];
  for (let question = nextQuestion(answers); question; question = nextQuestion(answers)) {
    answers.push(question === slip?.question ? slip : { question, choice: traits[question] });
  }
  return answers;
}

/** Every tie goes against the bird, so that the figures hold wherever and whenever one hunts. */
function ahead({ id }: Bird, answers: Answer[]): SpeciesId[] {
  const order = rank(answers, (other) => (other === id ? 0 : 1)).map((candidate) => candidate.id);
  return order.slice(0, order.indexOf(id));
}

describe("over all species and views", () => {
  test("true answers put the bird in the top 3 within 4 taps", () => {
    expect(BIRDS.filter((bird) => ahead(bird, play(bird).slice(0, 4)).length >= 3)).toEqual([]);
  });

  test("true answers put the bird first by the end", () => {
    const lengths = BIRDS.map((bird) => play(bird).length);
    console.info(
      `Questions asked: ${lengths.reduce((a, b) => a + b) / BIRDS.length} on average, ${Math.max(...lengths)} at most`,
    );
    expect(BIRDS.filter((bird) => ahead(bird, play(bird)).length > 0)).toEqual([]);
  });

  test.each(["wrong", "unsure"])("with any one answer %s, it ends in the top 3 at least 95 times in 100", (kind) => {
    const endings = BIRDS.flatMap((bird) =>
      play(bird).flatMap(({ question, choice: truth }) =>
        (kind === "wrong" ? choicesOf(question).filter((choice) => choice !== truth) : [null]).map(
          (choice) => ahead(bird, play(bird, { question, choice })).length < 3,
        ),
      ),
    );
    const kept = endings.filter(Boolean).length;
    console.info(`One answer ${kind}: top 3 in ${kept} of ${endings.length}`);
    expect(kept / endings.length).toBeGreaterThanOrEqual(0.95);
  });

  test("every answer on offer is true of some bird", () => {
    for (const question of QUESTION_IDS) {
      const used = new Set(BIRDS.map(({ id, view }) => traitsOf(id, view)[question]));
      expect([...used].sort()).toEqual(choicesOf(question).sort());
    }
  });
});

test("a blue shoulder, a spoon bill and orange feet lead to the shoveler", () => {
  const [first] = rank([
    { question: "shoulder", choice: "blue" },
    { question: "bill", choice: "spoon" },
    { question: "feet", choice: "orange" },
  ]);
  expect(first).toMatchObject({ id: "northern-shoveler", misfits: [] });
});

test("place and month break a tie", () => {
  const answers: Answer[] = [{ question: "shoulder", choice: "blue" }];
  expect(rank(answers)[0]?.id).toBe("blue-winged-teal");
  expect(rank(answers, (id) => (id === "cinnamon-teal" ? 9 : 0))[0]?.id).toBe("cinnamon-teal");
});

test("a rarity that fits comes first, and no bird is ever dropped", () => {
  const ranked = rank(play({ id: "king-eider", view: "hen" }), (id) => (id === "king-eider" ? 0 : 9));
  expect(ranked[0]?.id).toBe("king-eider");
  expect(ranked).toHaveLength(SPECIES_IDS.length);
});

test("being sure of nothing still comes to an end", () => {
  expect(nextQuestion(QUESTION_IDS.map((question) => ({ question, choice: null })))).toBeUndefined();
});
