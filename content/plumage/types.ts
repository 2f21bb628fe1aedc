import type { PlumageColor } from "./colors";

// prettier-ignore
export type Build =
  | "dabbler" | "teal" | "pintail" | "wood-duck" | "whistling-duck" | "diver" | "small-diver" | "stifftail"
  | "longtail" | "merganser" | "sea-duck" | "goose" | "small-goose" | "long-necked-goose" | "swan";

// prettier-ignore
export type HeadShape =
  | "oval" | "round" | "peaked" | "wedge" | "domed" | "steep" | "puffy" | "helmet" | "short-crest" | "fan" | "bushy"
  | "shaggy" | "spiky" | "flat" | "long";

// prettier-ignore
export type BillShape =
  | "duck" | "long" | "slim" | "short" | "stubby" | "spoon" | "wedge" | "saw" | "short-saw" | "swollen" | "knobbed"
  | "eider" | "shield" | "goose" | "stubby-goose" | "swan" | "long-swan";

// prettier-ignore
export type BillMark =
  | "saddle" | "tip" | "band" | "nail" | "base" | "base-line" | "edge" | "gape-spot" | "grin" | "side-spot" | "knob"
  | "lore-spot" | "spots" | "mandible";

// prettier-ignore
export type FaceMark =
  | "streaks" | "cap" | "crown-stripe" | "eye-line" | "eye-ring" | "eye-arcs" | "teardrop" | "eye-patch" | "mask"
  | "crescent" | "bill-patch" | "lore-spot" | "round-spot" | "ear-spot" | "cheek" | "cheek-line" | "cheek-oval"
  | "cheek-patch" | "chin" | "chinstrap" | "bridle" | "crest-lines" | "bonnet" | "fan" | "crest" | "forehead" | "nape"
  | "hood" | "neck" | "collar" | "necklace" | "neck-stripe" | "neck-bar" | "neck-furrows" | "eye-comma" | "brow-spot"
  | "lore-bar" | "throat" | "pale-face";

// prettier-ignore
export type BodyMark =
  | "side-bar" | "front-bar" | "second-bar" | "spur" | "hip-patch" | "stern-patch" | "flank-line" | "flank-plumes" | "scapulars"
  | "back-spots" | "back-stripes" | "wingtips" | "belly" | "belly-bars" | "tail-curl" | "tail-pin" | "tertials"
  | "sails" | "tail-streak";

export type Pattern = "mottled" | "crescents" | "scaled" | "barred" | "spotted" | "flecked" | "vermiculated";

/** A tract of feathers: its ground color, and any pattern with the color that it is drawn in. */
export type Tract = readonly [ground: PlumageColor, pattern?: Pattern, ink?: PlumageColor];

/** Marks and their colors, painted in the order written. */
export type Marks<Name extends string> = Partial<Record<Name, PlumageColor>>;

export type Plumage = {
  shape: readonly [Build, HeadShape, BillShape];
  bill: PlumageColor;
  billMarks?: Marks<BillMark>;
  head: PlumageColor;
  face?: Marks<FaceMark>;
  eye: PlumageColor;
  breast: Tract;
  flanks: Tract;
  back: Tract;
  stern: Tract;
  tail: PlumageColor;
  /** What shows on the folded wing. Its colors come from wings.ts. */
  wingShows?: readonly ("shoulder" | "speculum")[];
  bodyMarks?: Marks<BodyMark>;
  feet: PlumageColor;
};

/** A species' two plumages, in the order of the roster's `views`. */
export type PlumagePair = readonly [Plumage, Plumage];
