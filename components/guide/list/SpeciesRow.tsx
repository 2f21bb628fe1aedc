import { lengthText } from "@duck/core/guide/size";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { ROSTER, type SpeciesId, type View as BirdView } from "@/content/roster";
import { SPECIES } from "@/content/species";
import { useTw } from "@/hooks/useTheme";
import { useLargeText } from "@/hooks/useLargeText";
import BirdPicture from "../BirdPicture";

type Props = { id: SpeciesId; view?: BirdView; reason?: string };

export default function SpeciesRow({ id, view, reason }: Props): ReactElement {
  const tw = useTw();
  const stacked = useLargeText();
  const { name, views } = ROSTER[id];
  const shown = view && views.includes(view) ? view : views[0];
  const size = lengthText(SPECIES[id].size.lengthCm);
  return (
    <View style={tw`px-4 pb-2`}>
      <Tap
        testID="species-row"
        label={[name, reason, size].filter(Boolean).join(", ")}
        onPress={() => router.push(shown === views[0] ? `/species/${id}` : `/species/${id}?view=${shown}`)}
        style={tw`gap-3 p-1.5 rounded-2xl bg-card border border-line ${stacked ? "p-3" : "flex-row items-center"}`}
      >
        <View style={tw`w-27 rounded-xl overflow-hidden`}>
          <BirdPicture id={id} view={shown} thumb />
        </View>
        <View style={!stacked && tw`flex-1`}>
          <Text kind="label">{name}</Text>
          {reason !== undefined && (
            <Text kind="small" tone="accent">
              {reason}
            </Text>
          )}
          <Text kind="small" tone="muted">
            {size}
          </Text>
        </View>
      </Tap>
    </View>
  );
}
