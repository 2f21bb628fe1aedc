import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useTw } from "@/hooks/useTheme";
import Tap from "./Tap";
import Text from "./Text";

type Props<T> = {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
  style?: StyleProp<ViewStyle>;
};

/** One choice of a few, side by side. They wrap when large text leaves no room. */
export default function Segments<T>({ label, options, value, onChange, style }: Props<T>): ReactElement {
  const tw = useTw();
  return (
    <View role="radiogroup" aria-label={label} style={[tw`flex-row flex-wrap rounded-7 bg-fill`, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            label={option.label}
            selected={selected}
            onPress={() => onChange(option.value)}
            style={tw.style("grow max-w-full items-center justify-center px-3 rounded-7", selected && "bg-accent")}
          >
            <Text kind="label" tone={selected ? "on-accent" : "ink"} style={tw`text-center`}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
