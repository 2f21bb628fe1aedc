import type { ReactElement } from "react";
import { View } from "react-native";
import { useTw } from "@/hooks/useTheme";

type Props = { label: string; /** From 0 to 1. */ done: number };

export default function ProgressBar({ label, done }: Props): ReactElement {
  const tw = useTw();
  const percent = Math.min(1, Math.max(0, done)) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={tw`h-2 rounded-full bg-line overflow-hidden`}
    >
      <View style={[tw`h-2 rounded-full bg-accent`, { width: `${percent}%` }]} />
    </View>
  );
}
