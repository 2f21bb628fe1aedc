import { ROSTER, SPECIES_IDS, type SpeciesId, type View } from "@/content/roster";
import { areAlike, QUESTION_IDS, type Answer, type QuestionId } from "./questions";
import { traitsOf, type Traits } from "./traits";

/** `doubt` is what the answers hold against a bird, and `misfits` are the questions that it came from. */
type Fit = { id: SpeciesId; view: View; traits: Traits; doubt: number; misfits: QuestionId[] };

/** `eitherView` is true where the answers fit the species' other plumage just as well. */
export type Candidate = Fit & { eitherView: boolean };

const NEAR_MISS = 1;
const MISS = 2;
/** How much less a bird counts, when choosing a question, for each point of doubt. */
const FADE = 0.12;
const FEWEST_QUESTIONS = 4;

const BIRDS = SPECIES_IDS.flatMap((id) => ROSTER[id].views.map((view) => ({ id, view, traits: traitsOf(id, view) })));

function doubtFrom({ question, choice }: Answer, traits: Traits): number {
  if (choice === null || choice === traits[question]) return 0;
  return areAlike(question, choice, traits[question]) ? NEAR_MISS : MISS;
}

/** Every plumage of every species, best fit first. */
function weigh(answers: readonly Answer[]): Fit[] {
  return BIRDS.map(({ id, view, traits }) => {
    const against = answers.filter((answer) => doubtFrom(answer, traits) > 0);
    const doubt = against.reduce((sum, answer) => sum + doubtFrom(answer, traits), 0);
    return { id, view, traits, doubt, misfits: against.map(({ question }) => question) };
  }).sort((a, b) => a.doubt - b.doubt);
}

/** All 40 species, each in the plumage that fits best. `likelihood` only orders birds that fit equally well. */
export function rank(answers: readonly Answer[], likelihood: (id: SpeciesId) => number = () => 0): Candidate[] {
  const fits = weigh(answers);
  return SPECIES_IDS.map((id) => {
    const [best, other] = fits.filter((fit) => fit.id === id) as [Fit, Fit];
    return { ...best, eitherView: best.doubt === other.doubt };
  }).sort((a, b) => a.doubt - b.doubt || likelihood(b.id) - likelihood(a.id));
}

/** The birds that share first place. */
export function bestFits(ranked: readonly Candidate[]): Candidate[] {
  return ranked.filter(({ doubt }) => doubt === ranked[0]?.doubt);
}

/** Three birds, or up to five where that many share first place. */
export function shortList(ranked: readonly Candidate[]): Candidate[] {
  return ranked.slice(0, Math.min(5, Math.max(3, bestFits(ranked).length)));
}

/** The weight of all pairs of birds, of different species, that a question tells apart. */
function splitting(question: QuestionId, birds: readonly Fit[]): number {
  const weights = birds.map(({ doubt }) => FADE ** doubt);
  const choices = birds.map(({ traits }) => traits[question]);
  let total = 0;
  birds.forEach((a, i) => {
    for (let j = 0; j < i; j++) {
      if (choices[i] !== choices[j] && a.id !== birds[j]!.id) total += weights[i]! * weights[j]!;
    }
  });
  return total;
}

/** The question that best splits the birds still in the running. None once one wrong answer could not change the leader. */
export function nextQuestion(answers: readonly Answer[]): QuestionId | undefined {
  const birds = weigh(answers);
  const margin = answers.length < FEWEST_QUESTIONS ? 2 * MISS : MISS;
  const running = birds.filter(({ doubt }) => doubt <= birds[0]!.doubt + margin);
  return QUESTION_IDS.filter((question) => !answers.some((answer) => answer.question === question))
    .map((question) => ({ question, split: splitting(question, running) }))
    .filter(({ split }) => split > 0)
    .sort((a, b) => b.split - a.split)[0]?.question;
}
