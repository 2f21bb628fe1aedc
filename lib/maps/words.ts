import { LEVEL, listInWords } from "@duck/core/guide/places";
import { AREAS, type Coverage } from "./atlas";

// prettier-ignore
export const MONTHS = [
  "January", "February", "March", "April", "May", "June",
  "July", "August", "September", "October", "November", "December",
];

export function levelWord(level: number): string {
  if (level >= LEVEL.common) return "common";
  if (level >= LEVEL.regular) return "regular";
  if (level >= LEVEL.uncommon) return "uncommon";
  return level >= LEVEL.rare ? "rare" : "not expected";
}

/** Such as "all year", or "October to April and in June". `months` has twelve entries, January first. */
export function monthsInWords(months: boolean[]): string {
  if (months.every(Boolean)) return "all year";
  const spans = months.flatMap((on, first) => {
    if (!on || months[(first + 11) % 12]) return [];
    let last = first;
    while (months[(last + 1) % 12]) last = (last + 1) % 12;
    return last === first ? `in ${MONTHS[first]}` : `${MONTHS[first]} to ${MONTHS[last]}`;
  });
  return listInWords(spans);
}

/** When a bird is at a place, from its twelve monthly levels there. */
export function timingInWords(levels: number[]): string {
  const peak = Math.max(...levels);
  if (peak < LEVEL.rare) return "Not expected in any month.";
  const atLeast = (level: number): string => monthsInWords(levels.map((one) => one >= level));
  if (peak < LEVEL.uncommon) return `Rare, ${atLeast(LEVEL.rare)}.`;
  const present = atLeast(LEVEL.uncommon);
  if (peak < LEVEL.regular) return `Uncommon, ${present}.`;
  const [word, best] = peak < LEVEL.common ? ["Regular", atLeast(LEVEL.regular)] : ["Common", atLeast(LEVEL.common)];
  return best === present ? `${word}, ${best}.` : `${word}, ${best}. Some are around ${present}.`;
}

export function coverageInWords(coverage: Coverage): string {
  const named = (digit: string): string => listInWords(Object.keys(AREAS).filter((_, at) => coverage[at] === digit));
  const [much, parts] = [named("2"), named("1")];
  return [much && `Much of ${much}.`, parts && `Parts of ${parts}.`].filter(Boolean).join(" ") || "Few reports.";
}
