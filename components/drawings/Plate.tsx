import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { WingLayer } from "@duck/core/drawings/wing";
import { useTw } from "@/hooks/useTheme";

/** Paths on the pale ground, as wide as the parent, at 3:2. */
export default function Plate({ viewBox, layers }: { viewBox: string; layers: WingLayer[] }): ReactElement {
  const tw = useTw();
  return (
    <View aria-hidden style={[tw`w-full bg-plate`, { aspectRatio: 3 / 2 }]}>
      <Svg width="100%" height="100%" viewBox={viewBox} strokeLinejoin="round">
        {layers.map((layer, index) => (
          <Path key={index} {...layer} />
        ))}
      </Svg>
    </View>
  );
}
