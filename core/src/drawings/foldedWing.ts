import type { Plumage } from "@/content/plumage";
import { WING_COLORS, type Wing, type WingColor } from "@/content/plumage/wings";
import { shapes } from "./curves";
import { edgeOf, hex, INK, painted, type Stroke } from "./paint";
import type { Pose } from "./pose";

const PRIMARIES = "400,200! 446,197 502,202! 458,219 404,228!";
const PRIMARY_EDGES = "410,208 450,203 486,201 | 410,216 444,211 472,207 | 416,222 436,219 458,214";
const TERTIALS =
  "350,212! 400,208 448,220! 400,227 | 344,197! 400,195 458,211! 402,215 | 340,183! 394,182 442,199! 394,201";
const SHOULDER = "232,210! 266,199 312,203 352,216! 356,242! 250,232!";
const COVERT_EDGES =
  "268,204 276,210 270,217 | 288,204 297,212 290,221 | 310,208 319,216 312,226 | 330,213 339,221 332,230";
const SPECULUM = "350,216! 378,217 400,223! 412,244! 354,242!";
const SECONDARY_EDGES = "354,223 402,229 | 356,229 404,234";
const FRONT_BAR = "344,214! 352,216! 358,242! 350,242!";
const REAR_BAR = "397,222! 404,224! 415,244! 407,244!";

export function paintWingtip({ back, bodyMarks }: Plumage, { body }: Pose): Stroke[] {
  const [ground, pattern, ink = ground] = back;
  const darkCentered = pattern === "mottled" || pattern === "scaled";
  const tertials = bodyMarks?.tertials ?? (darkCentered ? ink : ground);
  const primaries =
    bodyMarks?.wingtips ?? (ground === "white" || (ground === "pale-gray" && !pattern) ? ground : "sooty");
  return [
    { d: shapes(PRIMARIES, body), fill: hex(primaries), stroke: edgeOf(primaries), width: 1 },
    painted({ sketch: PRIMARY_EDGES, width: 1 }, edgeOf(primaries), body),
    {
      d: shapes(TERTIALS, body),
      fill: hex(tertials),
      stroke: darkCentered ? hex(ground) : edgeOf(tertials),
      width: 1.3,
    },
  ];
}

/** The shoulder and speculum, in the same colors as on the spread wing. */
export function paintWingPatches({ wingShows = [] }: Plumage, wing: Wing, { body }: Pose): Stroke[] {
  const patch = (sketch: string, color: WingColor | undefined): Stroke[] =>
    color ? [painted({ sketch }, WING_COLORS[color], body)] : [];
  const edges = (sketch: string): Stroke => painted({ sketch, width: 0.9, opacity: 0.18 }, INK, body);
  const frame = wing.framed ? "black" : undefined;
  return wingShows.flatMap((part) =>
    part === "shoulder"
      ? [...patch(SHOULDER, wing.shoulderPatch ?? wing.shoulder), edges(COVERT_EDGES)]
      : [
          ...patch(SPECULUM, wing.speculum),
          edges(SECONDARY_EDGES),
          ...patch(FRONT_BAR, wing.frontBar ?? frame),
          ...patch(REAR_BAR, wing.rearBar ?? frame),
        ],
  );
}
