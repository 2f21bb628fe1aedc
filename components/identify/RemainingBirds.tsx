import type { ReactElement } from "react";
import { View } from "react-native";
import { standing } from "@duck/core/identify/advice";
import type { Candidate } from "@duck/core/identify/ranking";
import Icon from "@/components/ui/Icon";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

type Props = { ranked: Candidate[]; onPress(): void };

/** Keeps the leading birds in view under the question, and opens the short list early. */
export default function RemainingBirds({ ranked, onPress }: Props): ReactElement {
  const tw = useTw();
  const { count, names } = standing(ranked);
  return (
    <Tap
      label={`${count}: ${names}. Show the short list`}
      onPress={onPress}
      style={tw`flex-row items-center gap-2 px-3 py-1.5 rounded-2xl bg-accent-soft`}
    >
      <View style={tw`flex-1`}>
        <Text kind="tab" tone="accent">
          {count}
        </Text>
        <Text kind="tab">{names}</Text>
      </View>
      <Icon name="chevron-forward" size={20} tone="accent" />
    </Tap>
  );
}
