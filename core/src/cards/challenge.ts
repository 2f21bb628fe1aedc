import { ROSTER, type SpeciesId } from "@/content/roster";
import { inseparable, lookalikesOf } from "../guide/lookalikes";
import { cardsOf, type FlashCard } from "./card";
import { diceFrom, type Dice } from "./dice";
import { speciesIn, weightOf, type Filter } from "./filter";

/** Raise it when a seed would deal differently: a change here, or to the roster, abundances or lookalikes. */
export const DEALING_VERSION = 1;
export const QUESTION_COUNT = 20;
const WRONG_CHOICES = 3;

export type Challenge = { seed: number; filter: Filter };
export type Question = { card: FlashCard; choices: SpeciesId[] };

/** The hardest fair choices: the bird's lookalikes, then theirs, then its group, all in the same plumage. */
function wrongChoices({ id, view }: FlashCard, pool: SpeciesId[], dice: Dice): SpeciesId[] {
  const alike = (bird: SpeciesId): SpeciesId[] =>
    lookalikesOf(bird, view).flatMap((other) => (other.view === view ? [other.id] : []));
  const fair = pool.filter(
    (other) => other !== id && ROSTER[other].views.includes(view) && !inseparable(id, other, view),
  );
  const near = alike(id);
  const tiers = [near, near.flatMap(alike), fair.filter((other) => ROSTER[other].group === ROSTER[id].group), fair];
  const ranked = tiers.flatMap((tier) => dice.shuffle(fair.filter((other) => tier.includes(other))));
  return [...new Set(ranked)].slice(0, WRONG_CHOICES);
}

/** Depends on its argument and committed content only, never on the deck, the photos or the hunter's progress. */
export function dealChallenge({ seed, filter }: Challenge): Question[] {
  const dice = diceFrom(seed);
  const pool = speciesIn(filter);
  const birds = dice.shuffle(dice.draw(pool, QUESTION_COUNT, (id) => weightOf(id, filter)));
  return birds.map((id) => {
    const cards = cardsOf(id);
    const card = cards[dice.below(cards.length)]!;
    return { card, choices: dice.shuffle([id, ...wrongChoices(card, pool, dice)]) };
  });
}
