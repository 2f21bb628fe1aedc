import type { ReactElement } from "react";
import { TextInput, View, type StyleProp, type ViewStyle } from "react-native";
import { usePalette, useTw } from "@/hooks/useTheme";
import Icon from "./Icon";
import RoundButton from "./RoundButton";
import { TEXT_STYLES } from "./Text";

type Props = {
  label: string;
  placeholder?: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function SearchBox({ label, placeholder, value, onChange, autoFocus, style }: Props): ReactElement {
  const tw = useTw();
  const palette = usePalette();
  return (
    <View style={[tw`flex-row items-center rounded-7 bg-fill`, style]}>
      <View style={[tw`absolute left-4`, { pointerEvents: "none" }]}>
        <Icon name="search" size={20} tone="muted" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={[TEXT_STYLES.body, tw`flex-1 min-w-0 min-h-14 pl-11 pr-2 rounded-7 text-ink`]}
      />
      {value !== "" && <RoundButton icon="close" label="Clear search" onPress={() => onChange("")} />}
    </View>
  );
}
