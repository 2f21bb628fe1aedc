import { create, type TailwindFn } from "twrnc";
import { PALETTES, type Scheme } from "./palette";

const made: Partial<Record<Scheme, TailwindFn>> = {};

/** One instance a scheme, so that a style memoised on `tw` changes with the theme. */
export function twFor(scheme: Scheme): TailwindFn {
  return (made[scheme] ??= create({ theme: { extend: { colors: PALETTES[scheme] } } }));
}
