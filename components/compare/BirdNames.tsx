import type { Bird, Pair } from "@duck/core/guide/compareRows";
import { VIEW_LABELS } from "@duck/core/guide/views";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { ROSTER } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";
import { birdLabel } from "./birdLabel";
import { useLargeText } from "@/hooks/useLargeText";

/** The column heads. Each opens its species page. */
export default function BirdNames({ birds }: { birds: Pair<Bird> }): ReactElement {
  const tw = useTw();
  const stacked = useLargeText();
  return (
    <View style={tw.style("gap-2 py-1 bg-ground border-b border-line", !stacked && "flex-row")}>
      {birds.map((bird, side) => (
        <Tap
          key={side}
          role="link"
          label={`Open ${birdLabel(bird)}`}
          onPress={() => router.push(`/species/${bird.id}?view=${bird.view}`)}
          style={tw.style("justify-end py-1", !stacked && "flex-1")}
        >
          <Text kind="label" tone="accent">
            {ROSTER[bird.id].name}
          </Text>
          <Text kind="small" tone="muted">
            {VIEW_LABELS[bird.view]}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
