import type { PlumagePair } from "./types";

// prettier-ignore
export const SEA_DUCKS = {
  "long-tailed-duck": [{
    shape: ["longtail", "round", "stubby"], bill: "black", billMarks: { band: "pink" },
    head: "white", face: { mask: "gray-buff", "cheek-patch": "sooty", "eye-ring": "white" }, eye: "brown",
    breast: ["sooty"], flanks: ["pale-gray"], back: ["sooty"],
    stern: ["white"], tail: "sooty", bodyMarks: { scapulars: "white", "tail-pin": "black", belly: "white" }, feet: "blue-gray",
  }, {
    shape: ["small-diver", "round", "stubby"], bill: "dark-gray",
    head: "white", face: { cap: "dark-brown", "cheek-patch": "brown" }, eye: "brown",
    breast: ["gray-buff"], flanks: ["white"], back: ["brown", "scaled", "dark-brown"],
    stern: ["white"], tail: "brown", feet: "blue-gray",
  }],
  "harlequin-duck": [{
    shape: ["small-diver", "round", "stubby"], bill: "blue-gray",
    head: "slate", face: { cap: "rust", "crown-stripe": "black", crescent: "white", "ear-spot": "white", "neck-bar": "white", collar: "white" }, eye: "dark-brown",
    breast: ["slate"], flanks: ["cinnamon"], back: ["slate"],
    stern: ["black"], tail: "black", bodyMarks: { "second-bar": "black", "side-bar": "white", scapulars: "white" }, feet: "dark-gray",
  }, {
    shape: ["small-diver", "round", "stubby"], bill: "dark-gray",
    head: "dark-brown", face: { "lore-spot": "pale-gray", "brow-spot": "gray-buff", "ear-spot": "white" }, eye: "dark-brown",
    breast: ["dark-brown"], flanks: ["dark-brown"], back: ["sooty"],
    stern: ["dark-brown"], tail: "sooty", bodyMarks: { belly: "gray-buff" }, feet: "dark-gray",
  }],
  "surf-scoter": [{
    shape: ["sea-duck", "flat", "swollen"], bill: "orange", billMarks: { base: "white", "side-spot": "black", tip: "yellow" },
    head: "black", face: { forehead: "white", nape: "white" }, eye: "white",
    breast: ["black"], flanks: ["black"], back: ["black"],
    stern: ["black"], tail: "black", feet: "red",
  }, {
    shape: ["sea-duck", "flat", "swollen"], bill: "sooty",
    head: "dark-brown", face: { cap: "sooty", "lore-bar": "pale-buff", "ear-spot": "pale-buff" }, eye: "gray",
    breast: ["dark-brown"], flanks: ["dark-brown"], back: ["sooty"],
    stern: ["dark-brown"], tail: "sooty", bodyMarks: { belly: "gray-buff" }, feet: "orange",
  }],
  "white-winged-scoter": [{
    shape: ["sea-duck", "wedge", "knobbed"], bill: "orange", billMarks: { base: "black", knob: "black" },
    head: "black", face: { "eye-comma": "white" }, eye: "white",
    breast: ["black"], flanks: ["sooty"], back: ["black"],
    stern: ["black"], tail: "black", wingShows: ["speculum"], feet: "red",
  }, {
    shape: ["sea-duck", "wedge", "duck"], bill: "sooty",
    head: "dark-brown", face: { "lore-spot": "gray-buff", "ear-spot": "gray-buff" }, eye: "dark-brown",
    breast: ["dark-brown"], flanks: ["dark-brown"], back: ["sooty"],
    stern: ["dark-brown"], tail: "sooty", wingShows: ["speculum"], feet: "rust",
  }],
  "black-scoter": [{
    shape: ["sea-duck", "round", "knobbed"], bill: "black", billMarks: { knob: "yellow" },
    head: "black", eye: "dark-brown",
    breast: ["black"], flanks: ["black"], back: ["black"],
    stern: ["black"], tail: "black", feet: "sooty",
  }, {
    shape: ["sea-duck", "round", "slim"], bill: "sooty",
    head: "dark-brown", face: { "pale-face": "gray-buff" }, eye: "dark-brown",
    breast: ["dark-brown"], flanks: ["dark-brown"], back: ["dark-brown"],
    stern: ["dark-brown"], tail: "sooty", feet: "sooty",
  }],
  "common-eider": [{
    shape: ["sea-duck", "wedge", "eider"], bill: "olive", billMarks: { nail: "cream" },
    head: "white", face: { nape: "pale-green", hood: "black" }, eye: "dark-brown",
    breast: ["white"], flanks: ["black"], back: ["white"],
    stern: ["black"], tail: "black", bodyMarks: { "hip-patch": "white", wingtips: "black" }, feet: "olive",
  }, {
    shape: ["sea-duck", "wedge", "eider"], bill: "dark-gray", billMarks: { nail: "cream" },
    head: "tan", face: { streaks: "dark-brown", cap: "brown" }, eye: "dark-brown",
    breast: ["tan", "barred", "dark-brown"], flanks: ["tan", "barred", "sooty"], back: ["tan", "scaled", "sooty"],
    stern: ["tan", "barred", "dark-brown"], tail: "dark-brown", feet: "olive",
  }],
  "king-eider": [{
    shape: ["sea-duck", "flat", "shield"], bill: "red", billMarks: { knob: "orange", nail: "cream" },
    head: "white", face: { cheek: "pale-green", hood: "pale-blue" }, eye: "dark-brown",
    breast: ["cream"], flanks: ["black"], back: ["black"],
    stern: ["black"], tail: "black", wingShows: ["shoulder"], bodyMarks: { "hip-patch": "white", sails: "black" }, feet: "orange",
  }, {
    shape: ["sea-duck", "oval", "short"], bill: "black",
    head: "tan", face: { streaks: "brown", cap: "brown", "eye-ring": "buff" }, eye: "dark-brown",
    breast: ["tan", "spotted", "dark-brown"], flanks: ["tan", "crescents", "sooty"], back: ["tan", "scaled", "sooty"],
    stern: ["tan", "crescents", "sooty"], tail: "dark-brown", feet: "dark-gray",
  }],
} satisfies Record<string, PlumagePair>;
