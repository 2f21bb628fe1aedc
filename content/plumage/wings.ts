import { ROSTER, type SpeciesId, type View } from "../roster";

/** Each name reads as a color in a sentence. */
export const WING_COLORS = {
  white: "#fbfaf5",
  "grayish white": "#dcdbd5",
  "pale gray": "#b9bcbd",
  gray: "#8b8d8e",
  slate: "#585e66",
  "gray-brown": "#80756a",
  brown: "#6d5640",
  "dark brown": "#463a31",
  black: "#212024",
  buff: "#d3b88a",
  cinnamon: "#c58a4a",
  chestnut: "#843d25",
  bronze: "#7a6138",
  "bronze-green": "#4a6339",
  green: "#12804f",
  "dull green": "#33473b",
  "powder blue": "#8fb6dc",
  "gray-blue": "#8ea6bd",
  blue: "#2d4db5",
  "blue-green": "#1d6390",
  "dark blue": "#2b3560",
  purple: "#4f3a9e",
} as const;

export type WingColor = keyof typeof WING_COLORS;

/** The upper side of the spread wing. */
export type Wing = {
  /** The lesser and median coverts. */
  shoulder: WingColor;
  /** Pale edges on the shoulder's feathers. */
  fringes?: WingColor;
  /** The rear of the shoulder, where it differs from the front. */
  shoulderPatch?: WingColor;
  /** The greater coverts, where they differ from the shoulder. */
  coverts?: WingColor;
  speculum: WingColor;
  /** The outer secondaries, where the speculum covers only those nearest the body. */
  outerSpeculum?: WingColor;
  frontBar?: WingColor;
  rearBar?: WingColor;
  /** Black lines between the speculum and its bars. */
  framed?: boolean;
  primaries: WingColor;
  /** The speculum's color, or a paler one, running on into this many primaries. */
  stripe?: { color: WingColor; feathers: number };
  tertials: WingColor;
  tertialEdges?: WingColor;
};

const plain = (color: WingColor, primaries: WingColor = color): Wing => ({
  shoulder: color,
  speculum: color,
  primaries,
  tertials: color,
});

// prettier-ignore
const SHARED = {
  mallard: { shoulder: "gray-brown", speculum: "blue", frontBar: "white", rearBar: "white", framed: true, primaries: "gray-brown", tertials: "gray" },
  blackDuck: { shoulder: "dark brown", fringes: "brown", speculum: "purple", framed: true, primaries: "dark brown", tertials: "dark brown", tertialEdges: "brown" },
  mottled: { shoulder: "dark brown", fringes: "cinnamon", speculum: "blue-green", framed: true, primaries: "dark brown", tertials: "dark brown", tertialEdges: "cinnamon" },
  greenWing: { shoulder: "gray-brown", speculum: "green", outerSpeculum: "black", frontBar: "cinnamon", rearBar: "white", primaries: "gray-brown", tertials: "gray" },
  blueWingDrake: { shoulder: "powder blue", coverts: "white", speculum: "green", frontBar: "white", primaries: "dark brown", tertials: "black", tertialEdges: "buff" },
  blueWingHen: { shoulder: "powder blue", coverts: "dark brown", speculum: "dull green", frontBar: "grayish white", primaries: "dark brown", tertials: "dark brown", tertialEdges: "buff" },
  blackBellied: { shoulder: "cinnamon", shoulderPatch: "grayish white", coverts: "white", speculum: "black", primaries: "black", stripe: { color: "white", feathers: 8 }, tertials: "chestnut" },
  fulvous: { ...plain("black"), shoulder: "chestnut", shoulderPatch: "dark brown", coverts: "black", tertialEdges: "cinnamon" },
  grayStripe: { shoulder: "gray-brown", speculum: "pale gray", rearBar: "grayish white", primaries: "dark brown", stripe: { color: "gray", feathers: 6 }, tertials: "gray-brown" },
  scaup: { shoulder: "dark brown", speculum: "white", rearBar: "dark brown", primaries: "dark brown", stripe: { color: "gray-brown", feathers: 6 }, tertials: "dark brown" },
  whitePatch: { shoulder: "black", speculum: "white", outerSpeculum: "black", primaries: "black", tertials: "black" },
  eiderHen: { shoulder: "brown", fringes: "cinnamon", speculum: "dark brown", frontBar: "grayish white", rearBar: "grayish white", primaries: "dark brown", tertials: "dark brown", tertialEdges: "cinnamon" },
  darkGoose: { ...plain("dark brown"), shoulder: "gray-brown", fringes: "buff" },
  whiteGoose: plain("white", "black"),
} satisfies Record<string, Wing>;

/** In the order of the species' views. */
// prettier-ignore
const WINGS: Record<SpeciesId, readonly [Wing, Wing]> = {
  "mallard": [SHARED.mallard, { ...SHARED.mallard, shoulder: "brown", fringes: "buff", tertials: "brown", tertialEdges: "buff" }],
  "american-black-duck": [SHARED.blackDuck, SHARED.blackDuck],
  "mottled-duck": [SHARED.mottled, SHARED.mottled],
  "gadwall": [
    { shoulder: "gray-brown", shoulderPatch: "chestnut", coverts: "black", speculum: "white", outerSpeculum: "gray", primaries: "gray-brown", tertials: "pale gray" },
    { shoulder: "gray-brown", fringes: "buff", frontBar: "black", speculum: "white", outerSpeculum: "gray-brown", primaries: "gray-brown", tertials: "gray-brown", tertialEdges: "buff" },
  ],
  "american-wigeon": [
    { shoulder: "gray-brown", shoulderPatch: "white", coverts: "white", speculum: "green", framed: true, primaries: "gray-brown", tertials: "black", tertialEdges: "white" },
    { shoulder: "gray-brown", fringes: "grayish white", coverts: "pale gray", speculum: "dull green", framed: true, primaries: "gray-brown", tertials: "dark brown", tertialEdges: "grayish white" },
  ],
  "northern-pintail": [
    { shoulder: "gray", speculum: "bronze-green", frontBar: "cinnamon", rearBar: "white", framed: true, primaries: "gray-brown", tertials: "black", tertialEdges: "pale gray" },
    { shoulder: "gray-brown", fringes: "buff", speculum: "bronze", frontBar: "buff", rearBar: "white", primaries: "gray-brown", tertials: "brown", tertialEdges: "buff" },
  ],
  "green-winged-teal": [SHARED.greenWing, { ...SHARED.greenWing, frontBar: "buff", tertials: "brown", tertialEdges: "buff" }],
  "blue-winged-teal": [SHARED.blueWingDrake, SHARED.blueWingHen],
  "cinnamon-teal": [SHARED.blueWingDrake, SHARED.blueWingHen],
  "northern-shoveler": [
    { ...SHARED.blueWingDrake, tertialEdges: "white" },
    { ...SHARED.blueWingHen, shoulder: "gray-blue", fringes: "buff", frontBar: "white" },
  ],
  "wood-duck": [
    { shoulder: "gray-brown", shoulderPatch: "dark blue", coverts: "blue", speculum: "blue-green", rearBar: "white", primaries: "slate", tertials: "black", tertialEdges: "dark blue" },
    { shoulder: "gray-brown", coverts: "purple", speculum: "blue-green", rearBar: "white", primaries: "slate", tertials: "bronze" },
  ],
  "black-bellied-whistling-duck": [SHARED.blackBellied, { ...SHARED.blackBellied, shoulder: "gray-brown", coverts: "grayish white", tertials: "brown" }],
  "fulvous-whistling-duck": [SHARED.fulvous, { ...SHARED.fulvous, shoulder: "brown" }],
  "canvasback": [
    { ...SHARED.grayStripe, shoulder: "grayish white", tertials: "grayish white" },
    { ...SHARED.grayStripe, fringes: "pale gray", tertialEdges: "pale gray" },
  ],
  "redhead": [{ ...SHARED.grayStripe, shoulder: "gray", tertials: "gray" }, SHARED.grayStripe],
  "ring-necked-duck": [{ ...SHARED.grayStripe, shoulder: "black", tertials: "black" }, { ...SHARED.grayStripe, shoulder: "dark brown", tertials: "dark brown" }],
  "greater-scaup": [
    { ...SHARED.scaup, shoulder: "black", fringes: "gray", tertials: "black", stripe: { color: "white", feathers: 6 } },
    { ...SHARED.scaup, stripe: { color: "white", feathers: 6 } },
  ],
  "lesser-scaup": [{ ...SHARED.scaup, shoulder: "black", fringes: "gray", tertials: "black" }, SHARED.scaup],
  "ruddy-duck": [plain("dark brown"), plain("dark brown")],
  "bufflehead": [
    { ...SHARED.whitePatch, shoulderPatch: "white", coverts: "white" },
    { ...plain("dark brown"), speculum: "white", outerSpeculum: "dark brown" },
  ],
  "common-goldeneye": [
    { ...SHARED.whitePatch, shoulderPatch: "white", coverts: "white" },
    { ...SHARED.whitePatch, shoulder: "slate", shoulderPatch: "grayish white", coverts: "white", frontBar: "black" },
  ],
  "barrows-goldeneye": [
    { ...SHARED.whitePatch, shoulderPatch: "white", coverts: "black", frontBar: "white" },
    { ...SHARED.whitePatch, shoulder: "slate", fringes: "gray", coverts: "white", frontBar: "black" },
  ],
  "hooded-merganser": [
    { ...SHARED.whitePatch, shoulder: "dark brown", shoulderPatch: "pale gray", coverts: "black", frontBar: "white", tertialEdges: "white" },
    { ...plain("dark brown"), speculum: "white", outerSpeculum: "dark brown", frontBar: "white", tertialEdges: "grayish white" },
  ],
  "common-merganser": [
    { ...SHARED.whitePatch, shoulder: "white", tertials: "white", tertialEdges: "black" },
    { ...SHARED.whitePatch, shoulder: "gray", frontBar: "white", tertials: "gray" },
  ],
  "red-breasted-merganser": [
    { ...SHARED.whitePatch, shoulder: "slate", shoulderPatch: "white", coverts: "white", frontBar: "black", tertials: "white", tertialEdges: "black" },
    { ...SHARED.whitePatch, shoulder: "gray-brown", coverts: "white", frontBar: "black", tertials: "gray-brown" },
  ],
  "long-tailed-duck": [{ ...plain("black"), speculum: "brown" }, { ...plain("dark brown"), fringes: "brown", tertialEdges: "brown" }],
  "harlequin-duck": [{ ...plain("slate", "dark brown"), speculum: "dark blue", tertialEdges: "white" }, plain("dark brown")],
  "surf-scoter": [plain("black"), plain("dark brown")],
  "white-winged-scoter": [{ ...plain("black"), speculum: "white", frontBar: "white" }, { ...plain("dark brown"), speculum: "white" }],
  "black-scoter": [plain("black"), plain("dark brown")],
  "common-eider": [{ ...plain("black"), shoulder: "white", coverts: "black", tertials: "white" }, SHARED.eiderHen],
  "king-eider": [{ ...plain("black"), shoulderPatch: "white" }, SHARED.eiderHen],
  "canada-goose": [SHARED.darkGoose, SHARED.darkGoose],
  "cackling-goose": [SHARED.darkGoose, SHARED.darkGoose],
  "brant": [plain("dark brown", "black"), { ...plain("dark brown", "black"), fringes: "white" }],
  "snow-goose": [SHARED.whiteGoose, { ...plain("black"), shoulder: "pale gray", tertialEdges: "white" }],
  "rosss-goose": [SHARED.whiteGoose, { ...SHARED.whiteGoose, speculum: "grayish white" }],
  "greater-white-fronted-goose": [{ ...SHARED.darkGoose, coverts: "gray" }, SHARED.darkGoose],
  "tundra-swan": [plain("white"), plain("grayish white")],
  "trumpeter-swan": [plain("white"), plain("grayish white")],
};

export function wingOf(id: SpeciesId, view: View): Wing {
  return WINGS[id][ROSTER[id].views[1] === view ? 1 : 0];
}
