import type { Plumage } from "@/content/plumage";
import { between, moved, type Point } from "./curves";
import { PLATE, poseOf } from "./pose";
import { BILLS, BUILDS } from "./profiles";

export const LABEL_RADIUS = 18;

/** A line from a numbered disc at `label` to the `target` on the bird. */
export type Pointer = { number: number; target: Point; label: Point };

function placesOn({
  shape,
  wingShows = [],
  bodyMarks = {},
}: Plumage): Partial<Record<string, [target: Point, label: Point]>> {
  const { body, head, neck } = poseOf(shape);
  const bill = head(between([-24, 16], BILLS[shape[2]].tip, 0.6));
  const foot: Point = [body([320, 312])[0], PLATE.ground - 2];
  const tail = body(BUILDS[shape[0]].tail === "low" ? [518, 243] : [520, 214]);
  const wing = body(bodyMarks.wingtips ? [470, 206] : [340, 214]);
  const patch = wingShows[0] && body(wingShows[0] === "shoulder" ? [300, 210] : [378, 222]);
  const from = (target: Point, dx: number, dy: number): [Point, Point] => [target, moved(target, dx, dy)];
  return {
    bill: from(bill, -34, -52),
    head: from(head([30, -14]), 84, -22),
    eye: from(head([-3, -4]), -34, -52),
    face: from(head([-2, 22]), -66, 66),
    neck: from(neck([70, 55]), 66, -26),
    breast: from(body([160, 230]), -72, 26),
    flank: from(body([262, 258]), -72, 82),
    belly: from(body([264, 300]), -28, 58),
    back: from(body([300, 180]), 18, -58),
    wing: from(patch ?? wing, 40, -80),
    stern: from(body([466, 250]), 30, 62),
    tail: from(tail, 26, -62),
    feet: from(foot, 72, -2),
  };
}

function onPlate([x, y]: Point): Point {
  const margin = LABEL_RADIUS + 4;
  return [Math.min(Math.max(x, margin), PLATE.width - margin), Math.min(Math.max(y, margin), PLATE.height - margin)];
}

/** The nearest spot to `wanted`, on a widening spiral, that no other label covers. */
function clearOf(taken: Pointer[], wanted: Point): Point {
  for (let step = 0; ; step++) {
    const [x, y] = onPlate(moved(wanted, Math.cos(step) * step * 2, Math.sin(step) * step * 2));
    if (taken.every(({ label }) => Math.hypot(label[0] - x, label[1] - y) > LABEL_RADIUS * 2 + 3)) return [x, y];
  }
}

/** One pointer for each field mark, numbered from 1 in the order given. */
export function pointersTo(plumage: Plumage, marks: readonly { part: string }[]): Pointer[] {
  const places = placesOn(plumage);
  const pointers: Pointer[] = [];
  marks.forEach(({ part }, index) => {
    const place = places[part];
    if (place) pointers.push({ number: index + 1, target: place[0], label: clearOf(pointers, place[1]) });
  });
  return pointers;
}
