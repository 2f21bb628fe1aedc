import { createContext, useContext } from "react";
import type { TailwindFn } from "twrnc";
import { PALETTES, type Color, type Scheme } from "@/lib/theme/palette";
import { twFor } from "@/lib/theme/tw";

export const SchemeContext = createContext<Scheme>("light");

export function useTw(): TailwindFn {
  return twFor(useContext(SchemeContext));
}

export function usePalette(): Record<Color, string> {
  return PALETTES[useContext(SchemeContext)];
}
