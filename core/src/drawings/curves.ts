export type Point = readonly [x: number, y: number];
export type Knot = { at: Point; corner?: boolean };

/** Takes a point from a part's own coordinates to the plate's. */
export type Frame = (point: Point) => Point;

export function between([ax, ay]: Point, [bx, by]: Point, share: number): Point {
  return [ax + (bx - ax) * share, ay + (by - ay) * share];
}

export function moved([x, y]: Point, dx: number, dy: number): Point {
  return [x + dx, y + dy];
}

export function xy([x, y]: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Reads "x,y x,y! …": the points that a curve passes through, with "!" at a corner. */
export function knotsOf(sketch: string, frame: Frame): Knot[] {
  return sketch.split(" ").map((word) => {
    const [x = 0, y = 0] = word.split(",").map(parseFloat);
    return { at: frame([x, y]), corner: word.endsWith("!") };
  });
}

function distance(a: Point, b: Point): number {
  return Math.hypot(b[0] - a[0], b[1] - a[1]);
}

function handle(behind: Knot, knot: Knot, ahead: Knot): Point {
  if (knot.corner) return knot.at;
  const reach = (distance(knot.at, ahead.at) * 0.36) / (distance(behind.at, ahead.at) || 1);
  return moved(knot.at, (ahead.at[0] - behind.at[0]) * reach, (ahead.at[1] - behind.at[1]) * reach);
}

/** A smooth path through the knots. `spans` stops it early, on the very same curve. */
export function spline(knots: Knot[], closed: boolean, spans = knots.length - (closed ? 0 : 1)): string {
  const count = knots.length;
  const knot = (i: number): Knot => knots[closed ? (i + count) % count : Math.min(Math.max(i, 0), count - 1)]!;
  let d = `M${xy(knot(0).at)}`;
  for (let i = 0; i < spans; i++) {
    const [a, b, c, e] = [knot(i - 1), knot(i), knot(i + 1), knot(i + 2)];
    d += `C${xy(handle(a, b, c))} ${xy(handle(e, c, b))} ${xy(c.at)}`;
  }
  return d;
}

/** Closed shapes from sketches separated by " | ". */
export function shapes(sketches: string, frame: Frame): string {
  return sketches
    .split(" | ")
    .map((sketch) => `${spline(knotsOf(sketch, frame), true)}Z`)
    .join("");
}

/** Open lines from sketches separated by " | ". */
export function lines(sketches: string, frame: Frame): string {
  return sketches
    .split(" | ")
    .map((sketch) => spline(knotsOf(sketch, frame), false))
    .join("");
}

/** The sketch of an ellipse. */
export function oval(x: number, y: number, rx: number, ry = rx): string {
  return Array.from({ length: 8 }, (_, i) => {
    const angle = (i * Math.PI) / 4;
    return `${x + rx * Math.cos(angle)},${y + ry * Math.sin(angle)}`;
  }).join(" ");
}

/** A repeatable scatter between -0.5 and 0.5, so that a bird is drawn the same every time. */
export function scatter(a: number, b: number): number {
  const mixed = Math.imul(Math.imul(a + 17, 0x9e3779b1) ^ Math.imul(b + 31, 0x85ebca6b), 0xc2b2ae35);
  return (mixed >>> 16) / 0x10000 - 0.5;
}
