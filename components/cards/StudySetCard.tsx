import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { STUDY_SETS, type StudyChoice, type StudySet } from "@duck/core/cards/studySets";
import { regionName } from "@duck/core/guide/places";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Chip from "@/components/ui/Chip";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";
import { useTextScale } from "@/lib/platform/textSize";
import { chooseCards } from "@/stores/cardChoices";

const SET_NAMES: Record<StudySet, string> = {
  everything: "All cards",
  state: "My state",
  hens: "Hens only",
  "mix-ups": "My mix-ups",
};

function describe({ set, region }: StudyChoice, count: number): string {
  const cards = count === 1 ? "1 card" : `${count} cards`;
  switch (set) {
    case "everything":
      return `${cards}, with drakes and hens apart.`;
    case "hens":
      return `${cards}: the brown birds that fool most hunters.`;
    case "state":
      if (!region) return "Pick your state or province to study its birds.";
      return `${cards}: birds of ${regionName(region)} from September to January.`;
    case "mix-ups":
      if (count === 0) return "No mix-ups yet. Birds that you miss or confuse will gather here.";
      return `${cards} that you have missed or confused.`;
  }
}

type Props = { choice: StudyChoice; cardCount: number };

export default function StudySetCard({ choice, cardCount }: Props): ReactElement {
  const tw = useTw();
  const scale = useTextScale();
  return (
    <Card title="What to study">
      <View role="radiogroup" aria-label="What to study" style={tw`flex-row flex-wrap gap-2`}>
        {STUDY_SETS.map((set) => (
          <Chip
            key={set}
            role="radio"
            label={SET_NAMES[set]}
            selected={set === choice.set}
            onPress={() => chooseCards({ set })}
            style={[tw`grow max-w-full px-2`, { flexBasis: 120 * scale }]}
          />
        ))}
      </View>
      <Text aria-live="polite" kind="small" tone="muted">
        {describe(choice, cardCount)}
      </Text>
      {choice.set === "state" && (
        <Button
          label={choice.region ? "Change state" : "Pick my state"}
          look="plain"
          onPress={() => router.push("/where-i-hunt")}
        />
      )}
    </Card>
  );
}
