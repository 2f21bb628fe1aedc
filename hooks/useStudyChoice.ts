import type { Filter } from "@duck/core/cards/filter";
import type { StudyChoice } from "@duck/core/cards/studySets";
import { useCardChoices } from "@/stores/cardChoices";
import { useHome } from "@/stores/home";

type Chosen = {
  choice: StudyChoice;
  /** Where the hunter hunts, whether or not the filter is on. */
  homeFlyways: Filter;
  myFlyways: boolean;
  /** "My flyways" is on with none picked. */
  needsFlyway: boolean;
  loading: boolean;
};

export function useStudyChoice(): Chosen {
  const choices = useCardChoices();
  const home = useHome();
  const { myFlyways, set } = choices.value;
  const { flyways, region } = home.value;
  return {
    choice: { set, filter: myFlyways ? flyways : [], region },
    homeFlyways: flyways,
    myFlyways,
    needsFlyway: myFlyways && flyways.length === 0,
    loading: choices.phase === "loading" || home.phase === "loading",
  };
}
