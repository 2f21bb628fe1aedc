import { geoAzimuthalEqualArea } from "d3-geo";
import { FRAME } from "../../lib/maps/atlas";

export type Point = [number, number];
export type Line = Point[];

/** Lambert's equal-area projection, framed from the Aleutians to Newfoundland and from Ellesmere to Chiapas. */
export const projection = geoAzimuthalEqualArea().rotate([100, -50]).scale(575).translate([390, 320]);

export const project = (lines: number[][][]): Line[] =>
  lines.map((line) => line.map((point) => projection(point as Point)!));

export const CELL_CENTERS = Array.from({ length: FRAME.columns * FRAME.rows }, (_, cell): Point => [
  ((cell % FRAME.columns) + 0.5) * FRAME.cell,
  (Math.floor(cell / FRAME.columns) + 0.5) * FRAME.cell,
]);

/** By the even-odd rule, so that a ring inside another is a hole. */
export function contains(rings: Line[], [x, y]: Point): boolean {
  let inside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const a = ring[index - 1]!;
      const b = ring[index]!;
      if (a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1])) inside = !inside;
    }
  }
  return inside;
}

/** Douglas-Peucker. It runs after projecting, so that the tolerance is the same all over the picture. */
function simplify(line: Line, tolerance: number): Line {
  const first = line[0]!;
  const last = line[line.length - 1]!;
  const [dx, dy] = [last[0] - first[0], last[1] - first[1]];
  const length = Math.hypot(dx, dy);
  const distances = line.map(([x, y]) =>
    length < 1e-9
      ? Math.hypot(x - first[0], y - first[1])
      : Math.abs(dx * (y - first[1]) - dy * (x - first[0])) / length,
  );
  const farthest = Math.max(...distances);
  if (farthest <= tolerance) return [first, last];
  const split = distances.indexOf(farthest);
  return [...simplify(line.slice(0, split + 1), tolerance).slice(0, -1), ...simplify(line.slice(split), tolerance)];
}

function relativePath(line: Line): string {
  const whole = line.map(([x, y]): Point => [Math.round(x), Math.round(y)]);
  const steps = whole.slice(1).map(([x, y], index) => `${x - whole[index]![0]} ${y - whole[index]![1]}`);
  return `M${whole[0]!.join(" ")}l${steps.join(" ")}`.replaceAll(" -", "-");
}

export function linesPath(lines: Line[], tolerance: number): string {
  return lines.map((line) => relativePath(simplify(line, tolerance))).join("");
}

/** Leaves out the specks that simplify to less than a triangle. */
export function ringsPath(rings: Line[], tolerance: number): string {
  return rings
    .map((ring) => simplify(ring, tolerance).slice(0, -1))
    .filter((ring) => ring.length >= 3)
    .map((ring) => `${relativePath(ring)}z`)
    .join("");
}
