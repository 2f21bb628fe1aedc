import { BASE_MAP } from "@built/maps";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Place } from "@duck/core/guide/places";
import { FLYWAYS } from "@/content/flyways";
import { usePalette, useTw } from "@/hooks/useTheme";
import { FRAME } from "@/lib/maps/atlas";
import HomeDot from "./HomeDot";

/** The four flyways with the chosen ones filled. The chips beside it say the same in words. */
export default function FlywayMap({ place }: { place: Place }): ReactElement {
  const tw = useTw();
  const palette = usePalette();
  return (
    <View aria-hidden style={[tw`w-full`, { aspectRatio: FRAME.width / FRAME.height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
        <Path d={BASE_MAP.land} fill={palette.fill} />
        {FLYWAYS.map((flyway) => (
          <Path
            key={flyway}
            d={BASE_MAP.flyways[flyway]}
            fill={place.flyways.includes(flyway) ? palette.accent : palette.edge}
            fillOpacity={place.flyways.includes(flyway) ? 1 : 0.45}
            fillRule="evenodd"
            stroke={palette.card}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        ))}
        <HomeDot region={place.region} radius={16} />
      </Svg>
    </View>
  );
}
