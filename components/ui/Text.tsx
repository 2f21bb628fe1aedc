import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from "react-native";
import { usePalette } from "@/hooks/useTheme";
import { scalable } from "@/lib/platform/textSize";
import type { Color } from "@/lib/theme/palette";

const TYPE = {
  title: { size: 28, line: 34, weight: "700", maxScale: 1.3 },
  heading: { size: 20, line: 26, weight: "700", maxScale: 1.6 },
  label: { size: 17, line: 22, weight: "600", maxScale: 2 },
  body: { size: 17, line: 24, weight: "400", maxScale: 2 },
  small: { size: 15, line: 20, weight: "400", maxScale: 2 },
  caption: { size: 13, line: 18, weight: "600", maxScale: 2 },
  /** For text in a bar that cannot grow: tabs and marks on pictures. */
  tab: { size: 13, line: 16, weight: "600", maxScale: 1.25 },
} as const;

export type TextKind = keyof typeof TYPE;

export const TEXT_STYLES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE).map(([kind, { size, line, weight, maxScale }]) => [
      kind,
      {
        fontFamily: "Inter",
        fontWeight: weight,
        fontSize: scalable(size, maxScale),
        lineHeight: scalable(line, maxScale),
      },
    ]),
  ) as Record<TextKind, TextStyle>,
);

type Props = TextProps & { kind?: TextKind; tone?: Color };

export default function Text({ kind = "body", tone = "ink", style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[kind].maxScale}
      style={[TEXT_STYLES[kind], { color: palette[tone] }, style]}
      {...rest}
    />
  );
}
