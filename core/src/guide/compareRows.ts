import { plumageOf, type Plumage } from "@/content/plumage";
import type { Marks } from "@/content/plumage/types";
import { wingOf, type Wing } from "@/content/plumage/wings";
import type { SpeciesId, View } from "@/content/roster";
import { SPECIES } from "@/content/species";
import { hasWingDrawing } from "../drawings/wing";
import {
  BILL_MARK_WORDS,
  BILL_SHAPE_WORDS,
  BODY_MARK_WORDS,
  colorWords,
  FACE_MARK_WORDS,
  HEAD_SHAPE_WORDS,
  headColor,
  PATTERN_WORDS,
  roughColor,
  type Color,
  type MarkWords,
} from "./compareWords";
import { middleOf, weightText } from "./size";

export type Bird = { id: SpeciesId; view: View };
export type Pair<T> = readonly [T, T];
export type Difference = { part: string; texts: Pair<string> };

/** In the order that a hunter checks a bird in the hand. */
// prettier-ignore
const PARTS = [
  "Wing patch", "Shoulder", "Outer wing", "Bill", "Head shape", "Head and face", "Eye", "Breast", "Sides", "Back", "Rear",
  "Tail", "Feet",
] as const;

type Description = Record<(typeof PARTS)[number], string>;
type Naming = (color: Color) => string;

/** Birds of one species vary by nearly this much, so a smaller gap tells nothing. */
const TELLING_WEIGHT_RATIO = 1.25;

function phrase(...clauses: (string | undefined)[]): string {
  const text = clauses.filter(Boolean).join(", ");
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function marksIn<Name extends string>(marks: Marks<Name> | undefined, words: MarkWords<Name>, name: Naming): string[] {
  return (Object.keys(words) as Name[]).flatMap((mark) => {
    const color = marks?.[mark];
    return (color && words[mark]?.replace("#", name(color))) ?? [];
  });
}

function describeTract(plumage: Plumage, part: keyof typeof BODY_MARK_WORDS, name: Naming): string {
  const [ground, pattern, ink] = plumage[part];
  const patterned = pattern && ink && ink !== ground ? ` ${PATTERN_WORDS[pattern]} ${name(ink)}` : "";
  return phrase(name(ground) + patterned, ...marksIn(plumage.bodyMarks, BODY_MARK_WORDS[part], name));
}

function describeWing(wing: Wing, name: Naming): Pick<Description, "Wing patch" | "Shoulder" | "Outer wing"> {
  const { shoulder, shoulderPatch, speculum, frontBar, rearBar, stripe, primaries } = wing;
  const plain = speculum === primaries && !frontBar && !rearBar;
  return {
    "Wing patch": plain
      ? "None"
      : phrase(name(speculum), frontBar && `${name(frontBar)} bar in front`, rearBar && `${name(rearBar)} bar behind`),
    Shoulder: phrase(name(shoulder), shoulderPatch && `${name(shoulderPatch)} patch`),
    "Outer wing": phrase(name(primaries), stripe && `${name(stripe.color)} stripe`),
  };
}

function describe({ id, view }: Bird, name: Naming): Description {
  const plumage = plumageOf(id, view);
  const [, headShape, billShape] = plumage.shape;
  const wing = describeWing(wingOf(id, view), name);
  return {
    ...wing,
    ...(!hasWingDrawing(id) && { "Wing patch": "None" }),
    Bill: phrase(name(plumage.bill), BILL_SHAPE_WORDS[billShape], ...marksIn(plumage.billMarks, BILL_MARK_WORDS, name)),
    "Head shape": HEAD_SHAPE_WORDS[headShape] ?? "Oval",
    "Head and face": phrase(name(headColor(plumage.head)), ...marksIn(plumage.face, FACE_MARK_WORDS, name)),
    Eye: phrase(name(plumage.eye)),
    Breast: describeTract(plumage, "breast", name),
    Sides: describeTract(plumage, "flanks", name),
    Back: describeTract(plumage, "back", name),
    Rear: describeTract(plumage, "stern", name),
    Tail: phrase(name(plumage.tail)),
    Feet: phrase(name(plumage.feet)),
  };
}

function weightDifference([a, b]: Pair<Bird>): Difference[] {
  const [first, second] = [SPECIES[a.id].size.weightG, SPECIES[b.id].size.weightG];
  const middles = [middleOf(first), middleOf(second)];
  if (Math.max(...middles) / Math.min(...middles) < TELLING_WEIGHT_RATIO) return [];
  return [{ part: "Weight", texts: [weightText(first), weightText(second)] }];
}

/** The parts that differ by more than a shade, read from the table that the drawings are painted from. */
export function differencesBetween(birds: Pair<Bird>): Difference[] {
  const [a, b] = birds;
  const [wordsA, wordsB] = [describe(a, colorWords), describe(b, colorWords)];
  const [roughA, roughB] = [describe(a, roughColor), describe(b, roughColor)];
  const plumage = PARTS.filter((part) => roughA[part] !== roughB[part]).map((part): Difference => ({
    part,
    texts: [wordsA[part], wordsB[part]],
  }));
  return [...plumage, ...weightDifference(birds)];
}
