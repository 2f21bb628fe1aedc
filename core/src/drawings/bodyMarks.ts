import type { Plumage } from "@/content/plumage";
import type { BodyMark } from "@/content/plumage/types";
import { oval } from "./curves";
import { hex, marksIn, painted, type Sketch, type Stroke } from "./paint";
import type { Pose } from "./pose";

export const FLANK_LINE: Sketch = { sketch: "232,211 280,221 340,234 396,236 420,243", width: 4 };

type Place = "wing" | "side" | "over";

/** "wing" marks lie under the flank feathers, "side" marks on them, and "over" marks may break the outline. */
// prettier-ignore
const MARKS: Record<Exclude<BodyMark, "wingtips" | "tertials">, Sketch & { on: Place }> = {
  "back-spots": { on: "wing", sketch: [0, 1, 2, 3, 4, 5].map((i) => oval(256 + i * 22, 195 + i * 3.4, 6.5 - i * 0.3, 8 - i * 0.5)).join(" | ") },
  "back-stripes": { on: "wing", sketch: [0, 1, 2, 3, 4, 5].map((i) => `${226 + i * 24},${186 + i * 2}! ${246 + i * 24},${186 + i * 2}! ${280 + i * 24},240! ${259 + i * 24},240!`).join(" | ") },
  scapulars: { on: "over", sketch: "290,178! 350,181 416,204! 348,189 | 280,190! 340,194 406,216! 338,202 | 318,173! 370,179 428,200! 368,185" },
  "side-bar": { on: "side", sketch: "216,196! 224,198! 220,236 220,280! 210,240" },
  "front-bar": { on: "side", sketch: "206,176! 222,168! 217,198! 208,232 196,258! 200,218" },
  "second-bar": { on: "side", sketch: "222,194! 236,200! 231,238 229,284! 218,240" },
  spur: { on: "side", sketch: "228,188! 232,216 234,246 226,276! 210,256 213,222" },
  "hip-patch": { on: "side", sketch: "408,238 428,238 438,254 432,278 408,298 400,268" },
  "stern-patch": { on: "side", sketch: "446,236! 476,231 506,228! 484,245 454,259 449,248" },
  "tail-streak": { on: "side", sketch: "452,236! 480,227 514,222! 484,238" },
  sails: { on: "over", sketch: "312,172! 338,148! 344,176! | 340,176! 362,156! 366,180!" },
  "flank-line": { on: "side", ...FLANK_LINE },
  "flank-plumes": { on: "side", sketch: [0, 1, 2, 3, 4].map((i) => `${256 + i * 30},${240 + i * 5}! ${280 + i * 30},${224 + i * 4} ${312 + i * 30},${218 + i * 4}! ${286 + i * 30},${233 + i * 4}`).join(" | ") },
  belly: { on: "side", sketch: oval(296, 316, 150, 50), fade: "outward" },
  "belly-bars": { on: "side", sketch: "192,252! 204,274 226,294! 200,282 | 220,250! 232,268 246,276 258,300! 234,284 222,270 | 252,262! 266,274 272,290! 256,280 | 268,290! 284,298 292,314! 272,306 | 284,260! 298,276 312,284 320,308! 298,292 | 322,280! 338,292 344,312! 326,298" },
  "tail-curl": { on: "over", sketch: "468,212! 492,205 499,195 493,190 487,194! 489,185 501,184 507,195 502,208 490,215!" },
  "tail-pin": { on: "over", sketch: "490,209! 560,193 650,160! 572,199 512,224!" },
};

export function marksOn(place: Place, { bodyMarks }: Plumage, { body }: Pose): Stroke[] {
  return marksIn(bodyMarks).flatMap(([name, color]) => {
    if (name === "wingtips" || name === "tertials" || MARKS[name].on !== place) return [];
    return painted(MARKS[name], hex(color), body);
  });
}
