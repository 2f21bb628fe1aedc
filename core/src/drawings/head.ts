import type { Plumage } from "@/content/plumage";
import type { FaceMark } from "@/content/plumage/types";
import { oval, scatter } from "./curves";
import { hex, INK, marksIn, painted, toned, type Layer, type Sketch, type Stroke } from "./paint";
import type { Pose } from "./pose";
import { HEADS } from "./profiles";

const STREAKS = Array.from({ length: 190 }, (_, i) => {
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
  teardrop: { sketch: "-10,0 -4,-9 8,-8 28,5! 10,8 -3,9" },
  "eye-patch": { sketch: "-9,-1 0,-10 22,-9 42,6 52,40! 34,20 16,11 -2,8" },
  mask: { sketch: oval(2, 3, 24, 18), fade: "outward" },
  crescent: { sketch: "-15,-19! -11,-4 -9,12 -3,30 -12,34 -21,28 -24,10 -22,-6" },
  "bill-patch": { sketch: "-40,-10! -20,-12! -13,2 -10,18 -13,40! -40,40!" },
  "lore-spot": { sketch: oval(-17, 15, 14, 15), fade: "outward" },
  "round-spot": { sketch: oval(-12, 17, 9, 10.5) },
  "ear-spot": { sketch: oval(24, 14, 7.5, 8) },
  cheek: { sketch: "-30,14! -12,9 12,7 36,9 45,22 36,40 14,54! -30,44!" },
  "cheek-line": { sketch: "-20,21! 4,17 38,21! 6,24", opacity: 0.85 },
  "cheek-oval": { sketch: "2,15 14,10 34,13 39,20 28,24 10,22" },
  "cheek-patch": { sketch: "10,18 26,10 42,20 44,42 30,54 16,42" },
  chin: { sketch: "-30,26! -10,26 8,31 17,42 10,56! -30,50!" },
  chinstrap: { sketch: "-16,44! -2,24 12,6 22,-5 31,0 32,22 22,42 6,58!" },
  bridle: { sketch: "-30,28! -8,29 4,24 10,8! 13,26 17,36 30,38 46,31! 34,46 16,52 6,62! -30,50!" },
  "crest-lines": { sketch: "-24,0 -8,-15 22,-18 52,-2 80,50 | 12,-2 36,6 56,26 72,52", width: 2.2 },
  bonnet: { sketch: "8,8! 10,-14 16,-50! 80,-40! 80,26! 40,22" },
  fan: { sketch: "9,4! 10,-20 20,-46 48,-45 71,-22 74,6 60,18 34,12" },
  crest: { sketch: oval(62, -12, 56, 56), fade: "outward" },
  forehead: { sketch: "-22,-8! -16,-22 4,-26 10,-17! -6,-13" },
  nape: { sketch: "38,0! 70,-4! 70,30! 53,58! 41,30" },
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
  "dark-green": "#1f7a4c",
  purple: "#5a3f8a",
  cinnamon: "#bd5f30",
};

export function paintHead(plumage: Plumage, pose: Pose): Layer[] {
  const { head, headOutline } = pose;
  const gloss = GLOSS[plumage.head] ?? toned(plumage.head, 0.12);
  return [
    {
      clip: headOutline,
      strokes: [
        { d: headOutline, fill: hex(plumage.head) },
        painted({ sketch: oval(18, 8, 36, 28), fade: "outward", opacity: 0.7 }, gloss, head),
        ...faceMarks(plumage, pose),
        painted({ sketch: oval(12, 48, 40, 14), fade: "outward", opacity: 0.1 }, INK, head),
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
