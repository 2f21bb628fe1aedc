import type { ReactElement } from "react";
import { View } from "react-native";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

type Props = { name: string; share: number; tone: "accent" | "edge" };

/** `share` is the part of the full width that the bar takes, from 0 to 1. */
export default function SizeBar({ name, share, tone }: Props): ReactElement {
  const tw = useTw();
  return (
    <View style={tw`gap-1`}>
      <Text kind="caption" tone="muted">
        {name}
      </Text>
      <View style={[tw`h-3 rounded-full bg-${tone}`, { width: `${share * 100}%` }]} />
    </View>
  );
}
