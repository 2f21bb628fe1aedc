import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import Chip from "@/components/ui/Chip";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";
import { levelWord, MONTHS } from "@/lib/maps/words";

type Props = {
  /** Undefined is the whole year. */
  month?: number;
  onChange(month?: number): void;
  /** The bird's twelve levels where the hunter hunts, drawn as bars. */
  levels?: number[];
};

/** The least screen width at which six glove-sized months fit across a card. */
const SIX_ACROSS = 375;
const BAR_STEP = 2;

export default function MonthStrip({ month, onChange, levels }: Props): ReactElement {
  const tw = useTw();
  const { width } = useWindowDimensions();
  const across = width >= SIX_ACROSS ? 6 : 4;
  return (
    <View role="radiogroup" aria-label="Month on the map" style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap ${across === 6 && width < 402 ? "-mx-3.5" : ""}`}>
        {MONTHS.map((name, index) => {
          const selected = index === month;
          const level = levels?.[index];
          return (
            <Tap
              key={name}
              role="radio"
              label={level === undefined ? name : `${name}, ${levelWord(level)} where I hunt`}
              selected={selected}
              onPress={() => onChange(index)}
              style={[tw`p-0.5`, { width: `${Math.floor(10_000 / across) / 100}%` }]}
            >
              <View
                style={tw`grow items-center justify-center gap-1 py-1 rounded-xl ${selected ? "bg-accent" : "bg-fill"}`}
              >
                {level !== undefined && (
                  <View
                    style={[
                      tw`w-7 rounded-sm ${selected ? "bg-on-accent" : level > 0 ? "bg-accent" : "bg-edge"}`,
                      { height: 1 + level * BAR_STEP, marginTop: (9 - level) * BAR_STEP },
                    ]}
                  />
                )}
                <Text kind="tab" tone={selected ? "on-accent" : "ink"}>
                  {name.slice(0, 3)}
                </Text>
              </View>
            </Tap>
          );
        })}
      </View>
      <Chip role="radio" label="Whole year" selected={month === undefined} onPress={() => onChange(undefined)} />
    </View>
  );
}
