import { BASE_MAP } from "@built/maps";
import type { ReactElement } from "react";
import { Circle } from "react-native-svg";
import { usePalette } from "@/hooks/useTheme";

type Props = { region?: string; radius: number };

/** Marks the hunter's state or province on a map. */
export default function HomeDot({ region = "", radius }: Props): ReactElement | null {
  const palette = usePalette();
  const center = BASE_MAP.centers[region];
  if (!center) return null;
  const [x, y] = center;
  return <Circle cx={x} cy={y} r={radius} fill={palette.ink} stroke={palette.card} strokeWidth={radius / 2} />;
}
