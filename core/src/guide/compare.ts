import { ROSTER, type SpeciesId, type View } from "@/content/roster";
import { SPECIES } from "@/content/species";
import { differencesBetween, type Bird, type Difference, type Pair } from "./compareRows";
import { lookalikesOf, matchingView } from "./lookalikes";
import { VIEW_LABELS } from "./views";

export type Comparison = {
  birds: Pair<Bird>;
  /** What to check first: a sentence or two, or a line for each bird. */
  verdict: { title: string; lines: string[]; inseparable: boolean };
  differences: Difference[];
};

/** The species' view that an address asks for, or its first where the address names none. */
export function askedView(id: SpeciesId, text: unknown): View {
  const view = (Object.keys(VIEW_LABELS) as View[]).find((known) => known === text);
  return matchingView(id, view ?? "drake");
}

/** The two ways to set these species side by side, labelled for a toggle. */
export function viewChoices(a: SpeciesId, b: SpeciesId): { value: View; label: string }[] {
  return ROSTER[a].views.map((view) => ({
    value: view,
    label: [...new Set([view, matchingView(b, view)])].map((each) => VIEW_LABELS[each]).join(" / "),
  }));
}

function verdictOn(birds: Pair<Bird>): Comparison["verdict"] {
  const [a, b] = birds;
  if (a.id === b.id) return { title: "In autumn", lines: [SPECIES[a.id].autumn], inseparable: false };
  const lookalike = lookalikesOf(a.id, a.view).find(({ id }) => id === b.id);
  if (lookalike) {
    const { decidingMark, inseparable } = lookalike;
    return { title: inseparable ? "Often cannot be told apart" : "Deciding mark", lines: [decidingMark], inseparable };
  }
  const lines = birds.map(({ id, view }) => `${ROSTER[id].name}: ${SPECIES[id].marks[view]?.[0]?.text}.`);
  return { title: "Look first for", lines, inseparable: false };
}

/** Sets two species side by side in the same sex or age. A species beside itself shows its two views. */
export function compare(a: SpeciesId, b: SpeciesId, view: View): Comparison {
  const [first, second] = a === b ? ROSTER[a].views : [matchingView(a, view), matchingView(b, view)];
  const birds: Pair<Bird> = [
    { id: a, view: first },
    { id: b, view: second },
  ];
  return { birds, verdict: verdictOn(birds), differences: differencesBetween(birds) };
}
