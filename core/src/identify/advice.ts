import { ROSTER } from "@/content/roster";
import { SPECIES } from "@/content/species";
import { lookalikesOf } from "../guide/lookalikes";
import { QUESTIONS, wordsFor } from "./questions";
import { bestFits, type Candidate } from "./ranking";

const NAMES_SHOWN = 3;

/** Who is still in the running, in a line. */
export function standing(ranked: readonly Candidate[]): { count: string; names: string } {
  const best = bestFits(ranked);
  const names = ranked.slice(0, NAMES_SHOWN).map(({ id }) => ROSTER[id].name);
  const more = best.length - NAMES_SHOWN;
  return {
    count: best.length === 1 ? "1 bird fits best" : `${best.length} birds fit best`,
    names:
      more > 0
        ? `${names.join(", ")} and ${more} more`
        : [names.slice(0, best.length), names.slice(best.length)]
            .filter((some) => some.length > 0)
            .map((some) => some.join(", "))
            .join(", then "),
  };
}

/** What this bird would show where the answers said otherwise. */
export function expectedInstead({ misfits, traits }: Candidate): string[] {
  return misfits.map(
    (question) =>
      `${QUESTIONS[question].topic} would be: ${wordsFor({ question, choice: traits[question] }).toLowerCase()}`,
  );
}

/** The mark that settles it, where the guide knows the two as lookalikes. */
export function decidingMark(bird: Candidate, rival: Candidate): string | undefined {
  return lookalikesOf(bird.id, bird.view).find(({ id }) => id === rival.id)?.decidingMark;
}

export function marksToCheck({ id, view }: Candidate): string[] {
  return (SPECIES[id].marks[view] ?? []).slice(0, 2).map(({ text }) => text);
}
