import { PLUMAGE_COLORS, type PlumageColor } from "@/content/plumage/colors";
import type { Wing } from "@/content/plumage/wings";
import type { Stroke } from "../drawings/paint";
import { drawWing, WING_VIEW_BOX } from "../drawings/wing";
import type { Choice, QuestionId } from "./questions";

/** An answer's picture. Only the part asked about is colored, so that the rest suggests no bird. */
export type Picture = { viewBox: string; strokes: Stroke[] };

const paint = (d: string, color: PlumageColor): Stroke => ({
  d,
  fill: PLUMAGE_COLORS[color],
  stroke: "#4b4b4b",
  width: 0.6,
});
const mark = (d: string, color: PlumageColor): Stroke => ({ d, fill: PLUMAGE_COLORS[color] });
const oval = (x: number, y: number, rx: number, ry = rx): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

function wing(parts: Partial<Wing>, ground: Wing["shoulder"] = "gray-brown"): Picture {
  const strokes = drawWing({ shoulder: ground, speculum: ground, primaries: ground, tertials: ground, ...parts });
  return { viewBox: WING_VIEW_BOX, strokes };
}

const THROAT = "C116 76 116 88 122 100H78C82 88 84 76 76 70C70 66 62 65 56 62Z";
const CROWNS: Record<Choice<"crown">, string> = {
  round: `M58 44C62 26 74 17 90 17C112 17 122 38 119 60${THROAT}`,
  peaked: `M58 44C64 28 82 12 98 7C104 6 106 12 109 18C118 30 121 44 119 60${THROAT}`,
  sloped: `M58 44C70 36 84 22 98 21C116 21 122 40 119 60${THROAT}`,
  crested: `M58 44C62 26 74 17 92 16L136 16L120 25L144 32L123 37L141 50L121 49L130 63L119 60${THROAT}`,
};

const BILLS: Record<Choice<"bill">, string> = {
  duck: "M59 42C50 51 38 57 24 60C18 61 16 66 19 68C32 69 46 65 61 63C65 56 64 48 59 42Z",
  short: "M59 44C54 51 47 55 39 58C34 59 33 64 36 65C44 66 52 64 61 62C64 56 63 49 59 44Z",
  spoon: "M59 43C48 52 34 55 18 56C4 57 0 68 7 74C20 80 40 66 61 63C65 56 64 48 59 43Z",
  wedge: "M68 36C52 48 32 59 12 66C9 68 10 71 13 71C30 70 46 66 62 64C64 54 66 46 68 36Z",
  saw: "M59 47C46 53 28 55 11 56C6 57 6 63 9 64L11 60L15 63L17 60L21 63L23 60L27 63L29 60L33 63L35 60L39 63L42 60L14 68L16 70L61 62C64 57 63 51 59 47Z",
  swollen: "M62 38C50 30 40 38 39 50C34 55 28 58 24 60C20 62 19 67 22 68C34 69 48 66 61 64C67 56 67 46 62 38Z",
  goose: "M61 36C50 43 36 50 27 57C23 60 24 65 27 65C38 68 50 67 61 66C67 56 66 45 61 36Z",
  stubbyGoose: "M60 40C54 45 46 50 41 56C39 59 39 62 42 63C48 65 55 65 61 64C65 56 64 47 60 40Z",
};

type HeadParts = {
  crown?: Choice<"crown">;
  color?: PlumageColor;
  bill?: string;
  billColor?: PlumageColor;
  marks?: Stroke[];
};

function head({
  crown = "round",
  color = "pale-gray",
  bill = BILLS.duck,
  billColor = "pale-gray",
  marks = [],
}: HeadParts): Picture {
  const eye = [mark(oval(80, 37, 3), "black"), mark(oval(79.2, 36.1, 0.8), "white")];
  return { viewBox: "0 0 150 100", strokes: [paint(CROWNS[crown], color), paint(bill, billColor), ...marks, ...eye] };
}

const billShape = (shape: Choice<"bill">, crown?: Choice<"crown">): Picture =>
  head({ bill: BILLS[shape], billColor: "dark-gray", crown });
const billColor = (color: PlumageColor, ...marks: Stroke[]): Picture => ({
  ...head({ billColor: color, marks }),
  viewBox: "8 22 90 60",
});
const face = (color: PlumageColor, ...marks: Stroke[]): Picture => head({ color, marks });

function foot(color: PlumageColor): Picture {
  const web = "M75 40L36 76Q60 74 75 92Q90 74 114 76Z";
  const toes = "M70 4H80L80 36L116 74L113 78L78 48L77 93H73L72 48L37 78L34 74L70 36L61 31L62 28L70 30Z";
  return { viewBox: "0 0 150 100", strokes: [paint(web, color), paint(toes, color)] };
}

const BODY = "C36 60 26 68 28 78C30 88 42 90 56 90H102C118 90 130 78 140 62C132 64 126 65 120 63C102 52 76 54 58 60";
const DUCK = `M12 44C20 41 25 37 28 33C32 20 56 20 57 38C58 46 54 54 58 60L40 56C42 50 40 47 36 46C28 45 20 47 12 44ZM40 56${BODY}Z`;
const GOOSE = `M16 19L29 11C34 2 52 3 52 18C52 34 48 48 58 60L39 57C40 44 44 28 38 22C30 21 22 22 16 19ZM39 57${BODY}Z`;

/** Birds stand on one line, and `scale` is their size beside a swan. */
function size(outline: string, scale: number): Picture {
  const viewBox = `${75 - 75 / scale} ${90 - 92 / scale} ${150 / scale} ${100 / scale}`;
  return { viewBox, strokes: [mark(outline, "dark-gray")] };
}

function breast(color: PlumageColor, ...marks: Stroke[]): Picture {
  const tract = "M40 56C36 60 26 68 28 78C30 88 42 90 56 90C64 80 64 68 58 60Z";
  return { viewBox: "4 18 114 76", strokes: [mark(DUCK, "gray"), paint(tract, color), ...marks] };
}

// prettier-ignore
const SPOTS = [[42, 63], [51, 64], [36, 70], [46, 70], [55, 71], [33, 78], [42, 77], [51, 78], [39, 84], [48, 85], [56, 83]] as const;

// prettier-ignore
const PICTURES: { [Q in QuestionId]: Record<Choice<Q>, () => Picture> } = {
  patch: {
    barredBlue: () => wing({ speculum: "blue", frontBar: "white", rearBar: "white", framed: true }),
    blue: () => wing({ speculum: "purple", framed: true }),
    green: () => wing({ speculum: "green" }),
    bronze: () => wing({ speculum: "bronze", frontBar: "buff", rearBar: "white" }),
    square: () => wing({ speculum: "white", outerSpeculum: "dark brown" }, "dark brown"),
    stripe: () => wing({ speculum: "white", rearBar: "dark brown" }, "dark brown"),
    gray: () => wing({ speculum: "pale gray", stripe: { color: "gray", feathers: 6 } }, "dark brown"),
    dark: () => wing({}, "dark brown"),
    pale: () => wing({ primaries: "grayish white" }, "white"),
  },
  shoulder: {
    blue: () => wing({ shoulder: "powder blue", coverts: "pale gray" }, "pale gray"),
    white: () => wing({ shoulder: "white", coverts: "pale gray" }, "pale gray"),
    chestnut: () => wing({ shoulder: "chestnut", coverts: "pale gray" }, "pale gray"),
    gray: () => wing({ shoulder: "gray", coverts: "pale gray" }, "pale gray"),
    brown: () => wing({ shoulder: "gray-brown", fringes: "buff", coverts: "pale gray" }, "pale gray"),
    dark: () => wing({ shoulder: "dark brown", coverts: "pale gray" }, "pale gray"),
  },
  primaries: {
    dark: () => wing({ primaries: "dark brown" }, "pale gray"),
    stripe: () => wing({ primaries: "dark brown", stripe: { color: "white", feathers: 6 } }, "pale gray"),
    white: () => wing({ primaries: "white" }, "pale gray"),
  },
  bill: {
    duck: () => billShape("duck"), short: () => billShape("short"), spoon: () => billShape("spoon"),
    wedge: () => billShape("wedge", "sloped"), saw: () => billShape("saw"), swollen: () => billShape("swollen"),
    goose: () => billShape("goose"), stubbyGoose: () => billShape("stubbyGoose"),
  },
  billColor: {
    dark: () => billColor("sooty"), blue: () => billColor("blue-gray"), yellow: () => billColor("yellow"),
    banded: () => billColor("slate", mark("M27 59.5L33 57.6L35 67.2L29 68Z", "white")),
    orange: () => billColor("orange", mark("M52 49L35 57L38 61L54 56Z", "sooty")), red: () => billColor("red"),
  },
  gape: { spot: () => billColor("yellow", mark(oval(60, 60.5, 3.2, 2.4), "black")), none: () => billColor("yellow") },
  feet: {
    orange: () => foot("orange"), yellow: () => foot("yellow"), red: () => foot("red"),
    pink: () => foot("pink"), gray: () => foot("blue-gray"), black: () => foot("black"),
  },
  size: {
    teal: () => size(DUCK, 0.34), medium: () => size(DUCK, 0.46), mallard: () => size(DUCK, 0.58),
    large: () => size(DUCK, 0.7), goose: () => size(GOOSE, 0.8), swan: () => size(GOOSE, 1),
  },
  head: {
    buff: () => face("buff"), brown: () => face("dark-brown"), rust: () => face("cinnamon"), green: () => face("green"),
    black: () => face("purple"), gray: () => face("gray"), white: () => face("white"),
  },
  face: {
    plain: () => face("tan"),
    line: () => face("tan", mark("M63 46Q80 30 112 39Q82 36 64 49Z", "sooty")),
    ring: () => face("gray-brown", mark("M74 37C74 28 86 29 98 41C86 44 74 46 74 37Z", "white")),
    front: () => face("dark-brown", mark("M60 40C74 42 76 58 68 66L61 63C65 56 64 48 60 40Z", "white")),
    spots: () => face("dark-brown", mark(oval(70, 52, 4.5, 7), "white"), mark(oval(97, 48, 6), "white")),
    cheek: () => face("dark-brown", mark("M67 50C80 43 100 42 108 48C108 62 92 70 78 68C70 64 66 58 67 50Z", "white")),
    blaze: () => face("dark-brown", mark("M84 18C106 14 119 30 119 48C106 44 90 34 84 18Z", "white")),
    chin: () => face("rust", mark("M61 62C70 56 86 58 90 66C88 72 84 74 80 75C76 68 68 66 61 62Z", "white")),
    patch: () => face("pale-buff", mark("M73 36C78 24 112 28 116 62C102 46 76 50 73 36Z", "green")),
  },
  crown: {
    round: () => head({ color: "gray-brown" }), peaked: () => head({ color: "gray-brown", crown: "peaked" }),
    sloped: () => head({ color: "gray-brown", crown: "sloped" }), crested: () => head({ color: "gray-brown", crown: "crested" }),
  },
  breast: {
    mottled: () => breast("buff", mark(SPOTS.map(([x, y]) => oval(x, y, 2.4, 1.8)).join(""), "dark-brown")),
    brown: () => breast("brown"), rust: () => breast("cinnamon"), gray: () => breast("dark-gray"),
    black: () => breast("black"), white: () => breast("white"),
  },
};

const drawn = new Map<string, Picture>();

export function pictureOf(question: QuestionId, choice: string): Picture {
  const key = `${question} ${choice}`;
  const pictures: Record<string, () => Picture> = PICTURES[question];
  const picture = drawn.get(key) ?? pictures[choice]!();
  drawn.set(key, picture);
  return picture;
}
