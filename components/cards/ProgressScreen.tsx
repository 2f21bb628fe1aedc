import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { cardsOf, keyOf } from "@duck/core/cards/card";
import { filterName, speciesIn } from "@duck/core/cards/filter";
import { standingOf } from "@duck/core/cards/schedule";
import { VIEW_LABELS } from "@duck/core/guide/views";
import Badge from "@/components/ui/Badge";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { ROSTER } from "@/content/roster";
import { useStudyChoice } from "@/hooks/useStudyChoice";
import { useTw } from "@/hooks/useTheme";
import { useCardProgress } from "@/stores/cardProgress";
import { leaveToCards } from "./leaveToCards";

const LOOKS = {
  known: { mood: "accent", icon: "checkmark-circle" },
  learning: { mood: "warn", icon: "contrast" },
  new: { mood: "muted", icon: "ellipse-outline" },
} as const;

export default function ProgressScreen(): ReactElement {
  const tw = useTw();
  const { filter } = useStudyChoice().choice;
  const schedules = useCardProgress(({ value }) => value.schedules);
  return (
    <Screen title="Progress" subtitle={filterName(filter)} onBack={leaveToCards}>
      <RowGroup note="A card is known when you got it right last time and should still know it in two days.">
        {speciesIn(filter).map((id) => {
          const badges = cardsOf(id).map((card) => {
            const standing = standingOf(schedules[keyOf(card)]);
            return { ...LOOKS[standing], text: `${VIEW_LABELS[card.view]}: ${standing}` };
          });
          return (
            <Tap
              key={id}
              label={[ROSTER[id].name, ...badges.map(({ text }) => text)].join(", ")}
              onPress={() => router.push(`/species/${id}`)}
              style={tw`gap-1.5 px-4 py-3`}
            >
              <Text kind="label">{ROSTER[id].name}</Text>
              <View style={tw`flex-row flex-wrap gap-2`}>
                {badges.map((badge) => (
                  <Badge key={badge.text} {...badge} />
                ))}
              </View>
            </Tap>
          );
        })}
      </RowGroup>
    </Screen>
  );
}
