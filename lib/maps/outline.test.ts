import fc from "fast-check";
import { expect, test } from "vitest";
import { FRAME } from "./atlas";
import { packBands, unpackBands, type Band } from "./bands";
import { ringsAround } from "./outline";

const CELLS = FRAME.columns * FRAME.rows;
const grids = fc
  .array(fc.tuple(fc.constantFrom<Band>(0, 1, 2), fc.oneof(fc.nat(5), fc.nat(700))), { size: "max", maxLength: 80 })
  .map((runs) =>
    [...runs.flatMap(([band, length]) => Array(length).fill(band)), ...Array(CELLS).fill(0)].slice(0, CELLS),
  );

function signedArea(ring: number[][]): number {
  return ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length];
    return sum + (x * nextY - nextX * y) / 2;
  }, 0);
}

test("packing loses nothing", () => {
  fc.assert(
    fc.property(grids, (grid) => void expect(unpackBands(packBands(grid))).toEqual(grid)),
    { seed: 1 },
  );
});

test("outlines enclose exactly the cells that reach the band", () => {
  fc.assert(
    fc.property(grids, fc.constantFrom<Band>(1, 2), (grid, least) => {
      const area = ringsAround(grid, least).reduce((sum, ring) => sum + signedArea(ring), 0);
      expect(area).toBe(grid.filter((band) => band >= least).length * FRAME.cell ** 2);
    }),
    { seed: 1 },
  );
});
