import { BASE_MAP } from "@built/maps";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { FRAME } from "@/lib/maps/atlas";
import type { RangePicture } from "@/lib/maps/layers";
import HomeDot from "./HomeDot";
import ShadedShape from "./ShadedShape";
import { useMapColors } from "./useMapColors";

type Props = {
  label: string;
  layers: RangePicture["layers"];
  /** The range goes on over the sea and the lakes. Otherwise it stops at the shore. */
  offshore: boolean;
  region?: string;
};

export default function RangeMap({ label, layers, offshore, region }: Props): ReactElement {
  const colors = useMapColors();
  const water = `M0 0H${FRAME.width}V${FRAME.height}H0z${BASE_MAP.land}${BASE_MAP.lakes}`;
  const waterOnTop = <Path d={water} fill={colors.water} fillRule="evenodd" />;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ aspectRatio: FRAME.width / FRAME.height, backgroundColor: colors.water }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
        <Path d={BASE_MAP.land + BASE_MAP.lakes} fill={colors.land} fillRule="evenodd" />
        {layers.map(({ shade, path }) => (
          <ShadedShape key={shade} shade={shade} path={path} />
        ))}
        {!offshore && waterOnTop}
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          <Path d={BASE_MAP.land + BASE_MAP.lakes} stroke={colors.coast} strokeWidth={1.2} />
          <Path d={BASE_MAP.borders} stroke={colors.border} strokeWidth={1.4} />
          <Path d={BASE_MAP.flywayLines} stroke={colors.flywayLine} strokeWidth={2.8} />
        </G>
        <HomeDot region={region} radius={8} />
      </Svg>
    </View>
  );
}
