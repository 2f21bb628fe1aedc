import type { View } from "../roster";

/** Where on the bird a field mark is, and so where a drawing's pointer goes. */
export type Part =
  | "bill"
  | "head"
  | "face"
  | "eye"
  | "neck"
  | "breast"
  | "flank"
  | "back"
  | "wing"
  | "stern"
  | "tail"
  | "feet"
  | "belly";

export type FieldMark = { part: Part; text: string };

export type Span = [min: number, max: number];

export type Size = { lengthCm: Span; wingspanCm: Span; weightG: Span };

export type Species = {
  nicknames: string[];
  /** Offensive old names: search matches them, and nothing ever shows them. */
  hiddenNicknames?: string[];
  size: Size;
  habitat: string;
  flight: string;
  voice: string;
  wing: string;
  /** How eclipse and young birds look in the hunting months. */
  autumn: string;
  /** Three to five marks for each of the species' two views, the deciding one first. */
  marks: Partial<Record<View, FieldMark[]>>;
};
