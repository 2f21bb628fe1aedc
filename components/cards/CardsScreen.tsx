import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { filterName, speciesIn } from "@duck/core/cards/filter";
import { unfinishedRound } from "@duck/core/cards/progress";
import { formatScore } from "@duck/core/cards/scoring";
import { scopeOf, studyPool } from "@duck/core/cards/studySets";
import Button from "@/components/ui/Button";
import Screen from "@/components/ui/Screen";
import { useStudyChoice } from "@/hooks/useStudyChoice";
import { useTw } from "@/hooks/useTheme";
import { newChallengeHref } from "@/lib/cards/challengeHref";
import { useTextScale } from "@/lib/platform/textSize";
import { useCardProgress } from "@/stores/cardProgress";
import DeckCard from "./DeckCard";
import Figures from "./Figures";
import FilterCard from "./FilterCard";
import MixUpList from "./MixUpList";
import ProgressCard from "./ProgressCard";
import StudySetCard from "./StudySetCard";
import UnsavedNotice from "./UnsavedNotice";

export default function CardsScreen(): ReactElement {
  const tw = useTw();
  const half = [tw`grow max-w-full`, { flexBasis: 110 * useTextScale() }];
  const { choice, needsFlyway, loading } = useStudyChoice();
  const progress = useCardProgress(({ value }) => value);
  const species = speciesIn(choice.filter);
  const cardCount = studyPool(choice, progress).length;
  const resumable = unfinishedRound(progress, scopeOf(choice)) !== undefined;
  const blocked = loading || needsFlyway;
  return (
    <Screen
      tab
      title="Cards"
      subtitle={needsFlyway ? "No flyway picked" : filterName(choice.filter)}
      actions={
        <View style={tw`flex-1 flex-row flex-wrap gap-2`}>
          <Button
            label="Challenge"
            look="plain"
            disabled={blocked}
            onPress={() => router.push(newChallengeHref(choice.filter))}
            style={half}
          />
          <Button
            label="Study"
            disabled={blocked || (cardCount === 0 && !resumable)}
            onPress={() => router.push("/study")}
            style={half}
          />
        </View>
      }
    >
      <UnsavedNotice />
      <Figures
        figures={{
          Streak: progress.currentStreak,
          "Best streak": progress.bestStreak,
          "Best score": formatScore(progress.bestChallengeScore),
        }}
      />
      <FilterCard />
      <StudySetCard choice={choice} cardCount={cardCount} />
      <DeckCard />
      <ProgressCard species={species} schedules={progress.schedules} />
      <MixUpList mixUps={progress.mixUps} species={species} />
    </Screen>
  );
}
