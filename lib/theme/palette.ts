/** Every color of the interface. Each text color meets WCAG AA on `ground`, `card`, `fill` and its own soft ground. */
const light = {
  ground: "#f9fafb",
  card: "#ffffff",
  fill: "#eef0f3",
  line: "#e5e7eb",
  edge: "#858c99",
  ink: "#111827",
  muted: "#545d6c",
  accent: "#047857",
  "on-accent": "#ffffff",
  "accent-soft": "#e3f8ee",
  danger: "#b91c1c",
  "danger-soft": "#fdecec",
  warn: "#92400e",
  "warn-soft": "#fef3c7",
  info: "#1d4ed8",
  "info-soft": "#e6effe",
  /** The ground behind drawings and paintings, pale in both themes so that dark birds show. */
  plate: "#f1f4f1",
};

export type Color = keyof typeof light;
export type Scheme = "light" | "dark";

const dark: Record<Color, string> = {
  ground: "#0b1118",
  card: "#171f2a",
  fill: "#232d3b",
  line: "#2a3544",
  edge: "#748093",
  ink: "#f3f4f6",
  muted: "#a6afbd",
  accent: "#34d399",
  "on-accent": "#04281d",
  "accent-soft": "#0e3329",
  danger: "#fca5a5",
  "danger-soft": "#421a1c",
  warn: "#fcd34d",
  "warn-soft": "#3a2c0c",
  info: "#93c5fd",
  "info-soft": "#16294a",
  plate: "#c9d1cc",
};

export const PALETTES: Record<Scheme, Record<Color, string>> = { light, dark };

/** Grounds for the white icon of a grouped row. */
export const TILES = {
  green: "#059669",
  blue: "#2563eb",
  orange: "#ea580c",
  purple: "#7c3aed",
  red: "#dc2626",
  gray: "#6b7280",
};

/** The least width and height of a control, in points. */
export const GLOVE = 56;
