import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import type { Stroke } from "@duck/core/drawings/paint";
import { useTw } from "@/hooks/useTheme";
import PaintedLayers from "./PaintedLayers";

/** Paths on the pale ground, as wide as the parent, at 3:2. */
export default function Plate({ viewBox, strokes }: { viewBox: string; strokes: Stroke[] }): ReactElement {
  const tw = useTw();
  return (
    <View aria-hidden style={[tw`w-full bg-plate`, { aspectRatio: 3 / 2 }]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <PaintedLayers layers={[{ strokes }]} />
      </Svg>
    </View>
  );
}
