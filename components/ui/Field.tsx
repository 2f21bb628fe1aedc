import type { ReactElement } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { usePalette, useTw } from "@/hooks/useTheme";
import FieldError from "./FieldError";
import Text, { TEXT_STYLES } from "./Text";

type Props = Omit<TextInputProps, "style"> & { label: string; error?: string };

export default function Field({ label, error, ...input }: Props): ReactElement {
  const tw = useTw();
  const palette = usePalette();
  return (
    <View style={tw`gap-1.5`}>
      <Text kind="caption" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        textAlignVertical={input.multiline ? "top" : "center"}
        style={[
          TEXT_STYLES.body,
          tw`px-4 py-3 rounded-2xl bg-card text-ink border`,
          tw`${input.multiline ? "min-h-28" : "min-h-14"} ${error ? "border-danger" : "border-edge"}`,
        ]}
        {...input}
      />
      <FieldError error={error} />
    </View>
  );
}
