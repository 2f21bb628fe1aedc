import type { Plumage } from "@/content/plumage";
import type { BodyMark, FaceMark } from "@/content/plumage/types";
import { between, moved, type Point } from "./curves";
import { PLATE, poseOf } from "./pose";
import { BILLS, BUILDS } from "./profiles";

export const LABEL_RADIUS = 18;

/** A line from a numbered disc at `label` to the `target` on the bird. */
export type Pointer = { number: number; target: Point; label: Point };

/** Where a part's pointer lands on a bird that has one of these marks there. The first match counts. */
// prettier-ignore
const SPOTS = {
  face: [["bill-patch", [-16, 20]], ["crescent", [-12, 22]], ["round-spot", [-12, 22]], ["chinstrap", [8, 32]], ["bridle", [0, 36]], ["chin", [0, 35]], ["cheek-oval", [12, 20]], ["cheek-patch", [20, 32]], ["cheek-line", [2, 21]], ["ear-spot", [24, 17]], ["lore-spot", [-14, 18]], ["eye-line", [-10, 6]]],
  head: [["fan", [50, -24]], ["crest", [56, -16]], ["nape", [48, 8]], ["crown-stripe", [22, -22]]],
  breast: [["front-bar", [204, 226]], ["spur", [218, 244]], ["side-bar", [212, 244]]],
  flank: [["second-bar", [262, 258]], ["spur", [224, 252]], ["side-bar", [219, 262]], ["flank-plumes", [282, 234]]],
  back: [["back-spots", [300, 198]], ["back-stripes", [300, 200]], ["sails", [332, 164]]],
  wing: [["wingtips", [470, 206]]],
  stern: [["stern-patch", [466, 244]], ["tail-streak", [482, 233]], ["hip-patch", [422, 266]]],
  tail: [["tail-pin", [580, 188]], ["tail-curl", [502, 186]]],
} satisfies Record<string, [FaceMark | BodyMark, Point][]>;

const TAIL_SPOTS: Partial<Record<string, Point>> = { low: [518, 243], cocked: [536, 182] };

function placesOn(plumage: Plumage): Partial<Record<string, [target: Point, label: Point]>> {
  const { shape, wingShows = [], billMarks = {} } = plumage;
  const { body, head, neck } = poseOf(shape);
  const marks = { ...plumage.face, ...plumage.bodyMarks };
  const spot = (part: keyof typeof SPOTS, usual: Point): Point =>
    SPOTS[part].find(([mark]) => marks[mark])?.[1] ?? usual;
  const from = (target: Point, dx: number, dy: number): [Point, Point] => [target, moved(target, dx, dy)];
  const patch: Point = wingShows[0] === "shoulder" ? [300, 210] : [378, 222];
  const roomAbove = head([0, 0])[1] > 60;
  return {
    bill: from(head(between([-24, 16], BILLS[shape[2]].tip, 0.6)), roomAbove ? -34 : -62, -52),
    head: from(head(spot("head", [30, -14])), 84, -22),
    eye: roomAbove ? from(head([-3, -6]), -34, -52) : from(head([7, 2]), 84, 24),
    face: from(head(billMarks["lore-spot"] ? [-19, 8] : spot("face", [-2, 22])), -42, 72),
    neck: from(neck([70, marks.necklace || marks.neck ? 28 : 55]), 66, -20),
    breast: [body(spot("breast", [160, 230])), moved(body([128, 250]), -38, 8)],
    flank: [body(spot("flank", [262, 258])), moved(body([170, 300]), -10, 26)],
    belly: from(body([264, 296]), -54, 54),
    back: from(body(spot("back", [300, 180])), 18, -62),
    wing: from(body(wingShows[0] ? patch : spot("wing", [340, 214])), 40, -80),
    stern: from(body(spot("stern", [466, 250])), 34, 62),
    tail: from(body(spot("tail", TAIL_SPOTS[BUILDS[shape[0]].tail] ?? [520, 214])), -14, -62),
    feet: from([body([320, 312])[0], PLATE.ground - 2], 72, -2),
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
