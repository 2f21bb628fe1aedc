import type { SpeciesId } from "@/content/roster";
import { SPECIES } from "@/content/species";

export type Span = readonly [min: number, max: number];

const CM_PER_INCH = 2.54;
const GRAMS_PER_POUND = 453.6;

function spanText(span: Span, per: number, digits: number, unit: string): string {
  const [min, max] = span.map((value) => (value / per).toFixed(digits));
  return `${min === max ? min : `${min}–${max}`}\u00a0${unit}`;
}

export function lengthText(cm: Span): string {
  return `${spanText(cm, 1, 0, "cm")} · ${spanText(cm, CM_PER_INCH, 0, "in")}`;
}

export function weightText(grams: Span): string {
  const metric = grams[1] < 1000 ? spanText(grams, 1, 0, "g") : spanText(grams, 1000, 1, "kg");
  return `${metric} · ${spanText(grams, GRAMS_PER_POUND, 1, "lb")}`;
}

export const middleOf = ([min, max]: Span): number => (min + max) / 2;

/** Goes by weight, since a long tail or neck does not make a big bird. */
export function sizeAgainstMallard(id: SpeciesId): string {
  if (id === "mallard") return "The duck that others are measured against.";
  const ratio = middleOf(SPECIES[id].size.weightG) / middleOf(SPECIES.mallard.size.weightG);
  if (ratio < 0.5) return "Much smaller than a mallard.";
  if (ratio < 0.85) return "Smaller than a mallard.";
  if (ratio < 1.18) return "About as heavy as a mallard.";
  return ratio < 2.5 ? "Heavier than a mallard." : "Much bigger than a mallard.";
}
