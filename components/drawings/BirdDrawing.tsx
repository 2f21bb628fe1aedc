import { plumageOf } from "@/content/plumage";
import type { SpeciesId, View as PlumageView } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";
import { hex, INK } from "@duck/core/drawings/paint";
import { LABEL_RADIUS, pointersTo } from "@duck/core/drawings/pointers";
import { PLATE } from "@duck/core/drawings/pose";
import { sideViewOf } from "@duck/core/drawings/sideView";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Text as SvgText } from "react-native-svg";
import PaintedLayers from "./PaintedLayers";

type Props = { id: SpeciesId; view: PlumageView; marks?: readonly { part: string }[] };

const WHITE = hex("white");

/** The side view, with a numbered pointer for each of `marks`. Whatever shows it also names it. */
export default function BirdDrawing({ id, view, marks = [] }: Props): ReactElement {
  const tw = useTw();
  return (
    <View aria-hidden style={[tw`w-full bg-plate`, { aspectRatio: PLATE.width / PLATE.height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PLATE.width} ${PLATE.height}`}>
        <PaintedLayers layers={sideViewOf(id, view)} />
        {pointersTo(plumageOf(id, view), marks).map(({ number, target: [x1, y1], label: [x2, y2] }) => (
          <G key={number}>
            <Line x1={x1} y1={y1} x2={x2} y2={y2} stroke={WHITE} strokeWidth={3.5} strokeOpacity={0.7} />
            <Line x1={x1} y1={y1} x2={x2} y2={y2} stroke={INK} strokeWidth={1.5} />
            <Circle cx={x2} cy={y2} r={LABEL_RADIUS} fill={INK} stroke={WHITE} strokeWidth={2} />
            <SvgText
              x={x2}
              y={y2 + 8}
              fill={WHITE}
              fontSize={23}
              fontWeight="700"
              fontFamily="sans-serif"
              textAnchor="middle"
            >
              {number}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  );
}
