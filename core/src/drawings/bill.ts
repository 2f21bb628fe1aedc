import type { Plumage } from "@/content/plumage";
import type { BillMark } from "@/content/plumage/types";
import { between, moved, oval, shapes, type Frame } from "./curves";
import { hex, INK, marksIn, painted, toned, type Layer, type Sketch } from "./paint";
import type { Pose } from "./pose";
import { BILLS } from "./profiles";

/** Along the bill, x runs from 0 at the base to 100 at the tip, and y down from its middle. */
// prettier-ignore
const MARKS: Record<Exclude<BillMark, "knob" | "grin" | "edge">, Sketch & { onHead?: boolean }> = {
  saddle: { sketch: "16,-20! 20,-4 36,2 50,-1 66,2 76,-14!" },
  spots: { sketch: [oval(22, -5, 5, 2.5), oval(42, -1, 4, 2), oval(58, -4, 5, 2)].join(" | "), opacity: 0.8 },
  mandible: { onHead: true, sketch: "-16,23! -44,27 -76,34! -76,44! -16,40!" },
  tip: { sketch: "82,-20! 120,-20! 120,20! 80,20!" },
  band: { sketch: "68,-20! 84,-20! 82,20! 68,20!" },
  nail: { sketch: oval(99, -3, 9, 6) },
  base: { sketch: "-30,-30! 36,-30! 40,20! -30,20!" },
  "base-line": { onHead: true, sketch: "-26,-2 -25,12 -20,23 -27,31", width: 6 },
  "gape-spot": { onHead: true, sketch: oval(-23, 23, 6, 5.5) },
  "side-spot": { onHead: true, sketch: oval(-26, 15, 8.5) },
  "lore-spot": { onHead: true, sketch: "-7,1! -20,0 -27,6 -20,10" },
};

export function paintBill({ shape, bill, billMarks }: Plumage, { head, headScale }: Pose): Layer[] {
  const { outline, gape, tip, knob } = BILLS[shape[2]];
  const alongBill: Frame = ([x, y]) => head(moved(between([-24, 16], tip, x / 100), y * 0.3, y));
  const d = shapes(outline, head);
  const marks = marksIn(billMarks).flatMap(([name, color]) => {
    if (name === "knob") return [];
    if (name === "grin" || name === "edge") {
      const width = name === "edge" ? 10 : color === "black" ? 7 : 1.6;
      return painted({ sketch: gape, width: width * headScale }, hex(color), head);
    }
    return painted(MARKS[name], hex(color), MARKS[name].onHead ? head : alongBill);
  });
  const dark = bill === "black" || bill === "sooty";
  const details = [
    painted({ sketch: gape, width: 1, opacity: 0.7 }, dark ? toned(bill, 0.35) : INK, head),
    painted({ sketch: "14,-8 40,-5 76,-4", width: 2.5, opacity: 0.16 }, hex("white"), alongBill),
    painted({ sketch: oval(30, -3.5, 5, 1.4), opacity: 0.7 }, INK, alongBill),
  ];
  const swelling =
    knob && billMarks?.knob ? [{ d: shapes(knob, head), fill: hex(billMarks.knob), stroke: INK, width: 1.4 }] : [];
  return [
    { clip: d, strokes: [{ d, fill: hex(bill) }, ...marks, ...details] },
    { strokes: [{ d, stroke: INK, width: 1, opacity: 0.6 }, ...swelling] },
  ];
}
