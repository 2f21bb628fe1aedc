import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { usePalette, useTw } from "@/hooks/useTheme";
import Text from "./Text";

export default function Loading({ label }: { label: string }): ReactElement {
  const tw = useTw();
  const palette = usePalette();
  return (
    <View style={tw`grow items-center justify-center gap-3 p-6`}>
      <ActivityIndicator size="large" color={palette.accent} aria-label={label} />
      <Text tone="muted">{label}</Text>
    </View>
  );
}
