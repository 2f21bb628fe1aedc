import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { regionName } from "@duck/core/guide/places";
import Text from "@/components/ui/Text";
import { usePalette, useTw } from "@/hooks/useTheme";
import { SHADE_NAMES, type Shade } from "@/lib/maps/layers";
import ShadedShape from "./ShadedShape";
import { useMapColors } from "./useMapColors";

const SWATCH = "M8 0h24q8 0 8 8v24q0 8-8 8H8q-8 0-8-8V8q0-8 8-8z";

export default function Legend({ shades, region }: { shades: Shade[]; region?: string }): ReactElement {
  const tw = useTw();
  const palette = usePalette();
  const colors = useMapColors();
  const entries = shades.map((shade) => ({
    name: SHADE_NAMES[shade],
    mark: <ShadedShape shade={shade} path={SWATCH} />,
  }));
  entries.push({ name: "Flyway line", mark: <Path d="M2 20h36" stroke={colors.flywayLine} strokeWidth={4} /> });
  if (region) entries.push({ name: regionName(region), mark: <Circle cx={20} cy={20} r={9} fill={palette.ink} /> });
  return (
    // Room for two lines, so that the months under it stay put when the legend gets shorter.
    <View style={tw`flex-row flex-wrap content-center gap-x-4 gap-y-1.5 min-h-12`}>
      {entries.map(({ name, mark }) => (
        <View key={name} style={tw`flex-row items-center gap-1.5 max-w-full`}>
          <Svg width={20} height={20} viewBox="0 0 40 40">
            {mark}
          </Svg>
          <Text kind="small" style={tw`shrink`}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}
