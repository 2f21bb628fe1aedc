import { ROSTER, type SpeciesId } from "@/content/roster";
import { WING_COLORS, type Wing, type WingColor } from "@/content/plumage/wings";
import type { Stroke } from "./paint";
import { fan, scallop, shaft, vane, type Feather } from "./wingFeathers";

export const WING_VIEW_BOX = "0 0 300 200";

// The right wing from above, with the body to the left. Each row runs from the wingtip inward, as feathers overlap.
// prettier-ignore
const ROWS = {
  primaries: fan(10, [[160, 33], [146, 42], [136, 66]], [[291, 56], [270, 128], [176, 160]], { width: 20, taper: 0.32, bend: 5, pointed: true }),
  secondaries: fan(10, [[138, 74], [102, 80], [66, 78]], [[163, 161], [116, 174], [66, 166]], { width: 15, taper: 0.09, bend: 2 }),
  primaryCoverts: fan(9, [[148, 28], [138, 38], [130, 58]], [[213, 41], [202, 86], [158, 107]], { width: 12.5, taper: 0.25, bend: 2 }),
  coverts: fan(11, [[135, 66], [100, 72], [62, 70]], [[151, 113], [108, 125], [61, 120]], { width: 12.5, taper: 0.12, bend: 1 }),
  tertials: fan(4, [[56, 76], [44, 74], [32, 70]], [[55, 182], [33, 180], [17, 148]], { width: 19, taper: 0.4, bend: 3, pointed: true }),
  alula: fan(3, [[134, 28], [133, 26], [132, 24]], [[172, 52], [184, 45], [187, 33]], { width: 10, taper: 0.5, bend: 2, pointed: true }),
};

const SHOULDER = "M20 48C50 52 92 22 126 19C140 18 150 23 152 32C150 50 146 66 141 80Q84 96 23 84C17 72 16 58 20 48Z";

/** The shoulder's rows of small feathers, from the rear to the leading edge. */
// prettier-ignore
const SHOULDER_ROWS = [
  fan(12, [[135, 66], [84, 80], [29, 72]], [[142, 89], [86, 106], [27, 95]], { width: 11, taper: 1, bend: 0 }),
  fan(13, [[136, 57], [84, 69], [27, 66]], [[143, 74], [85, 89], [25, 83]], { width: 10, taper: 1, bend: 0 }),
  fan(15, [[137, 47], [86, 57], [25, 60]], [[144, 61], [87, 74], [24, 74]], { width: 8.6, taper: 1, bend: 0 }),
  fan(16, [[138, 38], [92, 44], [25, 55]], [[145, 49], [93, 58], [24, 66]], { width: 8, taper: 1, bend: 0 }),
  fan(18, [[138, 30], [98, 33], [25, 51]], [[145, 39], [100, 44], [25, 60]], { width: 7, taper: 1, bend: 0 }),
  fan(14, [[136, 23], [108, 23], [58, 43]], [[142, 30], [110, 31], [59, 50]], { width: 6, taper: 1, bend: 0 }),
];
const PATCH_ROWS = 3;
const OUTER_SECONDARIES = 4;
const GLOSSY: readonly WingColor[] = ["blue", "blue-green", "purple", "green", "bronze-green", "dark blue"];

function blend(hex: string, toward: number, share: number): string {
  const channels = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  return `rgb(${channels.map((value) => Math.round(value + (toward - value) * share)).join(",")})`;
}

/** Dark feathers need a lighter line between them, and pale ones a darker. */
function lineOn(color: WingColor): string {
  const hex = WING_COLORS[color];
  return parseInt(hex.slice(3, 5), 16) < 0x40 ? blend(hex, 255, 0.17) : blend(hex, 0, 0.3);
}

function solid(d: string, color: WingColor, edges?: WingColor, edgeWidth = 1): Stroke {
  const stroke = edges ? WING_COLORS[edges] : lineOn(color);
  return { d, fill: WING_COLORS[color], stroke, width: edges ? edgeWidth : 0.55 };
}

function band(feathers: Feather[], color: WingColor | undefined, from: number, to: number): Stroke[] {
  return color ? [solid(feathers.map((feather) => vane(feather, from, to)).join(""), color)] : [];
}

function primaries({ primaries: color, stripe, speculum }: Wing): Stroke[] {
  const reach = speculum === "black" ? 0.62 : 0.84;
  return ROWS.primaries.flatMap((feather, index) => [
    solid(vane(feather), color),
    ...band([feather], stripe && ROWS.primaries.length - index <= stripe.feathers ? stripe.color : undefined, 0, reach),
    { d: shaft(feather), fill: "none", stroke: lineOn(color), width: 0.6 },
  ]);
}

function secondaries(wing: Wing): Stroke[] {
  const feathers = ROWS.secondaries.flatMap((feather, index) => {
    const color = (index < OUTER_SECONDARIES && wing.outerSpeculum) || wing.speculum;
    const sheen = { d: vane({ ...feather, width: 7 }, 0.56, 0.8), fill: "#bff5ff", opacity: 0.16 };
    return [solid(vane(feather), color), ...(GLOSSY.includes(color) ? [sheen] : [])];
  });
  return [
    ...feathers,
    ...band(ROWS.secondaries, wing.framed ? "black" : undefined, wing.rearBar ? 0.8 : 0.85, 1),
    ...band(ROWS.secondaries, wing.rearBar, 0.89, 1),
  ];
}

function greaterCoverts(wing: Wing): Stroke[] {
  const split = wing.outerSpeculum && wing.speculum === "white" ? OUTER_SECONDARIES : 0;
  const inner = ROWS.coverts.slice(split);
  return [
    ...ROWS.coverts.map((feather, index) =>
      solid(vane(feather), index < split ? wing.primaries : (wing.coverts ?? wing.shoulder)),
    ),
    ...band(inner, wing.frontBar, wing.framed ? 0.68 : 0.8, 1),
    ...band(inner, wing.framed ? "black" : undefined, 0.87, 1),
  ];
}

function shoulder(wing: Wing): Stroke[] {
  const rows = SHOULDER_ROWS.map((row, index) => {
    const patch = index < PATCH_ROWS ? wing.shoulderPatch : undefined;
    return solid(row.map(scallop).join(""), patch ?? wing.shoulder, patch ? undefined : wing.fringes, 0.8);
  });
  const patch =
    wing.shoulderPatch && solid("M21 62Q86 60 146 47L141 80Q84 96 23 84Z", wing.shoulderPatch, wing.shoulderPatch);
  return [solid(SHOULDER, wing.shoulder), ...(patch ? [patch] : []), ...rows];
}

const drawn = new WeakMap<Wing, Stroke[]>();

export function drawWing(wing: Wing): Stroke[] {
  const layers = drawn.get(wing) ?? [
    ...primaries(wing),
    ...secondaries(wing),
    ...ROWS.primaryCoverts.map((feather) => solid(vane(feather), wing.primaries)),
    ...greaterCoverts(wing),
    ...ROWS.tertials.map((feather) => solid(vane(feather), wing.tertials, wing.tertialEdges, 1.6)),
    ...ROWS.alula.map((feather) => solid(vane(feather), wing.primaries)),
    ...shoulder(wing),
  ];
  drawn.set(wing, layers);
  return layers;
}

/** Geese and swans are named by head and size, so the guide draws no wing for them. */
export function hasWingDrawing(id: SpeciesId): boolean {
  return ROSTER[id].group !== "goose" && ROSTER[id].group !== "swan";
}
