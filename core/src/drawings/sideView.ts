import type { Plumage } from "@/content/plumage";
import { paintBill } from "./bill";
import { paintBody, paintLegs } from "./body";
import { paintEye, paintHead } from "./head";
import type { Layer } from "./paint";
import { PLATE, poseOf } from "./pose";

const drawn = new WeakMap<Plumage, Layer[]>();

function draw(plumage: Plumage): Layer[] {
  const pose = poseOf(plumage.shape);
  return [
    paintLegs(plumage, pose, PLATE.ground),
    ...paintBody(plumage, pose),
    ...paintHead(plumage, pose),
    ...paintBill(plumage, pose),
    paintEye(plumage, pose),
  ];
}

/** The standing bird, as layers of paths from back to front. */
export function sideViewOf(plumage: Plumage): Layer[] {
  const layers = drawn.get(plumage) ?? draw(plumage);
  drawn.set(plumage, layers);
  return layers;
}
