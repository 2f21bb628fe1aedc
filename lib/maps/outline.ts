import { FRAME } from "./atlas";
import { unpackBands, type Band } from "./bands";

type Point = [number, number];

const CORNERS_A_ROW = FRAME.columns + 1;

/** For each grid corner, the corners that the edge of the filled cells runs to next, clockwise. */
function edgesAround(bands: Band[], least: Band): Map<number, number[]> {
  const edges = new Map<number, number[]>();
  const filled = (column: number, row: number): boolean =>
    column >= 0 && column < FRAME.columns && (bands[row * FRAME.columns + column] ?? 0) >= least;
  const add = (from: number, to: number): unknown => edges.set(from, [...(edges.get(from) ?? []), to]);
  for (let row = 0; row < FRAME.rows; row += 1) {
    for (let column = 0; column < FRAME.columns; column += 1) {
      if (!filled(column, row)) continue;
      const top = row * CORNERS_A_ROW + column;
      const bottom = top + CORNERS_A_ROW;
      if (!filled(column, row - 1)) add(top, top + 1);
      if (!filled(column + 1, row)) add(top + 1, bottom + 1);
      if (!filled(column, row + 1)) add(bottom + 1, bottom);
      if (!filled(column - 1, row)) add(bottom, top);
    }
  }
  return edges;
}

/** The closed outlines, in map units, of the cells that reach a band. */
export function ringsAround(bands: Band[], least: Band): Point[][] {
  const edges = edgesAround(bands, least);
  const rings: Point[][] = [];
  for (const [start, exits] of edges) {
    while (exits.length > 0) {
      const ring: Point[] = [];
      let corner = start;
      do {
        ring.push([(corner % CORNERS_A_ROW) * FRAME.cell, Math.floor(corner / CORNERS_A_ROW) * FRAME.cell]);
        corner = edges.get(corner)!.pop()!;
      } while (corner !== start);
      rings.push(ring);
    }
  }
  return rings;
}

function midpoints(ring: Point[]): Point[] {
  return ring.map(([x, y], index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length]!;
    return [(x + nextX) / 2, (y + nextY) / 2];
  });
}

/** Rounds off the grid's steps, which would claim a precision that the figures lack. */
function curve(ring: Point[]): string {
  const controls = midpoints(ring);
  const ends = midpoints(controls);
  return `M${ends[ends.length - 1]}${controls.map((control, index) => `Q${control} ${ends[index]}`).join("")}Z`;
}

/** A month's two bands as SVG paths. `common` lies inside `some`. */
export function bandPaths(packed: string): { some: string; common: string } {
  const bands = unpackBands(packed);
  const path = (least: Band): string => ringsAround(bands, least).map(curve).join("");
  return { some: path(1), common: path(2) };
}
