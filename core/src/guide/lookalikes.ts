import { LOOKALIKE_PAIRS } from "@/content/lookalikes";
import { ROSTER, type SpeciesId, type View } from "@/content/roster";

export type Lookalike = { id: SpeciesId; view: View; decidingMark: string; inseparable: boolean };

/** The view of this species to set beside `view` of any other: drake with adult, hen with juvenile or blue morph. */
export function matchingView(id: SpeciesId, view: View): View {
  const [first, second] = ROSTER[id].views;
  return view === "drake" || view === "adult" ? first : second;
}

/** What this view of the bird is mistaken for, the costliest mistake first. */
export function lookalikesOf(id: SpeciesId, view: View): Lookalike[] {
  return LOOKALIKE_PAIRS.filter(
    ({ birds, views }) => birds.includes(id) && views.includes(matchingView(birds[0], view)),
  ).map(({ birds, decidingMark, inseparable = false }) => {
    const other = birds[0] === id ? birds[1] : birds[0];
    return { id: other, view: matchingView(other, view), decidingMark, inseparable };
  });
}

export function inseparable(a: SpeciesId, b: SpeciesId, view: View): boolean {
  return lookalikesOf(a, view).some((lookalike) => lookalike.id === b && lookalike.inseparable);
}
