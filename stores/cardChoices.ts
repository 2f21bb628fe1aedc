import type { StudySet } from "@duck/core/cards/studySets";
import { disk } from "@/lib/platform/disk";
import { createSavedStore } from "@/lib/saved/createSavedStore";

/** The flyways themselves are in the `home` store, shared with the Guide. */
export type CardChoices = { myFlyways: boolean; set: StudySet };

export const cardChoices = createSavedStore<CardChoices>({
  disk,
  key: "cardChoices",
  initial: { myFlyways: false, set: "everything" },
});
export const useCardChoices = cardChoices.useStore;

export function chooseCards(choices: Partial<CardChoices>): void {
  void cardChoices.update((before) => ({ ...before, ...choices }));
}
