import { FADES, type Layer, type Stroke } from "@duck/core/drawings/paint";
import { Fragment, useId, type ReactElement } from "react";
import { ClipPath, Defs, G, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";

function gradient(id: string, { fade, fill }: Stroke): ReactElement | null {
  if (!fade) return null;
  const { line, solidTo } = FADES[fade];
  const stops = [
    <Stop key="solid" offset={solidTo} stopColor={fill} />,
    <Stop key="clear" offset={1} stopColor={fill} stopOpacity={0} />,
  ];
  return line ? (
    <LinearGradient key={id} id={id} {...line}>
      {stops}
    </LinearGradient>
  ) : (
    <RadialGradient key={id} id={id}>
      {stops}
    </RadialGradient>
  );
}

export default function PaintedLayers({ layers }: { layers: Layer[] }): ReactElement {
  // On the web, every drawing on a page shares one set of ids.
  const prefix = useId().replace(/\W/g, "");
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {layers.map(({ clip, strokes }, depth) => {
        const id = `${prefix}-${depth}`;
        return (
          <Fragment key={id}>
            <Defs>
              {clip ? (
                <ClipPath id={id}>
                  <Path d={clip} />
                </ClipPath>
              ) : null}
              {strokes.map((stroke, index) => gradient(`${id}-${index}`, stroke))}
            </Defs>
            <G clipPath={clip ? `url(#${id})` : undefined}>
              {strokes.map(({ d, fill = "none", fade, stroke, width, opacity }, index) => (
                <Path
                  key={index}
                  d={d}
                  fill={fade ? `url(#${id}-${index})` : fill}
                  fillOpacity={opacity}
                  stroke={stroke}
                  strokeWidth={width}
                  strokeOpacity={opacity}
                />
              ))}
            </G>
          </Fragment>
        );
      })}
    </G>
  );
}
