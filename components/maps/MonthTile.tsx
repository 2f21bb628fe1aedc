import type { ReactElement } from "react";
import { View, type DimensionValue } from "react-native";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";
import { levelWord } from "@/lib/maps/words";

type Props = {
  name: string;
  text: string;
  width: DimensionValue;
  /** 0 to 9 where the hunter hunts, drawn as a bar. */
  level?: number;
  selected: boolean;
  onPress(): void;
};

const BAR_STEP = 2;

export default function MonthTile({ name, text, width, level, selected, onPress }: Props): ReactElement {
  const tw = useTw();
  const look = selected ? "bg-accent-soft border-accent" : "bg-fill border-fill";
  return (
    <Tap
      role="radio"
      label={level === undefined ? name : `${name}, ${levelWord(level)} where I hunt`}
      selected={selected}
      onPress={onPress}
      style={[tw`p-0.5`, { width }]}
    >
      <View style={tw`grow items-center justify-center gap-1 py-1 rounded-xl border-2 ${look}`}>
        {level !== undefined && (
          <View
            style={[
              tw`w-7 rounded-sm ${level > 0 ? "bg-accent" : "bg-edge"}`,
              { height: 1 + level * BAR_STEP, marginTop: (9 - level) * BAR_STEP },
            ]}
          />
        )}
        <Text kind="tab" tone={selected ? "accent" : "ink"}>
          {text}
        </Text>
      </View>
    </Tap>
  );
}
