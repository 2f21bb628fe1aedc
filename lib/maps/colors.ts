import type { Scheme } from "@/lib/theme/palette";

const light = {
  water: "#e4eef6",
  land: "#fdfdfb",
  coast: "#9aa8b5",
  border: "#1118274d",
  flywayLine: "#111827",
  /** The hatching and dots on a season's color. */
  texture: "#11182766",
  migration: "#fbe38e",
  breeding: "#f5a06e",
  winter: "#7db8ee",
  "year-round": "#8f72cf",
  some: "#b5e8cf",
  common: "#33b083",
};

export type MapColors = typeof light;

const dark: MapColors = {
  water: "#0d1621",
  land: "#344154",
  coast: "#5c6a7e",
  border: "#05080d99",
  flywayLine: "#f3f4f6",
  texture: "#05080d80",
  migration: "#cdb45c",
  breeding: "#d67a48",
  winter: "#4f97db",
  "year-round": "#7357b8",
  some: "#357f69",
  common: "#34c08c",
};

export const MAP_COLORS: Record<Scheme, MapColors> = { light, dark };
