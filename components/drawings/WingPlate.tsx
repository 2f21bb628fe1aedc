import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { drawWing, WING_FRAME } from "@duck/core/drawings/wing";
import type { Wing } from "@/content/plumage/wings";
import { useTw } from "@/hooks/useTheme";

const { width, height } = WING_FRAME;

export default function WingPlate({ wing }: { wing: Wing }): ReactElement {
  const tw = useTw();
  return (
    <View aria-hidden style={[tw`w-full bg-plate`, { aspectRatio: width / height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} strokeLinejoin="round">
        {drawWing(wing).map((layer, index) => (
          <Path key={index} {...layer} />
        ))}
      </Svg>
    </View>
  );
}
