import type { PlumagePair } from "./types";

// prettier-ignore
export const DIVERS = {
  "canvasback": [{
    shape: ["diver", "wedge", "wedge"], bill: "black",
    head: "cinnamon", face: { "lore-spot": "chestnut", cap: "chestnut" }, eye: "red",
    breast: ["black"], flanks: ["white"], back: ["white", "vermiculated", "pale-gray"],
    stern: ["black"], tail: "sooty", bodyMarks: { wingtips: "gray-brown" }, feet: "blue-gray",
  }, {
    shape: ["diver", "wedge", "wedge"], bill: "black",
    head: "tan", face: { "eye-line": "buff", throat: "pale-buff", "eye-ring": "pale-buff" }, eye: "dark-brown",
    breast: ["gray-brown"], flanks: ["gray", "vermiculated", "pale-gray"], back: ["gray", "vermiculated", "pale-gray"],
    stern: ["gray-brown"], tail: "gray-brown", feet: "blue-gray",
  }],
  "redhead": [{
    shape: ["diver", "round", "duck"], bill: "blue-gray", billMarks: { band: "white", tip: "black" },
    head: "cinnamon", eye: "yellow",
    breast: ["black"], flanks: ["gray", "vermiculated", "dark-gray"], back: ["gray", "vermiculated", "dark-gray"],
    stern: ["black"], tail: "sooty", bodyMarks: { belly: "white" }, feet: "dark-gray",
  }, {
    shape: ["diver", "round", "duck"], bill: "slate", billMarks: { band: "gray", tip: "black" },
    head: "tan", face: { cap: "brown", "lore-spot": "buff", throat: "pale-buff", "eye-ring": "pale-buff" }, eye: "dark-brown",
    breast: ["tan"], flanks: ["tan"], back: ["brown"],
    stern: ["tan"], tail: "brown", wingShows: ["speculum"], bodyMarks: { belly: "cream" }, feet: "dark-gray",
  }],
  "ring-necked-duck": [{
    shape: ["diver", "peaked", "duck"], bill: "slate", billMarks: { band: "white", tip: "black", "base-line": "white" },
    head: "black", face: { collar: "chestnut" }, eye: "yellow",
    breast: ["black"], flanks: ["gray", "vermiculated", "pale-gray"], back: ["black"],
    stern: ["black"], tail: "black", bodyMarks: { spur: "white", belly: "white" }, feet: "dark-gray",
  }, {
    shape: ["diver", "peaked", "duck"], bill: "dark-gray", billMarks: { band: "pale-gray", tip: "black" },
    head: "gray-brown", face: { cap: "sooty", "lore-spot": "cream", throat: "cream", "eye-line": "gray", "eye-ring": "white" }, eye: "dark-brown",
    breast: ["brown"], flanks: ["brown"], back: ["sooty"],
    stern: ["brown"], tail: "dark-brown", wingShows: ["speculum"], bodyMarks: { belly: "cream" }, feet: "dark-gray",
  }],
  "greater-scaup": [{
    shape: ["diver", "round", "duck"], bill: "pale-blue", billMarks: { nail: "black" },
    head: "dark-green", eye: "yellow",
    breast: ["black"], flanks: ["white"], back: ["pale-gray", "vermiculated", "dark-gray"],
    stern: ["black"], tail: "sooty", wingShows: ["speculum"], feet: "blue-gray",
  }, {
    shape: ["diver", "round", "duck"], bill: "blue-gray", billMarks: { nail: "black" },
    head: "dark-brown", face: { "bill-patch": "white", "ear-spot": "gray-brown" }, eye: "yellow",
    breast: ["brown"], flanks: ["gray-brown", "vermiculated", "gray-buff"], back: ["dark-brown", "vermiculated", "gray-brown"],
    stern: ["dark-brown"], tail: "dark-brown", wingShows: ["speculum"], bodyMarks: { belly: "white" }, feet: "blue-gray",
  }],
  "lesser-scaup": [{
    shape: ["diver", "peaked", "slim"], bill: "pale-blue", billMarks: { nail: "black" },
    head: "purple", eye: "yellow",
    breast: ["black"], flanks: ["white", "vermiculated", "gray"], back: ["pale-gray", "vermiculated", "black"],
    stern: ["black"], tail: "sooty", wingShows: ["speculum"], feet: "blue-gray",
  }, {
    shape: ["diver", "peaked", "slim"], bill: "blue-gray", billMarks: { nail: "black" },
    head: "dark-brown", face: { "bill-patch": "white" }, eye: "yellow",
    breast: ["dark-brown"], flanks: ["gray-brown", "vermiculated", "gray-buff"], back: ["dark-brown", "vermiculated", "gray-brown"],
    stern: ["dark-brown"], tail: "dark-brown", wingShows: ["speculum"], bodyMarks: { belly: "white" }, feet: "blue-gray",
  }],
  "ruddy-duck": [{
    shape: ["stifftail", "round", "duck"], bill: "dark-gray",
    head: "sooty", face: { cheek: "white", neck: "gray-brown" }, eye: "dark-brown",
    breast: ["gray-brown", "barred", "gray-buff"], flanks: ["gray-brown", "barred", "gray-buff"], back: ["gray-brown", "vermiculated", "dark-brown"],
    stern: ["white"], tail: "sooty", bodyMarks: { belly: "pale-gray" }, feet: "dark-gray",
  }, {
    shape: ["stifftail", "round", "duck"], bill: "sooty",
    head: "dark-brown", face: { cheek: "pale-buff", "cheek-line": "brown", neck: "gray-brown" }, eye: "dark-brown",
    breast: ["gray-brown", "barred", "gray-buff"], flanks: ["gray-brown", "barred", "gray-buff"], back: ["brown", "scaled", "dark-brown"],
    stern: ["cream"], tail: "sooty", bodyMarks: { belly: "pale-gray" }, feet: "dark-gray",
  }],
  "bufflehead": [{
    shape: ["small-diver", "puffy", "stubby"], bill: "blue-gray",
    head: "purple", face: { neck: "white", bonnet: "white" }, eye: "dark-brown",
    breast: ["white"], flanks: ["white"], back: ["black"],
    stern: ["pale-gray"], tail: "dark-gray", wingShows: ["shoulder"], feet: "pink",
  }, {
    shape: ["small-diver", "puffy", "stubby"], bill: "dark-gray",
    head: "sooty", face: { neck: "gray", "cheek-oval": "white" }, eye: "dark-brown",
    breast: ["gray"], flanks: ["gray"], back: ["sooty"],
    stern: ["gray"], tail: "dark-gray", wingShows: ["speculum"], bodyMarks: { belly: "white" }, feet: "dark-gray",
  }],
  "common-goldeneye": [{
    shape: ["diver", "domed", "short"], bill: "black",
    head: "dark-green", face: { neck: "white", "round-spot": "white" }, eye: "yellow",
    breast: ["white"], flanks: ["white"], back: ["black"],
    stern: ["black"], tail: "sooty", bodyMarks: { "back-stripes": "white" }, feet: "orange",
  }, {
    shape: ["diver", "domed", "short"], bill: "sooty", billMarks: { tip: "yellow" },
    head: "brown", face: { neck: "gray", collar: "white" }, eye: "cream",
    breast: ["gray"], flanks: ["gray"], back: ["gray", "scaled", "dark-gray"],
    stern: ["dark-gray"], tail: "sooty", wingShows: ["speculum"], bodyMarks: { belly: "white" }, feet: "yellow",
  }],
  "barrows-goldeneye": [{
    shape: ["diver", "steep", "stubby"], bill: "black",
    head: "purple", face: { neck: "white", crescent: "white" }, eye: "yellow",
    breast: ["white"], flanks: ["white"], back: ["black"],
    stern: ["black"], tail: "sooty", bodyMarks: { spur: "black", "back-spots": "white" }, feet: "orange",
  }, {
    shape: ["diver", "steep", "stubby"], bill: "orange", billMarks: { nail: "black" },
    head: "dark-brown", face: { neck: "gray", collar: "white" }, eye: "cream",
    breast: ["gray"], flanks: ["gray"], back: ["gray", "scaled", "dark-gray"],
    stern: ["dark-gray"], tail: "sooty", wingShows: ["speculum"], bodyMarks: { belly: "white" }, feet: "yellow",
  }],
  "hooded-merganser": [{
    shape: ["small-diver", "fan", "short-saw"], bill: "black",
    head: "black", face: { fan: "white" }, eye: "yellow",
    breast: ["white"], flanks: ["rust", "vermiculated", "chestnut"], back: ["black"],
    stern: ["gray-brown"], tail: "sooty", bodyMarks: { "side-bar": "white", "second-bar": "black", "front-bar": "black", scapulars: "black", belly: "white" }, feet: "tan",
  }, {
    shape: ["small-diver", "bushy", "short-saw"], bill: "sooty", billMarks: { mandible: "yellow" },
    head: "gray-brown", face: { crest: "rust", throat: "gray-buff" }, eye: "brown",
    breast: ["gray-brown"], flanks: ["gray-brown", "vermiculated", "dark-brown"], back: ["sooty"],
    stern: ["gray-brown"], tail: "sooty", wingShows: ["speculum"], bodyMarks: { belly: "white" }, feet: "gray-brown",
  }],
  "common-merganser": [{
    shape: ["merganser", "oval", "saw"], bill: "red", billMarks: { nail: "black" },
    head: "dark-green", face: { neck: "white" }, eye: "dark-brown",
    breast: ["white"], flanks: ["white"], back: ["black"],
    stern: ["gray"], tail: "dark-gray", wingShows: ["shoulder", "speculum"], feet: "red",
  }, {
    shape: ["merganser", "shaggy", "saw"], bill: "red", billMarks: { nail: "black" },
    head: "rust", face: { neck: "white", chin: "white" }, eye: "dark-brown",
    breast: ["white"], flanks: ["gray"], back: ["gray"],
    stern: ["gray"], tail: "dark-gray", wingShows: ["speculum"], bodyMarks: { belly: "white" }, feet: "red",
  }],
  "red-breasted-merganser": [{
    shape: ["merganser", "spiky", "saw"], bill: "red",
    head: "dark-green", face: { neck: "white" }, eye: "red",
    breast: ["pink-brown", "spotted", "sooty"], flanks: ["gray", "vermiculated", "dark-gray"], back: ["black"],
    stern: ["gray"], tail: "dark-gray", wingShows: ["shoulder"], bodyMarks: { spur: "black", belly: "white" }, feet: "red",
  }, {
    shape: ["merganser", "spiky", "saw"], bill: "orange",
    head: "pink-brown", face: { cap: "brown", crest: "rust", throat: "pale-buff" }, eye: "red",
    breast: ["gray-buff"], flanks: ["gray-brown"], back: ["gray-brown", "scaled", "dark-gray"],
    stern: ["gray-brown"], tail: "dark-gray", wingShows: ["speculum"], bodyMarks: { belly: "white" }, feet: "orange",
  }],
} satisfies Record<string, PlumagePair>;
