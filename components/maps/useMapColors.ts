import { useContext } from "react";
import { SchemeContext } from "@/hooks/useTheme";
import { MAP_COLORS, type MapColors } from "@/lib/maps/colors";

export function useMapColors(): MapColors {
  return MAP_COLORS[useContext(SchemeContext)];
}
