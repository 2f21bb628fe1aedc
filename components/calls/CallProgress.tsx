import type { ReactElement } from "react";
import { View } from "react-native";
import ProgressBar from "@/components/ui/ProgressBar";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";
import { clock } from "@/lib/calls/clock";
import { usePlayback } from "@/stores/calls";

/** The only part of the screen that redraws as a call plays. */
export default function CallProgress({ name, length }: { name: string; length: number }): ReactElement {
  const tw = useTw();
  const seconds = usePlayback((state) => Math.min(state.seconds, length));
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row gap-3`}>
        <Text kind="tab" style={tw`flex-1`}>
          {name}
        </Text>
        <Text kind="tab" tone="muted" style={{ fontVariant: ["tabular-nums"] }}>
          {`${clock(seconds)} / ${clock(length)}`}
        </Text>
      </View>
      <ProgressBar label={`${name} call`} done={seconds / length} />
    </View>
  );
}
