import Fuse from "fuse.js";
import { SPECIES_IDS, type SpeciesId, type View } from "@/content/roster";
import { allTerms, wordsOf, type Term } from "./searchTerms";

/** `reason` says why a bird matched, where its name does not show it. */
export type Match = { id: SpeciesId; reason?: string };

/** Best match first. `view` is the plumage that was typed with the name, as in "hen mallard". */
export type SearchResult = { matches: Match[]; view?: View; note?: string };

const VIEW_WORDS = new Map<string, View>([
  ["drake", "drake"],
  ["male", "drake"],
  ["hen", "hen"],
  ["female", "hen"],
  ["juvenile", "juvenile"],
  ["young", "juvenile"],
  ["adult", "adult"],
]);

const COOT_NOTE = "Sea duck hunters call scoters coots. The American Coot is no duck, and is not in this guide.";

const SHORTEST_TYPO = 4;
/** Fuse scores are errors per letter: a third allows one slip in a short name and two in "mallard". */
const MOST_ERRORS = 0.34;
const NEARLY_AS_GOOD = 0.05;

/** The word as typed, and what it may be the plural of. */
function forms(word: string): string[] {
  if (word.length < 4 || !word.endsWith("s")) return [word];
  return [word, word.slice(0, -1), word.replace(/ies$/, "y")];
}

function viewOf(word: string): View | undefined {
  return VIEW_WORDS.get(word.replace(/s$/, ""));
}

const begins = (term: Term, typed: string[]): boolean =>
  term.tails.some((tail) => typed.some((form) => tail.startsWith(form)));

function spelledRight(words: string[]): Term[] {
  const whole = forms(words.join(""));
  const each = words.map(forms);
  const found = allTerms().filter((term) => begins(term, whole) || each.every((typed) => begins(term, typed)));
  const rank = (term: Term): number => (whole.includes(term.key) ? 0 : 2) + (term.kind === "name" ? 0 : 1);
  return [0, 1, 2, 3].flatMap((place) => found.filter((term) => rank(term) === place));
}

/** Reads "mallard dra" as "mallard", so that the bird stays while "drake" is being typed. */
function withoutUnfinishedView(words: string[]): Term[] {
  const last = words.at(-1) ?? "";
  const unfinished = words.length > 1 && [...VIEW_WORDS.keys()].some((word) => word.startsWith(last));
  return unfinished ? spelledRight(words.slice(0, -1)) : [];
}

let fuse: Fuse<Term> | undefined;

function misspelled(words: string[]): Term[] {
  const typed = words.join("");
  if (typed.length < SHORTEST_TYPO) return [];
  fuse ??= new Fuse(allTerms(), {
    keys: ["key"],
    threshold: MOST_ERRORS,
    includeScore: true,
    ignoreLocation: true,
    ignoreFieldNorm: true,
  });
  const results = fuse.search(typed);
  const limit = Math.min((results[0]?.score ?? 0) + NEARLY_AS_GOOD, MOST_ERRORS);
  const lengthGap = (term: Term): number => Math.abs(term.key.length - typed.length);
  return results
    .filter(({ score = 0 }) => score <= limit)
    .map(({ item }) => item)
    .sort((a, b) => Number(b.kind === "name") - Number(a.kind === "name") || lengthGap(a) - lengthGap(b));
}

function reasonFor({ kind, text }: Term): string {
  if (kind === "unprinted") return "Once had this name";
  return kind === "nickname" ? `Also called “${text}”` : text;
}

function oneMatchPerSpecies(terms: Term[]): Match[] {
  const byName = new Set(terms.filter(({ kind }) => kind === "name").map(({ id }) => id));
  const matches = new Map<SpeciesId, Match>();
  for (const term of terms) {
    const { id } = term;
    if (!matches.has(id)) matches.set(id, byName.has(id) ? { id } : { id, reason: reasonFor(term) });
  }
  return [...matches.values()];
}

function findTerms(words: string[]): Term[] {
  for (const attempt of [spelledRight, withoutUnfinishedView, misspelled]) {
    const terms = attempt(words);
    if (terms.length > 0) return terms;
  }
  return [];
}

/** Finds birds by name, nickname or scientific name. With no name typed, every bird matches. */
export function searchSpecies(query: string): SearchResult {
  const typed = wordsOf(query);
  const view = typed.map(viewOf).find(Boolean);
  const words = typed.filter((word) => !viewOf(word));
  if (words.length === 0) return { matches: SPECIES_IDS.map((id) => ({ id })), view };
  const note = words.some((word) => forms(word).includes("coot")) ? COOT_NOTE : undefined;
  return { matches: oneMatchPerSpecies(findTerms(words)), view, note };
}
