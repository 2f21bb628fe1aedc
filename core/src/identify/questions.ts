/** What Bird in hand can ask, and the answers to each in the order shown. */
// prettier-ignore
export const QUESTIONS = {
  patch: {
    topic: "Wing patch", ask: "Spread the wing. What is the patch like?",
    answers: {
      barredBlue: "Blue, two white bars", blue: "Blue or purple, no front bar", green: "Green", bronze: "Brown, pale bars",
      square: "White square", stripe: "White stripe", gray: "Gray stripe", dark: "Plain and dark", pale: "Wing mostly white",
    },
  },
  shoulder: {
    topic: "Shoulder", ask: "What color is the front of the wing?",
    answers: { blue: "Powder blue", white: "White, or a white patch", chestnut: "Chestnut", gray: "Gray", brown: "Brown or gray-brown", dark: "Dark brown or black" },
  },
  primaries: {
    topic: "Outer wing", ask: "Is there white in the long outer feathers?",
    answers: { dark: "No white", stripe: "White runs into them", white: "All pale" },
  },
  bill: {
    topic: "Bill shape", ask: "What shape is the bill?",
    answers: {
      duck: "Ordinary duck bill", short: "Short and small", spoon: "Wide spoon", wedge: "Long wedge", saw: "Thin, with teeth",
      swollen: "Swollen or knobbed", goose: "Deep, like a goose", stubbyGoose: "Stubby triangle",
    },
  },
  billColor: {
    topic: "Bill color", ask: "What is the bill's main color?",
    answers: { dark: "Black or dark gray", blue: "Blue-gray", banded: "Pale band near the tip", yellow: "Yellow or olive", orange: "Orange, all or part", red: "Red or pink" },
  },
  gape: {
    topic: "Corner of the bill", ask: "Is there a black spot at the corner of the bill?",
    answers: { spot: "Black spot", none: "No spot" },
  },
  feet: {
    topic: "Feet", ask: "What color are the feet?",
    answers: { orange: "Orange", yellow: "Yellow or olive", red: "Red", pink: "Pink", gray: "Gray", black: "Black" },
  },
  size: {
    topic: "Size", ask: "How big is it?",
    answers: { teal: "Teal, about 1 lb", medium: "Medium, up to 2 lb", mallard: "Mallard, 2 to 3 lb", large: "Large, 3 to 5 lb", goose: "Goose, over 5 lb", swan: "Swan, over 12 lb" },
  },
  head: {
    topic: "Head color", ask: "What is the head's main color?",
    answers: { buff: "Buff or gray-brown", brown: "Dark brown", rust: "Rusty red", green: "Green", black: "Black or purple", gray: "Gray", white: "White" },
  },
  face: {
    topic: "Face", ask: "What stands out on the face?",
    answers: {
      plain: "Nothing much", line: "Dark line through the eye", ring: "White around the eye", front: "Pale patch by the bill",
      spots: "Two pale spots", cheek: "Pale cheek or strap", blaze: "White on the crown", chin: "White chin", patch: "Dark or green patch",
    },
  },
  crown: {
    topic: "Head shape", ask: "What shape is the head?",
    answers: { round: "Rounded", peaked: "Peaked", sloped: "Long and sloping", crested: "Crested" },
  },
  breast: {
    topic: "Breast", ask: "What color is the breast?",
    answers: { mottled: "Mottled or spotted", brown: "Plain brown", rust: "Chestnut or rust", gray: "Gray", black: "Black", white: "White or cream" },
  },
} as const;

export type QuestionId = keyof typeof QUESTIONS;
export type Choice<Q extends QuestionId> = keyof (typeof QUESTIONS)[Q]["answers"];

/** `choice` is null for "Not sure". */
export type Answer = { question: QuestionId; choice: string | null };

export const QUESTION_IDS = Object.keys(QUESTIONS) as QuestionId[];

export function choicesOf(question: QuestionId): string[] {
  return Object.keys(QUESTIONS[question].answers);
}

export function wordsFor({ question, choice }: Answer): string {
  const answers: Record<string, string> = QUESTIONS[question].answers;
  return choice === null ? "Not sure" : (answers[choice] ?? choice);
}

/** Answers that are easy to swap in bad light, so that picking the wrong one costs a bird less. */
// prettier-ignore
const ALIKE: { [Q in QuestionId]: [Choice<Q>, Choice<Q>][] } = {
  patch: [["barredBlue", "blue"], ["blue", "green"], ["green", "bronze"], ["bronze", "dark"], ["square", "stripe"], ["stripe", "gray"]],
  shoulder: [["gray", "brown"], ["brown", "dark"], ["gray", "blue"], ["gray", "white"], ["chestnut", "brown"]],
  primaries: [],
  bill: [["duck", "short"], ["duck", "wedge"], ["goose", "stubbyGoose"], ["wedge", "swollen"]],
  billColor: [["dark", "blue"], ["blue", "banded"], ["dark", "banded"], ["yellow", "orange"], ["orange", "red"]],
  gape: [],
  feet: [["orange", "yellow"], ["orange", "red"], ["red", "pink"], ["gray", "black"]],
  size: [["teal", "medium"], ["medium", "mallard"], ["mallard", "large"], ["large", "goose"], ["goose", "swan"]],
  head: [["buff", "brown"], ["brown", "black"], ["green", "black"], ["brown", "rust"], ["buff", "gray"], ["gray", "white"]],
  face: [["plain", "line"], ["plain", "ring"], ["front", "spots"], ["front", "chin"], ["front", "ring"]],
  crown: [["round", "peaked"], ["round", "sloped"], ["peaked", "crested"]],
  breast: [["mottled", "brown"], ["brown", "rust"], ["brown", "gray"], ["gray", "white"], ["mottled", "rust"]],
};

export function areAlike(question: QuestionId, a: string, b: string): boolean {
  const pairs: string[][] = ALIKE[question];
  return pairs.some((pair) => pair.includes(a) && pair.includes(b));
}
