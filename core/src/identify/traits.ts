import { plumageOf, type Plumage } from "@/content/plumage";
import type { PlumageColor } from "@/content/plumage/colors";
import type { BillShape, FaceMark, HeadShape } from "@/content/plumage/types";
import { wingOf, type Wing, type WingColor } from "@/content/plumage/wings";
import type { SpeciesId, View } from "@/content/roster";
import { SPECIES } from "@/content/species";
import type { Choice, QuestionId } from "./questions";

/** A bird's true answer to every question. */
export type Traits = { [Q in QuestionId]: Choice<Q> };

/** The first answer whose list holds the value. */
function sortInto<Name extends string, Value>(value: Value, bins: Partial<Record<Name, Value[]>>, rest: Name): Name {
  return (Object.keys(bins) as Name[]).find((name) => bins[name]?.includes(value)) ?? rest;
}

const isWhite = (color?: WingColor): boolean => color === "white" || color === "grayish white";
const isPale = (color?: PlumageColor): boolean =>
  ["white", "cream", "pale-gray", "pale-buff", "gray-buff"].includes(color ?? "");

function patchOf(wing: Wing): Choice<"patch"> {
  if (isWhite(wing.shoulder) && isWhite(wing.speculum) && !wing.outerSpeculum) return "pale";
  if (wing.speculum === "white") return wing.outerSpeculum ? "square" : "stripe";
  if (wing.stripe) return wing.stripe.color === "white" ? "stripe" : "gray";
  if (wing.speculum.includes("blue") || wing.speculum === "purple") return wing.frontBar ? "barredBlue" : "blue";
  if (wing.speculum.includes("green")) return "green";
  return wing.rearBar ? "bronze" : "dark";
}

// prettier-ignore
const shoulderOf = (wing: Wing): Choice<"shoulder"> => sortInto<Choice<"shoulder">, WingColor>(wing.shoulderPatch ?? wing.shoulder, {
  blue: ["powder blue", "gray-blue"], white: ["white", "grayish white"], chestnut: ["chestnut", "cinnamon"],
  gray: ["pale gray", "gray", "slate"], brown: ["brown", "gray-brown"],
}, "dark");

function primariesOf(wing: Wing): Choice<"primaries"> {
  if (isWhite(wing.primaries)) return "white";
  return wing.stripe?.color === "white" ? "stripe" : "dark";
}

// prettier-ignore
const billOf = ({ shape }: Plumage): Choice<"bill"> => sortInto<Choice<"bill">, BillShape>(shape[2], {
  short: ["short", "stubby"], spoon: ["spoon"], wedge: ["wedge", "eider", "long-swan"], saw: ["saw", "short-saw"],
  swollen: ["swollen", "knobbed", "shield"], goose: ["goose", "swan"], stubbyGoose: ["stubby-goose"],
}, "duck");

function billColorOf({ bill, billMarks: { band, edge, knob } = {} }: Plumage): Choice<"billColor"> {
  if (band && bill !== "red") return "banded";
  // prettier-ignore
  return sortInto<Choice<"billColor">, PlumageColor>(knob === "yellow" ? knob : edge === "orange" ? edge : bill, {
    blue: ["pale-blue", "blue-gray"], yellow: ["yellow", "olive", "buff"], orange: ["orange"], red: ["red", "pink"],
  }, "dark");
}

// prettier-ignore
const feetOf = ({ feet }: Plumage): Choice<"feet"> => sortInto<Choice<"feet">, PlumageColor>(feet, {
  orange: ["orange", "rust"], yellow: ["yellow", "olive", "tan"], red: ["red"], pink: ["pink"], black: ["black", "sooty"],
}, "gray");

// prettier-ignore
const HEAVIEST_G: [Choice<"size">, number][] = [["teal", 590], ["medium", 950], ["mallard", 1450], ["large", 2300], ["goose", 5500]];

function sizeOf(id: SpeciesId): Choice<"size"> {
  const [least, most] = SPECIES[id].size.weightG;
  return HEAVIEST_G.find(([, limit]) => (least + most) / 2 <= limit)?.[0] ?? "swan";
}

// prettier-ignore
const headOf = ({ head }: Plumage): Choice<"head"> => sortInto<Choice<"head">, PlumageColor>(head, {
  brown: ["brown", "dark-brown", "sooty"], rust: ["rust", "cinnamon", "chestnut", "pink-brown"], green: ["green", "dark-green"],
  black: ["black", "purple"], gray: ["gray", "pale-gray", "dark-gray", "slate"], white: ["white"],
}, "buff");

function faceOf({ face = {} }: Plumage): Choice<"face"> {
  const pale = (...marks: FaceMark[]): boolean => marks.some((mark) => isPale(face[mark]));
  if (pale("ear-spot")) return "spots";
  if (pale("fan", "bonnet", "crown-stripe", "forehead")) return "blaze";
  if (pale("cheek", "cheek-oval", "chinstrap")) return "cheek";
  if (pale("teardrop", "eye-comma") || face["eye-ring"] === "white") return face["cheek-patch"] ? "patch" : "ring";
  if (pale("bill-patch", "crescent", "round-spot", "lore-spot")) return "front";
  if (face["eye-patch"] || face["cheek-patch"] || face.hood) return "patch";
  if (face.chin === "white" || face.bridle) return "chin";
  return face["eye-line"] && !pale("eye-line") ? "line" : "plain";
}

// prettier-ignore
const crownOf = ({ shape }: Plumage): Choice<"crown"> => sortInto<Choice<"crown">, HeadShape>(shape[1], {
  peaked: ["peaked", "domed"], sloped: ["wedge", "flat"], crested: ["helmet", "short-crest", "fan", "bushy", "shaggy", "spiky"],
}, "round");

function breastOf({ breast: [ground, pattern] }: Plumage): Choice<"breast"> {
  if (pattern && ground !== "chestnut" && ground !== "gray") return "mottled";
  // prettier-ignore
  return sortInto<Choice<"breast">, PlumageColor>(ground, {
    rust: ["chestnut", "cinnamon", "rust", "pink-brown", "tawny"], gray: ["gray", "gray-buff", "dark-gray", "slate", "pale-gray"],
    black: ["black", "sooty"], white: ["white", "cream", "pale-buff"],
  }, "brown");
}

/** Read from the plumage table, so that the key cannot disagree with the drawings. */
export function traitsOf(id: SpeciesId, view: View): Traits {
  const plumage = plumageOf(id, view);
  const wing = wingOf(id, view);
  return {
    patch: patchOf(wing),
    shoulder: shoulderOf(wing),
    primaries: primariesOf(wing),
    bill: billOf(plumage),
    billColor: billColorOf(plumage),
    gape: plumage.billMarks?.["gape-spot"] ? "spot" : "none",
    feet: feetOf(plumage),
    size: sizeOf(id),
    head: headOf(plumage),
    face: faceOf(plumage),
    crown: crownOf(plumage),
    breast: breastOf(plumage),
  };
}
