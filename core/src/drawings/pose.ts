import type { Plumage } from "@/content/plumage";
import { between, knotsOf, moved, spline, xy, type Frame, type Point } from "./curves";
import { BUILDS, HEADS, TAILS, THROAT } from "./profiles";

export const PLATE = { width: 600, height: 400, ground: 368 };

export type Pose = {
  /** A mallard's body, from the breast at x 128 to the tail at x 546, and the back at y 168 to the belly at y 312. */
  body: Frame;
  /** The eye at 0,0, the bill to the left. */
  head: Frame;
  /** 0 to 100 from front to back, and 0 to 100 from the throat to the breast. */
  neck: Frame;
  headScale: number;
  outline: string;
  headOutline: string;
};

const BACK = "216,160 246,168 294,165 360,173 430,195";
const UNDERSIDE = "466,268 415,294 340,312 260,311 190,292 143,257 128,216";

/** Stands the bird on the plate, facing left. */
export function poseOf([build, headShape]: Plumage["shape"]): Pose {
  const { size, left, slope, leg, eye, headScale, neck, tail } = BUILDS[build];
  const body: Frame = ([x, y]) => [
    left + (x - 128) * size[0],
    PLATE.ground - leg + (y - 312) * size[1] + (x - 300) * slope * size[0],
  ];
  const [baseFront, baseBack] = [body([145, 178]), body([216, 160])];
  const head: Frame = ([x, y]) => moved(baseFront, eye[0] + x * headScale, eye[1] + y * headScale);
  const [throat, nape] = [head([7, 52]), head([54, 44])];
  const [bow, waist] = neck;
  const alongNeck: Frame = ([across, down]) => {
    const share = down / 100;
    const bulge = Math.max(0, 4 * share * (1 - share));
    const front = moved(between(throat, baseFront, share), (bow + waist + 2) * bulge, 0);
    const back = moved(between(nape, baseBack, share), (bow - waist - 3) * bulge, 0);
    return between(front, back, across / 100);
  };
  const headKnots = [
    { at: baseFront },
    ...knotsOf("0,50", alongNeck),
    ...knotsOf(`${THROAT} ${HEADS[headShape]}`, head),
    ...knotsOf("100,55", alongNeck),
  ];
  const knots = [...headKnots, ...knotsOf(`${BACK} ${TAILS[tail]} ${UNDERSIDE}`, body)];
  const collar: Point = moved(between(baseFront, baseBack, 0.55), 0, 13);
  return {
    body,
    head,
    neck: alongNeck,
    headScale,
    outline: `${spline(knots, true)}Z`,
    headOutline: `${spline(knots, true, headKnots.length)}Q${xy(collar)} ${xy(baseFront)}Z`,
  };
}
