import type { Tract } from "@/content/plumage/types";
import { between, moved, scatter, xy, type Frame, type Point } from "./curves";
import { edgeOf, hex, isDark, type Stroke } from "./paint";

type Edge = readonly [Point, Point, Point, Point];

/** Where a tract lies on the body. Its feathers flow along `top` and `bottom`, two Bézier curves. */
export type Patch = { outline: string; top: Edge; bottom: Edge; columns: number; rows: number };

/** A feather's own coordinates: x from its base at -1 to its tip at 1, y from edge to edge. */
type Feather = (x: number, y: number) => string;

function along([a, b, c, d]: Edge, t: number): Point {
  const middle = between(b, c, t);
  return between(between(between(a, b, t), middle, t), between(middle, between(c, d, t), t), t);
}

function surface({ top, bottom }: Patch, body: Frame): Frame {
  return ([u, v]) => body(between(along(top, u), along(bottom, u), v));
}

/** Staggered columns of feathers, rearmost first, so that each column overlaps the one behind it. */
function columnsOf(at: Frame, columns: number, rows: number): Feather[][] {
  return Array.from({ length: columns }, (_, fromRear) => {
    const column = columns - 1 - fromRear;
    const stagger = column % 2;
    return Array.from({ length: rows - stagger }, (_, row): Feather => {
      const u = (column + 0.5 + scatter(column, row) * 0.7) / columns;
      const v = (row + 0.5 + stagger / 2 + scatter(row + 9, column) * 0.3) / rows;
      const [center, tip, side] = [at([u, v]), at([u + 1.45 / columns, v]), at([u, v + 0.56 / rows])];
      const [dx, dy] = [tip[0] - center[0], tip[1] - center[1]];
      const girth = Math.hypot(side[0] - center[0], side[1] - center[1]) / Math.hypot(dx, dy);
      return (x, y) => xy(moved(center, dx * x - dy * girth * y, dy * x + dx * girth * y));
    });
  });
}

const vane = (f: Feather): string => `M${f(-0.9, -0.6)}Q${f(0.6, -1.55)} ${f(1, 0)}Q${f(0.6, 1.55)} ${f(-0.9, 0.6)}`;
const chevron = (f: Feather): string => `M${f(-0.3, -0.5)}L${f(0.42, 0)}L${f(-0.3, 0.5)}`;
const crescent = (f: Feather): string => `M${f(-0.2, -0.7)}Q${f(1.3, 0)} ${f(-0.2, 0.7)}Q${f(0.5, 0)} ${f(-0.2, -0.7)}`;
const spot = (f: Feather): string => `M${f(-0.3, 0)}C${f(0.55, -1.45)} ${f(0.55, 1.45)} ${f(-0.3, 0)}`;
const fleck = (f: Feather): string => `M${f(-0.15, 0)}C${f(0.3, -1)} ${f(0.3, 1)} ${f(-0.15, 0)}`;
const fringe = (f: Feather): string => `M${f(0, -0.8)}Q${f(1.4, 0)} ${f(0, 0.8)}`;

function fineWaves(at: Frame): string {
  const [count, steps] = [46, 14];
  return Array.from({ length: count }, (_, line) => {
    const points = Array.from({ length: steps + 1 }, (_, step) => {
      const wobble = (step % 2) * 0.45 + scatter(line, step) * 0.5;
      return xy(at([(line + wobble) / count, step / steps]));
    });
    return `M${points.join("L")}`;
  }).join("");
}

/** Upright rows of scalloped feather tips. */
function bars(at: Frame, count: number, steps: number): string {
  return Array.from({ length: count * steps }, (_, index) => {
    const [line, step] = [Math.floor(index / steps), index % steps];
    const u = line + 0.5 + scatter(line, step) * 0.35;
    const point = (du: number, dv: number): string => xy(at([(u + du) / count, (step + dv) / steps]));
    return `M${point(0, -0.04)}Q${point(1.15, 0.5)} ${point(0, 1.04)}Q${point(0.45, 0.5)} ${point(0, -0.04)}`;
  }).join("");
}

export function texture([ground, pattern, inkName = ground]: Tract, patch: Patch, body: Frame): Stroke[] {
  const at = surface(patch, body);
  const { columns, rows } = patch;
  const ink = hex(inkName);
  const all = (draw: (feather: Feather) => string, across = columns, down = rows): string =>
    columnsOf(at, across, down).flat().map(draw).join("");
  const overlapping = (width: number): Stroke[] =>
    columnsOf(at, columns, rows).map((column) => ({
      d: column.map(vane).join(""),
      fill: ink,
      stroke: hex(ground),
      width,
    }));
  const fringes: Stroke = { d: all(fringe), stroke: edgeOf(ground), width: 0.9, opacity: 0.35 };
  const scale = Math.min(1, 5.5 / rows);
  switch (pattern) {
    case "mottled":
      return [...overlapping(3.6 * scale), { d: all(chevron), stroke: hex(ground), width: 1.8 * scale, opacity: 0.8 }];
    case "scaled":
      return overlapping(2.2 * scale);
    case "crescents":
      return [{ d: all(crescent, columns + 3, rows + 1), fill: ink }];
    case "spotted":
      return [{ d: all(spot, columns + 5, rows + 1), fill: ink, opacity: 0.85 }];
    case "flecked":
      return [{ d: all(fleck, columns, rows + 1), fill: ink, opacity: 0.9 }];
    case "barred":
      return [
        {
          d: bars(at, columns + 7, rows - 2),
          fill: ink,
          stroke: ink,
          width: isDark(inkName) ? 1.4 : 0.4,
          opacity: 0.8,
        },
      ];
    case "vermiculated":
      return [{ d: fineWaves(at), stroke: ink, width: 1, opacity: 0.5 }, fringes];
    default:
      return [fringes];
  }
}
