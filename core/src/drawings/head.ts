import type { Plumage } from "@/content/plumage";
import type { FaceMark } from "@/content/plumage/types";
import { oval, scatter } from "./curves";
import { blends, hex, INK, marksIn, painted, toned, type Layer, type Sketch, type Stroke } from "./paint";
import type { Pose } from "./pose";
import { HEADS } from "./profiles";

const STREAKS = Array.from({ length: 234 }, (_, i) => {
  const [column, row] = [i % 13, Math.floor(i / 13)];
  const x = -16 + column * 6 + scatter(column, row) * 7;
  const y = -22 + row * 7.5 + scatter(row + 40, column) * 8;
  const droop = Math.min(1, Math.max(0.15, (x + y) / 80));
  return `${x},${y}! ${x + 4 * (1 - droop)},${y + 4 * droop}!`;
}).join(" | ");

// prettier-ignore
const MARKS: Record<Exclude<FaceMark, "crown-stripe">, Sketch & { onNeck?: boolean }> = {
  streaks: { sketch: STREAKS, width: 1, opacity: 0.6 },
  cap: { sketch: "-34,4! -18,-7 2,-14 26,-12 43,2 50,30 54,62! 100,50! 100,-60! -40,-60!", opacity: 0.88 },
  hood: { sketch: "-40,22! -20,12 0,7 26,4 46,6 70,14! 70,-60! -40,-60!" },
  "eye-line": { sketch: "-27,9! -10,0 4,-3 22,-1 44,10! 20,4 2,4 -10,6", opacity: 0.9 },
  "eye-ring": { sketch: oval(0, 0, 7.4) },
  "eye-arcs": { sketch: "-5,-5 0,-7 5,-5 | -5,5 0,7 5,5", width: 2.4 },
  "eye-comma": { sketch: "-7,0! -3,9 10,9 22,-8! 10,0 4,-4" },
  teardrop: { sketch: "-10,0 -5,-8 7,-8 17,-1 29,7! 11,8 -3,9" },
  "eye-patch": { sketch: "-9,-1 0,-10 22,-9 42,6 52,40! 34,20 16,11 -2,8" },
  mask: { sketch: oval(2, 3, 24, 18), fade: "outward" },
  crescent: { sketch: "-9,-20! -11,-4 -8,13 0,31! -11,33 -20,27 -23,10 -20,-6" },
  "bill-patch": { sketch: "-40,-8! -21,-10! -13,2 -9,18 -13,40! -40,40!" },
  "lore-spot": { sketch: oval(-17, 15, 14, 15), fade: "outward" },
  "round-spot": { sketch: oval(-12, 17, 9, 10.5) },
  "ear-spot": { sketch: oval(26, 14, 12, 12), fade: "outward" },
  cheek: { sketch: "-30,14! -12,9 12,7 36,9 45,22 36,40 14,54! -30,44!" },
  "cheek-line": { sketch: "-20,21! 4,17 38,21! 6,24", opacity: 0.85 },
  "cheek-oval": { sketch: "0,15 14,9 34,11 42,19 30,26 10,24" },
  "cheek-patch": { sketch: "8,20 22,12 38,16 44,34 36,52 22,50 15,34" },
  chin: { sketch: "-30,26! -10,26 8,31 17,42 10,56! -30,50!" },
  chinstrap: { sketch: "-18,44! -4,24 12,8 23,-2 33,3 36,24 26,44 6,58!" },
  bridle: { sketch: "-30,28! -8,29 4,24 10,8! 13,26 17,36 30,38 46,31! 34,46 16,52 6,62! -30,50!" },
  "crest-lines": { sketch: "-24,0 -8,-15 22,-18 52,-2 80,50 | 12,-2 36,6 56,26 72,52", width: 2.2 },
  bonnet: { sketch: "8,8! 10,-14 16,-50! 80,-40! 80,26! 40,22" },
  fan: { sketch: "9,4! 10,-20 20,-46 48,-45 71,-22 74,6 60,18 34,12" },
  crest: { sketch: oval(66, -14, 58, 56), fade: "outward" },
  forehead: { sketch: "-24,-9! -22,-22 -4,-28 10,-20! -6,-14" },
  "brow-spot": { sketch: oval(-14, -9, 8, 7), fade: "outward" },
  "lore-bar": { sketch: oval(-7, 19, 8, 15), fade: "outward" },
  throat: { sketch: oval(-6, 42, 34, 20), fade: "outward" },
  "pale-face": { sketch: "-30,12! -12,8 12,6 36,9 45,26 38,52 16,80! -30,80!" },
  nape: { sketch: "40,-2 70,-4! 70,30! 52,60! 43,30" },
  neck: { onNeck: true, sketch: "-30,26! 40,26 130,6! 160,170! -40,170!" },
  collar: { onNeck: true, sketch: "-20,70 45,88 120,66", width: 5 },
  necklace: { onNeck: true, sketch: "0,22! 10,20! 12,40! | 16,20! 27,20! 26,44! | 33,20! 44,20! 40,42! | 50,20! 60,19! 55,38! | 65,19! 74,18! 68,32!" },
  "neck-stripe": { onNeck: true, sketch: "80,-48! 78,0 58,42 -20,62! -30,150! 84,150! 84,60 88,0" },
  "neck-bar": { sketch: "37,20! 44,30 42,52! 36,38" },
  "neck-furrows": { onNeck: true, sketch: "30,8 20,60 | 48,2 38,70 | 66,0 57,66 | 82,4 76,56", width: 1.2, opacity: 0.6 },
};

function faceMarks({ face, shape }: Plumage, pose: Pose): Stroke[] {
  return marksIn(face).map(([name, color]) => {
    if (name === "crown-stripe") {
      const crown = HEADS[shape[1]].split(" ").slice(0, 5).join(" ");
      return painted({ sketch: crown, width: 20 * pose.headScale }, hex(color), pose.head);
    }
    return painted(MARKS[name], hex(color), MARKS[name].onNeck ? pose.neck : pose.head);
  });
}

/** How much a head of this color shines. */
const GLOSS: Partial<Record<Plumage["head"], string>> = {
  green: "#2fa564",
  "dark-green": "#1c6541",
  purple: "#453467",
  cinnamon: "#bd5f30",
};

export function paintHead(plumage: Plumage, pose: Pose): Layer[] {
  const { head, headOutline } = pose;
  // A neck of another color is not painted over the head's, which would show along its edge.
  const depth = plumage.face?.neck ? 70 : 320;
  const blended = !plumage.face?.neck && blends(plumage.head, plumage.breast[0]);
  const gloss = GLOSS[plumage.head] ?? toned(plumage.head, 0.08);
  return [
    {
      clip: headOutline,
      strokes: [
        painted({ sketch: `-60,-70! 110,-70! 110,${depth}! -60,${depth}!` }, hex(plumage.head), head),
        painted({ sketch: oval(18, 8, 36, 28), fade: "outward", opacity: 0.7 }, gloss, head),
        ...(blended
          ? [painted({ sketch: "-30,0! 130,0! 130,135! -30,135!", fade: "up" }, hex(plumage.breast[0]), pose.neck)]
          : []),
        ...faceMarks(plumage, pose),
      ],
    },
  ];
}

export function paintEye({ eye }: Plumage, { head }: Pose): Layer {
  return {
    strokes: [
      { ...painted({ sketch: oval(0, 0, 4.7) }, hex(eye), head), stroke: INK, width: 1 },
      painted({ sketch: oval(0, 0, 2.2) }, INK, head),
      painted({ sketch: oval(-1.4, -1.6, 1) }, hex("white"), head),
    ],
  };
}
