import type { Plumage } from "@/content/plumage";
import type { BodyMark } from "@/content/plumage/types";
import { oval, shapes } from "./curves";
import { paintTract, type Patch } from "./feathers";
import { edgeOf, hex, INK, marksIn, painted, toned, type Layer, type Sketch, type Stroke } from "./paint";
import type { Pose } from "./pose";
import { BUILDS } from "./profiles";

// prettier-ignore
const PATCHES = {
  stern: { outline: "380,150! 600,120! 600,330! 380,330!", top: [[410, 205], [440, 210], [470, 212], [498, 214]], bottom: [[410, 302], [450, 284], [480, 262], [502, 240]], columns: 6, rows: 6 },
  back: { outline: "200,140! 380,150! 432,196 440,222 410,246! 200,246!", top: [[214, 162], [270, 154], [350, 162], [412, 190]], bottom: [[212, 212], [270, 228], [350, 232], [406, 226]], columns: 9, rows: 5 },
  flanks: { outline: "180,222! 226,208 280,217 340,230 396,233 426,244 430,268 408,320! 180,330!", top: [[206, 210], [270, 212], [330, 240], [412, 236]], bottom: [[196, 300], [270, 326], [350, 320], [408, 292]], columns: 11, rows: 6 },
  breast: { outline: "100,130! 216,130! 228,172 222,210 211,250 220,320! 100,320!", top: [[212, 160], [222, 190], [206, 230], [222, 262]], bottom: [[138, 166], [104, 220], [130, 280], [204, 306]], columns: 11, rows: 8 },
} satisfies Record<string, Patch>;

const PRIMARIES = "390,200! 440,196 500,200! 456,220 400,232!";
const PRIMARY_EDGES = "410,208 450,203 486,201 | 410,216 444,211 472,207 | 410,224 436,219 458,214";
const TERTIALS =
  "366,208! 408,207 448,219! 408,228 372,224! | 360,194! 408,195 456,210! 410,215 364,210! | 356,182! 400,185 440,199! 400,201 358,196!";
const TAIL_FEATHERS: Partial<Record<string, [vane: string, edges: string]>> = {
  cocked: ["484,190! 570,120! 600,170! 510,232! 500,210", "498,204 566,152 | 502,212 566,164 | 508,220 554,186"],
  low: ["488,205! 560,230! 560,270! 492,256! 496,236", "496,230 534,243 | 498,240 528,247 | 496,248 516,252"],
};
const TAIL: [string, string] = [
  "492,190! 600,170! 600,250! 512,236! 502,220",
  "500,213 550,203 | 504,220 544,214 | 510,228 534,224",
];

type Place = "wing" | "side" | "over";

/** "wing" marks lie under the flank feathers, "side" marks on them, and "over" marks may break the outline. */
// prettier-ignore
const MARKS: Record<Exclude<BodyMark, "wingtips" | "tertials">, Sketch & { on: Place }> = {
  "wing-panel": { on: "wing", sketch: "236,208! 270,202 316,209 356,222! 350,240! 250,230!" },
  speculum: { on: "wing", sketch: "352,216! 398,222! 404,242! 346,240!" },
  "speculum-bars": { on: "wing", sketch: "352,216 346,236 | 398,222 403,238", width: 4.5 },
  "back-spots": { on: "wing", sketch: [0, 1, 2, 3, 4, 5].map((i) => oval(256 + i * 22, 195 + i * 3.4, 6.5 - i * 0.3, 8 - i * 0.5)).join(" | ") },
  "back-stripes": { on: "wing", sketch: [0, 1, 2, 3, 4, 5].map((i) => `${226 + i * 24},${186 + i * 2}! ${246 + i * 24},${186 + i * 2}! ${280 + i * 24},240! ${259 + i * 24},240!`).join(" | ") },
  scapulars: { on: "over", sketch: "290,178! 350,181 416,204! 348,189 | 280,190! 340,194 406,216! 338,202 | 318,173! 370,179 428,200! 368,185" },
  "side-bar": { on: "side", sketch: "216,196! 224,198! 220,236 220,280! 210,240" },
  "second-bar": { on: "side", sketch: "222,194! 236,200! 231,238 229,284! 218,240" },
  spur: { on: "side", sketch: "222,186! 230,214 240,262! 226,282! 208,270! 212,228" },
  "hip-patch": { on: "side", sketch: "412,236 434,240 442,258 432,280 408,290 398,264" },
  "stern-patch": { on: "side", sketch: "444,240! 476,232 506,228! 484,246 452,260!" },
  "flank-line": { on: "side", sketch: "232,209 280,217 340,230 396,233 422,242", width: 4 },
  "flank-plumes": { on: "side", sketch: [0, 1, 2, 3, 4].map((i) => `${256 + i * 30},${240 + i * 5}! ${280 + i * 30},${224 + i * 4} ${312 + i * 30},${218 + i * 4}! ${286 + i * 30},${233 + i * 4}`).join(" | ") },
  belly: { on: "side", sketch: oval(300, 318, 140, 42), fade: "outward" },
  "belly-bars": { on: "side", sketch: "196,256! 210,272 232,282! 226,290 204,280 | 228,254! 246,268 264,272! 262,283 238,274 | 238,290! 266,292 286,302! 262,306 | 272,268! 296,280 316,282! 312,293 284,286 | 298,298! 330,294 350,300! 326,308" },
  "tail-curl": { on: "over", sketch: "470,210! 496,200 502,186 492,180 485,187! 486,176 500,172 512,184 508,202 494,214!" },
  "tail-pin": { on: "over", sketch: "490,210! 560,196 646,160! 570,204 506,230!" },
};

function marksOn(place: Place, { bodyMarks }: Plumage, { body }: Pose): Stroke[] {
  return marksIn(bodyMarks).flatMap(([name, color]) => {
    if (name === "wingtips" || name === "tertials" || MARKS[name].on !== place) return [];
    return painted(MARKS[name], hex(color), body);
  });
}

function wingtip({ back, bodyMarks }: Plumage, { body }: Pose): Stroke[] {
  const [ground, pattern, ink = ground] = back;
  const darkCentered = pattern === "mottled" || pattern === "scaled";
  const tertials = bodyMarks?.tertials ?? (darkCentered ? ink : ground);
  const primaries =
    bodyMarks?.wingtips ?? (ground === "white" || (ground === "pale-gray" && !pattern) ? ground : "sooty");
  return [
    { d: shapes(PRIMARIES, body), fill: hex(primaries), stroke: edgeOf(primaries), width: 1 },
    painted({ sketch: PRIMARY_EDGES, width: 1 }, edgeOf(primaries), body),
    {
      d: shapes(TERTIALS, body),
      fill: hex(tertials),
      stroke: darkCentered ? hex(ground) : edgeOf(tertials),
      width: 1.3,
    },
  ];
}

export function paintBody(plumage: Plumage, pose: Pose): Layer[] {
  const { body, outline } = pose;
  const [vane, edges] = TAIL_FEATHERS[BUILDS[plumage.shape[0]].tail] ?? TAIL;
  return [
    {
      clip: outline,
      strokes: [
        { d: outline, fill: hex(plumage.breast[0]) },
        ...paintTract(plumage.stern, PATCHES.stern, body),
        painted({ sketch: vane }, hex(plumage.tail), body),
        painted({ sketch: edges, width: 1.2 }, edgeOf(plumage.tail), body),
        ...paintTract(plumage.back, PATCHES.back, body),
      ],
    },
    { strokes: [{ d: outline, stroke: INK, width: 1.3, opacity: 0.55 }, ...wingtip(plumage, pose)] },
    {
      clip: outline,
      strokes: [
        ...marksOn("wing", plumage, pose),
        painted({ ...MARKS["flank-line"], opacity: 0.2 }, INK, body),
        ...paintTract(plumage.flanks, PATCHES.flanks, body),
        ...paintTract(plumage.breast, PATCHES.breast, body),
        ...marksOn("side", plumage, pose),
        painted({ sketch: "100,236! 560,236! 560,345! 100,345!", fade: "up", opacity: 0.24 }, INK, body),
        painted({ sketch: oval(180, 208, 56, 44), fade: "outward", opacity: 0.1 }, hex("white"), body),
        painted({ sketch: oval(300, 176, 110, 24), fade: "outward", opacity: 0.1 }, hex("white"), body),
      ],
    },
    { strokes: marksOn("over", plumage, pose) },
  ];
}

/** The legs, which go behind the body, and the shadow that they stand on. */
export function paintLegs({ feet, shape }: Plumage, { body }: Pose, ground: number): Layer {
  const { leg } = BUILDS[shape[0]];
  const [x] = body([316, 312]);
  const top = -leg - 16;
  const sketch = `0,${top}! 22,${top}! 15,${top * 0.62} 8,-14 14,-7! 6,-4! 2,2! -28,8! -30,3 -46,2! -36,-2 -38,-6! -8,-9 0,-18 4,${top * 0.62}`;
  const foot = (dx: number, dy: number, tone: number): Stroke[] => {
    const frame = ([px, py]: readonly [number, number]) => [x + dx + px, ground + dy + py] as const;
    return [
      { d: shapes(sketch, frame), fill: toned(feet, tone), stroke: toned(feet, -0.45), width: 1 },
      painted({ sketch: "-2,-7 -44,2 | 0,-4 -27,7", width: 1 }, toned(feet, -0.35), frame),
    ];
  };
  const shadow = { sketch: oval(x, ground + 2, 170, 13), fade: "outward", opacity: 0.13 } as const;
  return { strokes: [painted(shadow, INK, (point) => point), ...foot(-32, -4, -0.18), ...foot(10, 2, 0)] };
}
