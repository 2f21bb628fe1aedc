import { ROSTER, SPECIES_IDS, type SpeciesId } from "@/content/roster";
import { SPECIES } from "@/content/species";

/** One thing that a species is called. An `unprinted` name is matched but never shown. */
export type Term = {
  id: SpeciesId;
  kind: "name" | "nickname" | "scientific" | "unprinted";
  text: string;
  /** The words run together, so that spacing and hyphens do not matter. */
  key: string;
  /** The key from the start of each word on: "woodduck", "duck". */
  tails: string[];
};

export function wordsOf(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/['‘’`]/g, "")
    .replace(/grey/g, "gray")
    .replace(/geese/g, "goose")
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

function term(id: SpeciesId, kind: Term["kind"], text: string): Term {
  const words = wordsOf(text);
  return { id, kind, text, key: words.join(""), tails: words.map((_, start) => words.slice(start).join("")) };
}

let terms: Term[] | undefined;

/** In the guide's order, each species' own name first. Built on first use, to keep it out of the app's start. */
export function allTerms(): Term[] {
  return (terms ??= SPECIES_IDS.flatMap((id) => [
    term(id, "name", ROSTER[id].name),
    ...SPECIES[id].nicknames.map((text) => term(id, "nickname", text)),
    term(id, "scientific", ROSTER[id].scientific),
    ...(SPECIES[id].hiddenNicknames ?? []).map((text) => term(id, "unprinted", text)),
  ]));
}
