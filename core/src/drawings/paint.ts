import { PLUMAGE_COLORS, type PlumageColor } from "@/content/plumage/colors";
import { lines, shapes, type Frame } from "./curves";

/** Which way a fill thins out to nothing. */
export type Fade = "outward" | "up" | "back";

export type Stroke = { d: string; fill?: string; fade?: Fade; stroke?: string; width?: number; opacity?: number };

/** Strokes in painting order, cut to the outline `clip` if there is one. */
export type Layer = { clip?: string; strokes: Stroke[] };

/** A mark's sketch: a filled shape, or a line if it has a `width`. */
export type Sketch = { sketch: string; width?: number; fade?: Fade; opacity?: number };

export const INK = "#17140f";

export function hex(color: PlumageColor): string {
  return PLUMAGE_COLORS[color];
}

/** The color moved toward white (above 0) or black (below 0). */
export function toned(color: PlumageColor, amount: number): string {
  const channels = [1, 3, 5].map((at) => {
    const value = parseInt(hex(color).slice(at, at + 2), 16);
    const mixed = value + ((amount > 0 ? 255 : 0) - value) * Math.abs(amount);
    return Math.round(mixed).toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

function lightness(color: PlumageColor): number {
  return parseInt(hex(color).slice(1, 3), 16);
}

export function isDark(color: PlumageColor): boolean {
  return lightness(color) < 0x50;
}

const BOLD: readonly PlumageColor[] = [
  "black",
  "sooty",
  "green",
  "dark-green",
  "purple",
  "slate",
  "cinnamon",
  "chestnut",
];

/** Whether two neighboring tracts shade into each other, as browns and grays do, or meet at a sharp edge. */
export function blends(a: PlumageColor, b: PlumageColor): boolean {
  return !BOLD.includes(a) && !BOLD.includes(b) && Math.abs(lightness(a) - lightness(b)) < 90;
}

/** A line color that shows feather edges on this ground: lighter on a dark one, darker on a pale one. */
export function edgeOf(color: PlumageColor): string {
  return toned(color, isDark(color) ? 0.17 : -0.2);
}

export function painted({ sketch, width, fade, opacity }: Sketch, color: string, frame: Frame): Stroke {
  return width
    ? { d: lines(sketch, frame), stroke: color, width, opacity }
    : { d: shapes(sketch, frame), fill: color, fade, opacity };
}

export function marksIn<Name extends string>(marks: Partial<Record<Name, PlumageColor>> = {}): [Name, PlumageColor][] {
  return Object.entries(marks) as [Name, PlumageColor][];
}

/** Each fade as a gradient over its shape's box: a line from solid to clear, or none for a radial one. */
export const FADES: Record<Fade, { line?: { x1: number; y1: number; x2: number; y2: number }; solidTo: number }> = {
  outward: { solidTo: 0.4 },
  up: { line: { x1: 0, y1: 1, x2: 0, y2: 0 }, solidTo: 0.3 },
  back: { line: { x1: 0, y1: 0, x2: 1, y2: 0 }, solidTo: 0.55 },
};
