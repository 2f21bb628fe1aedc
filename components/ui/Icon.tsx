import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { usePalette } from "@/hooks/useTheme";
import type { Color } from "@/lib/theme/palette";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Color; color?: string };

/** Decoration only: the words beside it, or its control's label, carry the meaning. */
export default function Icon({ name, size = 24, tone = "ink", color }: Props): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette[tone]} aria-hidden />;
}
