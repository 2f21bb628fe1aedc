import { useId, type ReactElement } from "react";
import { Defs, G, Path, Pattern } from "react-native-svg";
import type { Shade } from "@/lib/maps/layers";
import { useMapColors } from "./useMapColors";

const TILE = 12;
const DOTS = "M3 3h.1M9 9h.1";

/** Shades differ by texture as well as color. Migration is pale and plain, and year-round is dark and plain. */
const TEXTURES: Partial<Record<Shade, { path: string; width: number }>> = {
  breeding: { path: DOTS, width: 3.2 },
  winter: { path: "M-3 3l6-6M0 12L12 0M9 15l6-6", width: 1.6 },
  some: { path: DOTS, width: 2.4 },
};

/** One shape of a map or its legend, inside an `Svg`. */
export default function ShadedShape({ shade, path }: { shade: Shade; path: string }): ReactElement {
  const colors = useMapColors();
  const id = `shade${useId().replace(/\W/g, "")}`;
  const texture = TEXTURES[shade];
  return (
    <G>
      <Path d={path} fill={colors[shade]} fillRule="evenodd" />
      {texture && (
        <>
          <Defs>
            <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
              <Path d={texture.path} stroke={colors.texture} strokeWidth={texture.width} strokeLinecap="round" />
            </Pattern>
          </Defs>
          <Path d={path} fill={`url(#${id})`} fillRule="evenodd" />
        </>
      )}
    </G>
  );
}
