import { plumageOf, type Plumage } from "@/content/plumage";
import { wingOf, type Wing } from "@/content/plumage/wings";
import type { SpeciesId, View } from "@/content/roster";
import { paintBill } from "./bill";
import { paintBody } from "./body";
import { paintEye, paintHead } from "./head";
import { paintLegs } from "./legs";
import type { Layer } from "./paint";
import { poseOf } from "./pose";

const drawn = new WeakMap<Plumage, Layer[]>();

function draw(plumage: Plumage, wing: Wing): Layer[] {
  const pose = poseOf(plumage.shape);
  return [
    paintLegs(plumage, pose),
    ...paintBody(plumage, wing, pose),
    ...paintHead(plumage, pose),
    ...paintBill(plumage, pose),
    paintEye(plumage, pose),
  ];
}

/** The standing bird, as layers of paths from back to front. */
export function sideViewOf(id: SpeciesId, view: View): Layer[] {
  const plumage = plumageOf(id, view);
  const layers = drawn.get(plumage) ?? draw(plumage, wingOf(id, view));
  drawn.set(plumage, layers);
  return layers;
}
