import type { PlumageColor } from "@/content/plumage/colors";
import type { BillMark, BillShape, BodyMark, FaceMark, HeadShape, Pattern } from "@/content/plumage/types";
import type { WingColor } from "@/content/plumage/wings";

export type Color = PlumageColor | WingColor;

/** Gloss changes with the light, so a scaup's head is never called green or purple. */
const HEAD_GLOSS = "glossy blackish";

const COLOR_WORDS: Partial<Record<Color, string>> = {
  "dark-green": HEAD_GLOSS,
  "pink-brown": "pinkish brown",
  sooty: "blackish",
};

export function colorWords(color: Color): string {
  return COLOR_WORDS[color] ?? color.replace(/^(pale|dark)-/, "$1 ");
}

export function headColor(color: PlumageColor): PlumageColor {
  return color === "purple" ? "dark-green" : color;
}

/** Shades that a painter mixes apart, and that wear, mud and dawn light do not leave apart. */
const NEAR_SHADES: Color[][] = [
  ["white", "cream", "grayish white"],
  ["black", "sooty"],
  ["buff", "pale-buff", "gray-buff", "tan"],
  ["brown", "dark-brown", "dark brown"],
  ["rust", "cinnamon", "chestnut"],
  ["slate", "dark-gray"],
  ["blue-gray", "pale-blue"],
  ["powder blue", "gray-blue"],
];

export function roughColor(color: Color): string {
  return NEAR_SHADES.find((shades) => shades.includes(color))?.[0] ?? color;
}

export const PATTERN_WORDS: Record<Pattern, string> = {
  mottled: "mottled with",
  crescents: "with crescents of",
  scaled: "scaled with",
  barred: "barred with",
  spotted: "spotted with",
  flecked: "flecked with",
  vermiculated: "finely lined with",
};

// prettier-ignore
export const HEAD_SHAPE_WORDS: Partial<Record<HeadShape, string>> = {
  round: "Rounded", peaked: "Peaked at the rear", wedge: "Long, sloping forehead", domed: "Tall and triangular",
  steep: "Steep forehead", puffy: "Big and puffy", helmet: "Long, drooping crest", "short-crest": "Short crest",
  fan: "Fan-shaped crest", bushy: "Bushy crest", shaggy: "Shaggy crest", spiky: "Wispy double crest", flat: "Flat crown",
};

// prettier-ignore
export const BILL_SHAPE_WORDS: Partial<Record<BillShape, string>> = {
  long: "long", slim: "slim", short: "short", stubby: "stubby", spoon: "huge and spoon-shaped", wedge: "long and sloping",
  saw: "long, thin and toothed", "short-saw": "thin and toothed", swollen: "heavy", eider: "long and sloping",
  shield: "short", "stubby-goose": "stubby", swan: "slightly dished", "long-swan": "long and straight",
};

/** The marks worth looking for, where # stands for the color. The rest only shade the drawing. */
export type MarkWords<Name extends string> = Partial<Record<Name, string>>;

// prettier-ignore
export const BILL_MARK_WORDS: MarkWords<BillMark> = {
  saddle: "# saddle", tip: "# tip", nail: "small # tip", band: "# band", base: "# base", edge: "# sides",
  "gape-spot": "# spot at the corner", grin: "# grin line", "side-spot": "# side spot", knob: "# knob",
  "lore-spot": "# spot near the eye",
};

// prettier-ignore
export const FACE_MARK_WORDS: MarkWords<FaceMark> = {
  streaks: "fine streaks", cap: "# cap", hood: "# cap", "crown-stripe": "# crown", "eye-line": "# eye line",
  "eye-ring": "# eye ring", "eye-arcs": "broken # eye ring", teardrop: "# teardrop", "eye-patch": "# eye patch",
  mask: "# eye smudge", crescent: "# crescent", "bill-patch": "# patch around the bill", "lore-spot": "# spot by the bill",
  "round-spot": "# face spot", "ear-spot": "# ear spot", cheek: "# cheek", "cheek-line": "# cheek line",
  "cheek-oval": "# cheek oval", "cheek-patch": "# cheek patch", chin: "# chin", chinstrap: "# chinstrap",
  bridle: "# throat straps", bonnet: "# wedge", fan: "# fan", crest: "# crest", forehead: "# forehead", nape: "# nape",
  collar: "# collar", necklace: "# necklace", "neck-stripe": "# neck stripe", "eye-comma": "# comma under the eye",
};

// prettier-ignore
export const BODY_MARK_WORDS = {
  breast: { "belly-bars": "# belly bars" },
  flanks: { "side-bar": "upright # bar", spur: "# spur", "flank-line": "# side line", "flank-plumes": "# stripes" },
  back: { "back-spots": "row of # spots", "back-stripes": "# stripes" },
  stern: { "hip-patch": "# hip patch", "stern-patch": "# patch", "tail-curl": "# tail curl", "tail-pin": "long # pin tail" },
} satisfies Record<string, MarkWords<BodyMark>>;
