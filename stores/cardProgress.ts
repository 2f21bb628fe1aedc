import type { FlashCard } from "@duck/core/cards/card";
import {
  NO_PROGRESS,
  withChallengeAnswer,
  withChallengeScore,
  withRound,
  withStudyAnswer,
  withStudyAnswerUndone,
  type Progress,
} from "@duck/core/cards/progress";
import type { Filter } from "@duck/core/cards/filter";
import type { Answer } from "@duck/core/cards/scoring";
import { scopeOf, studyPool, type StudyChoice } from "@duck/core/cards/studySets";
import { disk } from "@/lib/platform/disk";
import { createSavedStore } from "@/lib/saved/createSavedStore";

export const cardProgress = createSavedStore<Progress>({ disk, key: "cardProgress", initial: NO_PROGRESS });
export const useCardProgress = cardProgress.useStore;

/** New cards come in the order of how common they are in the flyways of `favor`. */
export function openRound(choice: StudyChoice, favor: Filter): Promise<boolean> {
  const now = Date.now();
  return cardProgress.update((progress) =>
    withRound(progress, { scope: scopeOf(choice), pool: studyPool(choice, progress), favor, now }),
  );
}

export function saveStudyAnswer(card: FlashCard, knew: boolean): void {
  const now = Date.now();
  void cardProgress.update((progress) => withStudyAnswer(progress, card, knew, now));
}

export function undoStudyAnswer(): void {
  void cardProgress.update(withStudyAnswerUndone);
}

export function saveChallengeAnswer(answer: Answer): void {
  const now = Date.now();
  void cardProgress.update((progress) => withChallengeAnswer(progress, answer, now));
}

export function saveChallengeScore(tenths: number): void {
  void cardProgress.update((progress) => withChallengeScore(progress, tenths));
}
