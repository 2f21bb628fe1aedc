import type { Bird, Pair } from "@duck/core/guide/compareRows";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Heading from "@/components/ui/Heading";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";
import { birdLabel } from "./birdLabel";
import { useLargeText } from "@/hooks/useLargeText";

type Props = { title: string; birds: Pair<Bird>; cell(bird: Bird, side: number): ReactNode };

/** One titled row of the comparison, with a cell for each bird. */
export default function SideBySide({ title, birds, cell }: Props): ReactElement {
  const tw = useTw();
  const stacked = useLargeText();
  return (
    <View role="group" aria-label={title} style={tw`gap-1`}>
      <Heading level={3} kind="caption" tone="muted" style={tw`uppercase tracking-wide`}>
        {title}
      </Heading>
      <View style={tw.style("gap-2", !stacked && "flex-row")}>
        {birds.map((bird, side) => (
          <View key={side} style={!stacked && tw`flex-1`}>
            {stacked && <Text kind="caption">{birdLabel(bird)}</Text>}
            {cell(bird, side)}
          </View>
        ))}
      </View>
    </View>
  );
}
