import type { Bird, Difference, Pair } from "@duck/core/guide/compareRows";
import type { ReactElement } from "react";
import { View } from "react-native";
import Heading from "@/components/ui/Heading";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";
import { birdLabel } from "./birdLabel";
import SideBySide from "./SideBySide";

type Props = { birds: Pair<Bird>; differences: Difference[] };

export default function Differences({ birds, differences }: Props): ReactElement {
  const tw = useTw();
  return (
    <View style={tw`gap-2`}>
      <Heading>What differs</Heading>
      {differences.map(({ part, texts }) => (
        <View key={part} style={tw`pb-2 border-b border-line`}>
          <SideBySide
            title={part}
            birds={birds}
            cell={(bird, side) => (
              <Text kind="small" accessibilityHint={birdLabel(bird)} style={tw`pr-2`}>
                {texts[side]}
              </Text>
            )}
          />
        </View>
      ))}
      <Text kind="small" tone="muted">
        Parts that look alike are left out. Birds vary, so check more than one mark.
      </Text>
    </View>
  );
}
