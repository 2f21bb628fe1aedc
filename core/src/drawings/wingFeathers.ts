type Point = readonly [x: number, y: number];

/** `taper` is the share of its length over which the feather narrows to its tip, and `bend` bows it sideways. */
export type Feather = { base: Point; tip: Point; width: number; taper: number; bend: number; pointed?: boolean };

const between = (from: Point, to: Point, t: number): Point => [
  from[0] + (to[0] - from[0]) * t,
  from[1] + (to[1] - from[1]) * t,
];

type Arc = readonly [Point, Point, Point];
const along = ([from, pull, to]: Arc, t: number): Point => between(between(from, pull, t), between(pull, to, t), t);

/** Feathers spaced evenly from one arc of bases to one arc of tips. */
export function fan(count: number, bases: Arc, tips: Arc, cut: Omit<Feather, "base" | "tip">): Feather[] {
  return Array.from({ length: count }, (_, index) => {
    const t = index / (count - 1);
    return { ...cut, base: along(bases, t), tip: along(tips, t) };
  });
}

/** The point at `t` along the shaft, moved toward an edge by `side`, from -1 to 1. */
function pointOn({ base, tip, width, taper, bend, pointed }: Feather, t: number, side: number): string {
  const [dx, dy] = [tip[0] - base[0], tip[1] - base[1]];
  const intoTip = Math.min(1, Math.max(0, (t - 1 + taper) / taper));
  const fullness = (1 - intoTip ** 2) ** (pointed ? 0.75 : 0.5);
  const quill = Math.min(1, 0.45 + t * 2);
  const offset = (bend * 4 * t * (1 - t) + (side * width * fullness * quill) / 2) / Math.hypot(dx, dy);
  return `${(base[0] + dx * t + dy * offset).toFixed(1)} ${(base[1] + dy * t - dx * offset).toFixed(1)}`;
}

const STEPS = 12;

/** Closer together toward the end, where the outline curves most. */
const stations = (from: number, to: number): number[] =>
  Array.from({ length: STEPS + 1 }, (_, step) => to - (to - from) * (1 - step / STEPS) ** 2.2);

/** The outline of a feather, or of a band across it. */
export function vane(feather: Feather, from = 0, to = 1): string {
  const out = stations(from, to).map((t) => pointOn(feather, t, 1));
  const back = stations(from, to).map((t) => pointOn(feather, t, -1));
  return `M${[...out, ...back.reverse()].join(" ")}Z`;
}

export function shaft(feather: Feather): string {
  return `M${[0.2, 0.4, 0.6, 0.8, 0.95].map((t) => pointOn(feather, t, 0.3)).join(" ")}`;
}

/** A small covert: an open scallop, so that only its exposed end is outlined. */
export function scallop(feather: Feather): string {
  const blunt = { ...feather, taper: 0.001, bend: 0, tip: between(feather.base, feather.tip, 2) };
  const at = (t: number, side: number): string => pointOn(blunt, t / 2, side);
  return `M${at(0.3, 1.3)}C${at(1.2, 1.1)} ${at(1.2, -1.1)} ${at(0.3, -1.3)}`;
}
