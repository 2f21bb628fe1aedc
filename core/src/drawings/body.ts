import type { Plumage } from "@/content/plumage";
import type { Wing } from "@/content/plumage/wings";
import { FLANK_LINE, marksOn } from "./bodyMarks";
import { oval } from "./curves";
import { texture, type Patch } from "./feathers";
import { paintWingPatches, paintWingtip } from "./foldedWing";
import { blends, edgeOf, hex, INK, painted, type Layer, type Sketch, type Stroke } from "./paint";
import type { Pose } from "./pose";
import { BUILDS } from "./profiles";

// prettier-ignore
const PATCHES = {
  stern: { outline: "380,150! 600,120! 600,330! 380,330!", top: [[400, 205], [440, 208], [470, 210], [500, 210]], bottom: [[396, 306], [450, 286], [480, 264], [504, 242]], columns: 6, rows: 6 },
  back: { outline: "180,140! 380,150! 432,196 440,222 410,246! 180,246!", top: [[204, 156], [270, 156], [330, 158], [384, 176]], bottom: [[204, 214], [270, 228], [330, 232], [376, 228]], columns: 8, rows: 5 },
  flanks: { outline: "160,222! 226,210 280,221 340,234 396,236 424,245 430,268 408,320! 160,330!", top: [[200, 210], [270, 218], [330, 244], [418, 236]], bottom: [[190, 300], [270, 326], [350, 320], [414, 296]], columns: 11, rows: 6 },
  breast: { outline: "100,130! 216,130! 228,172 222,210 211,250 220,320! 100,320!", top: [[222, 154], [236, 190], [210, 226], [212, 258]], bottom: [[138, 166], [104, 220], [130, 280], [198, 300]], columns: 11, rows: 8 },
} satisfies Record<string, Patch>;

const SOFT_STERN: Sketch = { sketch: oval(436, 276, 52, 46), fade: "outward" };
const SOFT_BREAST: Sketch = { sketch: "100,130! 270,130! 256,320! 100,320!", fade: "back" };
const TAIL_FEATHERS: Partial<Record<string, [vane: string, edges: string]>> = {
  short: ["508,190! 600,170! 600,250! 506,252! 514,226", "518,218 544,216 | 518,228 534,226"],
  cocked: ["484,190! 570,120! 600,170! 510,232! 500,210", "498,204 566,152 | 502,212 566,164 | 508,220 554,186"],
  low: ["488,205! 560,230! 560,270! 492,256! 496,236", "496,230 534,243 | 498,240 528,247 | 496,248 516,252"],
};
const TAIL: [string, string] = [
  "492,190! 600,170! 600,250! 512,236! 502,220",
  "500,213 550,203 | 504,220 544,214 | 510,228 534,224",
];

const LIGHT: [Sketch, string][] = [
  [{ sketch: "100,232! 560,232! 560,360! 100,360!", fade: "up", opacity: 0.2 }, INK],
  [{ sketch: oval(180, 212, 56, 40), fade: "outward", opacity: 0.07 }, hex("white")],
  [{ sketch: oval(310, 174, 90, 22), fade: "outward", opacity: 0.08 }, hex("white")],
];

type TractName = keyof typeof PATCHES;

export function paintBody(plumage: Plumage, wing: Wing, pose: Pose): Layer[] {
  const { body, outline } = pose;
  const [vane, edges] = TAIL_FEATHERS[BUILDS[plumage.shape[0]].tail] ?? TAIL;
  const ground = (name: TractName): Stroke => painted({ sketch: PATCHES[name].outline }, hex(plumage[name][0]), body);
  const feathers = (name: TractName): Stroke[] => texture(plumage[name], PATCHES[name], body);
  const [breast, breastPattern] = plumage.breast;
  const softBreast = !breastPattern && blends(breast, plumage.flanks[0]) && blends(breast, plumage.back[0]);
  const softStern = !plumage.stern[1] && blends(plumage.stern[0], plumage.flanks[0]);
  // A mottled breast runs on into the sides, feather over feather, with no edge of its own.
  const patchy = ["mottled", "scaled"].includes(breastPattern ?? "") && plumage.flanks[1] !== "vermiculated";
  return [
    { strokes: [{ d: outline, stroke: INK, width: 2.2, opacity: 0.6 }] },
    {
      clip: outline,
      strokes: [
        { d: outline, fill: hex(breast) },
        ground("stern"),
        ground("back"),
        ...feathers("stern"),
        painted({ sketch: vane }, hex(plumage.tail), body),
        painted({ sketch: edges, width: 1.2 }, edgeOf(plumage.tail), body),
      ],
    },
    { strokes: paintWingtip(plumage, pose) },
    {
      clip: outline,
      strokes: [
        ...(patchy ? [ground("breast")] : []),
        ...feathers("back"),
        ...marksOn("wing", plumage, pose),
        ...paintWingPatches(plumage, wing, pose),
        painted({ ...FLANK_LINE, opacity: 0.2 }, INK, body),
        ground("flanks"),
        ...feathers("flanks"),
        ...(patchy ? [] : [softBreast ? painted(SOFT_BREAST, hex(breast), body) : ground("breast")]),
        ...feathers("breast"),
        ...(softStern ? [painted(SOFT_STERN, hex(plumage.stern[0]), body)] : []),
        ...marksOn("side", plumage, pose),
        ...LIGHT.map(([sketch, color]) => painted(sketch, color, body)),
      ],
    },
    { strokes: marksOn("over", plumage, pose) },
  ];
}
