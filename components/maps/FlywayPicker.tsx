import type { ReactElement } from "react";
import { View } from "react-native";
import { withFlyway } from "@duck/core/guide/places";
import Chip from "@/components/ui/Chip";
import Text from "@/components/ui/Text";
import { FLYWAY_NAMES, FLYWAYS } from "@/content/flyways";
import { useTw } from "@/hooks/useTheme";
import { home, useHome } from "@/stores/home";
import FlywayMap from "./FlywayMap";

export default function FlywayPicker(): ReactElement {
  const tw = useTw();
  const { phase, value: place } = useHome();
  return (
    <View style={tw`gap-3`}>
      <View style={tw`w-44 self-center`}>
        <FlywayMap place={place} />
      </View>
      <View role="group" aria-label="My flyways" style={tw`flex-row flex-wrap gap-2`}>
        {FLYWAYS.map((flyway) => {
          const selected = place.flyways.includes(flyway);
          return (
            <View key={flyway} style={tw`grow min-w-[44%] max-w-full`}>
              <Chip
                label={FLYWAY_NAMES[flyway]}
                selected={selected}
                onPress={() => void home.update((saved) => withFlyway(saved, flyway, !selected))}
                style={tw`px-1.5`}
              />
            </View>
          );
        })}
      </View>
      {phase === "failed" && (
        <Text role="alert" kind="small" tone="danger">
          This choice is not saved on your phone, so it lasts only until you close the app. Free some space and pick
          again.
        </Text>
      )}
    </View>
  );
}
