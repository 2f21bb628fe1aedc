import type { BillShape, Build, HeadShape } from "@/content/plumage/types";
import type { Point } from "./curves";

export type Proportions = {
  /** The body's length and depth against a mallard's. */
  size: Point;
  /** Where the breast begins on the plate. */
  left: number;
  /** How far the body's rear end drops, per unit of length. */
  slope: number;
  leg: number;
  /** The eye's place against the front of the neck's base. */
  eye: Point;
  headScale: number;
  /** How far the middle of the neck is pushed back, and how much it narrows. */
  neck: readonly [bow: number, waist: number];
  tail: keyof typeof TAILS;
};

/** From the rump around the tip to the undertail, in body coordinates. */
export const TAILS = {
  raised: "482,209 516,205 546,200! 530,222 500,243",
  pointed: "482,209 520,203 566,192! 530,222 500,243",
  long: "482,209 524,208 566,212 568,230 530,240 500,247",
  low: "478,216 508,230 538,243! 516,253 490,259",
  cocked: "470,211 515,184 566,146! 570,166 540,208 500,246",
  short: "482,208 516,211 548,216! 526,236 496,252",
};

// prettier-ignore
export const BUILDS: Record<Build, Proportions> = {
  dabbler: { size: [1, 1], left: 134, slope: 0.04, leg: 44, eye: [6, -84], headScale: 1.04, neck: [0, 0], tail: "raised" },
  teal: { size: [0.86, 0.92], left: 160, slope: 0.04, leg: 38, eye: [6, -74], headScale: 1, neck: [0, 0], tail: "raised" },
  pintail: { size: [0.9, 0.86], left: 112, slope: 0.05, leg: 44, eye: [4, -122], headScale: 0.92, neck: [4, 3], tail: "pointed" },
  "wood-duck": { size: [0.92, 0.94], left: 130, slope: 0.04, leg: 40, eye: [2, -90], headScale: 1.06, neck: [0, 0], tail: "long" },
  "whistling-duck": { size: [0.76, 0.84], left: 182, slope: 0.2, leg: 76, eye: [4, -100], headScale: 0.84, neck: [3, 2], tail: "short" },
  diver: { size: [0.96, 1.04], left: 146, slope: 0.08, leg: 34, eye: [8, -80], headScale: 1.1, neck: [0, 0], tail: "low" },
  "small-diver": { size: [0.86, 0.96], left: 136, slope: 0.07, leg: 32, eye: [6, -79], headScale: 1.1, neck: [0, 0], tail: "low" },
  longtail: { size: [0.86, 0.98], left: 104, slope: 0.09, leg: 32, eye: [6, -78], headScale: 1.06, neck: [0, 0], tail: "pointed" },
  stifftail: { size: [0.8, 1], left: 160, slope: 0.04, leg: 28, eye: [6, -79], headScale: 1.12, neck: [0, -2], tail: "cocked" },
  merganser: { size: [1.04, 0.88], left: 130, slope: 0.08, leg: 34, eye: [8, -92], headScale: 1, neck: [2, 1], tail: "low" },
  "sea-duck": { size: [1, 1.08], left: 140, slope: 0.07, leg: 32, eye: [10, -84], headScale: 1.16, neck: [0, -2], tail: "low" },
  goose: { size: [0.86, 0.96], left: 156, slope: 0.1, leg: 52, eye: [6, -116], headScale: 0.82, neck: [3, 1], tail: "short" },
  "small-goose": { size: [0.8, 0.92], left: 166, slope: 0.1, leg: 48, eye: [6, -98], headScale: 0.82, neck: [2, 0], tail: "short" },
  "long-necked-goose": { size: [0.88, 0.92], left: 150, slope: 0.1, leg: 50, eye: [4, -140], headScale: 0.74, neck: [8, 4], tail: "short" },
  swan: { size: [0.88, 0.82], left: 146, slope: 0.03, leg: 34, eye: [6, -180], headScale: 0.74, neck: [12, 5], tail: "short" },
};

/** From the forehead over the crown to the nape, with the eye at 0,0. */
export const HEADS: Record<HeadShape, string> = {
  oval: "-29,3! -19,-13 0,-24 25,-24 46,-10 55,16 54,44",
  round: "-29,3! -25,-14 -8,-29 18,-32 43,-18 55,10 54,44",
  peaked: "-29,3! -23,-14 -6,-27 16,-33 33,-33 46,-18 54,10 54,44",
  wedge: "-31,5! -16,-8 6,-21 30,-25 50,-12 58,14 55,44",
  domed: "-29,5! -21,-13 -4,-31 16,-38 42,-24 59,4 62,28 54,47",
  steep: "-29,5! -29,-14 -18,-31 8,-35 40,-26 62,0 69,28 55,47",
  puffy: "-29,6! -26,-14 -10,-33 18,-39 48,-26 64,2 63,28 53,46",
  helmet: "-29,3! -22,-16 -2,-29 28,-28 55,-10 74,22 88,62! 68,54 53,44!",
  "short-crest": "-29,3! -22,-15 -2,-27 26,-26 50,-10 66,14 79,44! 68,37! 69,46! 53,38! 53,46",
  fan: "-29,7! -25,-12 -16,-38 12,-56 50,-52 78,-24 82,10 68,34 52,44!",
  bushy:
    "-29,7! -22,-12 -4,-29 24,-38 56,-37! 52,-34! 70,-28! 66,-25! 80,-16! 75,-13! 86,-2! 80,-1! 86,12! 78,11! 80,25! 72,22! 70,35! 63,31! 53,44!",
  shaggy: "-29,7! -17,-10 4,-21 32,-21 58,-10 82,10! 66,8! 86,26! 66,22! 80,42! 62,35! 66,50! 53,44!",
  spiky:
    "-29,7! -19,-11 2,-21 28,-23 60,-25 88,-22! 54,-18! 94,-12! 50,-10! 76,-2! 54,0! 72,9 90,24! 56,14! 80,36! 55,22! 53,44",
  flat: "-30,0! -18,-15 2,-23 28,-24 48,-12 57,14 56,44",
  long: "-30,2! -16,-10 6,-18 32,-17 52,-2 59,22 58,48",
};

export const THROAT = "6,53 -7,40 -28,30!";

export type BillProfile = {
  outline: string;
  /** The line where the mandibles meet. */
  gape: string;
  tip: Point;
  knob?: string;
};

// prettier-ignore
export const BILLS: Record<BillShape, BillProfile> = {
  duck: { outline: "-25,-2! -42,12 -62,25 -83,32 -90,39 -87,43! -68,41 -46,35 -27,31! -19,23! -24,12", gape: "-19,23 -42,29 -66,37 -87,41", tip: [-90, 40] },
  long: { outline: "-25,-2! -44,13 -66,26 -89,33 -97,41 -93,47! -72,45 -46,36 -27,31! -19,23! -24,12", gape: "-19,23 -44,30 -70,41 -93,44", tip: [-97, 43] },
  slim: { outline: "-26,1! -41,14 -60,26 -79,32 -85,38 -82,41! -65,39 -45,34 -27,31! -20,24! -25,13", gape: "-20,24 -42,29 -64,36 -82,39", tip: [-85, 38] },
  short: { outline: "-26,0! -39,13 -53,23 -68,29 -73,35 -70,39! -56,37 -42,34 -27,31! -20,24! -25,13", gape: "-20,24 -40,29 -56,34 -70,36", tip: [-73, 36] },
  stubby: { outline: "-26,2! -37,13 -48,22 -59,27 -63,33 -60,37! -50,35 -40,33 -27,31! -20,25! -25,14", gape: "-20,25 -38,29 -50,32 -60,34", tip: [-63, 34] },
  spoon: { outline: "-25,-3! -46,12 -70,23 -98,29 -114,40 -112,53 -96,56 -72,47 -48,37 -27,31! -18,23! -23,11", gape: "-18,23 -46,31 -72,42 -96,51 -111,50", tip: [-115, 47] },
  wedge: { outline: "-21,-5! -44,13 -68,29 -92,41 -97,46 -93,49! -70,44 -46,37 -27,31! -17,23! -23,10", gape: "-17,23 -44,31 -70,41 -93,46", tip: [-97, 46] },
  saw: { outline: "-26,5! -42,16 -66,25 -92,31 -99,36 -97,43! -93,38! -66,34 -44,31 -27,31! -14,23! -25,16", gape: "-14,23 -44,26 -48,29! -52,27! -56,30! -60,28! -64,31! -68,30! -72,33! -76,31! -80,34! -94,36", tip: [-99, 37] },
  "short-saw": { outline: "-27,7! -40,17 -56,24 -73,28 -79,33 -77,39! -73,35! -56,32 -42,31 -27,31! -18,24! -26,17", gape: "-18,24 -44,27 -74,33", tip: [-79, 34] },
  swollen: { outline: "-28,-3! -44,2 -57,17 -70,29 -82,36 -83,43! -64,42 -44,37 -27,32! -13,25! -13,8", gape: "-13,25 -42,32 -64,39 -82,41", tip: [-84, 40] },
  knobbed: { outline: "-27,1! -42,12 -58,25 -75,31 -81,38 -78,42! -62,40 -44,35 -27,31! -20,24! -25,13", gape: "-20,24 -42,30 -62,37 -78,40", tip: [-81, 39], knob: "-27,1! -38,-1 -48,6 -53,20! -42,24 -27,21 -24,12" },
  eider: { outline: "-10,-10 -18,-8 -42,12 -64,28 -80,37 -83,44! -64,41 -44,36 -27,31! -24,27! -29,21! -23,7 -12,-3", gape: "-24,27 -46,32 -66,38 -81,41", tip: [-83, 41] },
  shield: { outline: "-28,2! -42,14 -55,24 -69,30 -74,36 -71,40! -56,38 -42,34 -27,31! -21,25! -26,14", gape: "-21,25 -40,30 -56,35 -71,37", tip: [-74, 37], knob: "-47,18! -46,0 -40,-16 -26,-21 -14,-13 -15,0 -27,16" },
  goose: { outline: "-24,-5! -42,9 -62,22 -76,30 -78,38! -62,39 -44,37 -26,33! -16,22! -21,9", gape: "-16,22 -40,26 -60,32 -77,35", tip: [-79, 35] },
  "stubby-goose": { outline: "-26,-1! -39,10 -52,20 -61,27 -62,34! -52,35 -40,34 -26,32! -21,23! -23,11", gape: "-21,23 -38,26 -52,30 -61,32", tip: [-63, 32] },
  swan: { outline: "-3,0! -26,-3! -44,13 -66,27 -88,35 -93,42! -72,42 -48,37 -27,32! -19,24! -19,11", gape: "-19,24 -44,30 -68,37 -91,40", tip: [-93, 40] },
  "long-swan": { outline: "1,-4! -21,-5! -48,13 -76,30 -100,42 -104,48! -78,45 -50,38 -27,32! -15,24! -2,5", gape: "-15,24 -46,32 -76,41 -100,46", tip: [-104, 46] },
};
