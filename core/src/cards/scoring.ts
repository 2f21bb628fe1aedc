import type { SpeciesId } from "@/content/roster";
import type { Question } from "./challenge";

export const QUESTION_SECONDS = 10;
export const QUESTION_MS = QUESTION_SECONDS * 1000;

/** Nothing is picked when the time ran out. */
export type Answer = { question: Question; picked?: SpeciesId; usedMs: number };

export const isRight = ({ question, picked }: Answer): boolean => picked === question.card.id;

/** In whole tenths: a point for a right answer, and a tenth for each second left. */
export function tenthsFor(answer: Answer): number {
  if (!isRight(answer)) return 0;
  const leftMs = Math.min(QUESTION_MS, Math.max(0, QUESTION_MS - answer.usedMs));
  return 10 + Math.round(leftMs / 1000);
}

export const scoreOf = (answers: readonly Answer[]): number => answers.reduce((sum, one) => sum + tenthsFor(one), 0);

export const formatScore = (tenths: number): string => (tenths / 10).toFixed(1);
