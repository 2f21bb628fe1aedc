import type { Plumage } from "@/content/plumage";
import { oval, shapes, type Frame } from "./curves";
import { INK, painted, toned, type Layer, type Stroke } from "./paint";
import { PLATE, type Pose } from "./pose";
import { BUILDS } from "./profiles";

/** The legs, which go behind the body, and the shadow that they stand on. */
export function paintLegs({ feet, shape }: Plumage, { body }: Pose): Layer {
  const { leg } = BUILDS[shape[0]];
  const { ground } = PLATE;
  const [x] = body([316, 312]);
  const top = -leg - 16;
  const sketch = `0,${top}! 22,${top}! 15,${top * 0.62} 8,-14 14,-7! 6,-4! 2,2! -28,8! -30,3 -46,2! -36,-2 -38,-6! -8,-9 0,-18 4,${top * 0.62}`;
  const foot = (dx: number, dy: number, tone: number): Stroke[] => {
    const frame: Frame = ([px, py]) => [x + dx + px, ground + dy + py];
    return [
      { d: shapes(sketch, frame), fill: toned(feet, tone), stroke: toned(feet, -0.45), width: 1 },
      painted({ sketch: "-2,-7 -44,2 | 0,-4 -27,7", width: 1 }, toned(feet, -0.35), frame),
    ];
  };
  const shadow = { sketch: oval(x, ground + 2, 170, 13), fade: "outward", opacity: 0.13 } as const;
  return { strokes: [painted(shadow, INK, (point) => point), ...foot(-32, -4, -0.18), ...foot(10, 2, 0)] };
}
