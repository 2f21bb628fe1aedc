import type { PlumagePair } from "./types";

// prettier-ignore
export const DABBLERS = {
  "mallard": [{
    shape: ["dabbler", "oval", "duck"], bill: "yellow", billMarks: { nail: "black" },
    head: "green", face: { collar: "white" }, eye: "dark-brown",
    breast: ["chestnut"], flanks: ["pale-gray", "vermiculated", "gray"], back: ["gray-brown"],
    stern: ["black"], tail: "white", wingShows: ["speculum"], bodyMarks: { "tail-curl": "black" }, feet: "orange",
  }, {
    shape: ["dabbler", "oval", "duck"], bill: "orange", billMarks: { saddle: "sooty", nail: "black" },
    head: "buff", face: { streaks: "brown", cap: "dark-brown", "eye-line": "dark-brown" }, eye: "dark-brown",
    breast: ["tan", "mottled", "dark-brown"], flanks: ["buff", "mottled", "dark-brown"], back: ["tan", "mottled", "dark-brown"],
    stern: ["pale-buff", "mottled", "brown"], tail: "white", wingShows: ["speculum"], feet: "orange",
  }],
  "american-black-duck": [{
    shape: ["dabbler", "oval", "duck"], bill: "yellow", billMarks: { nail: "black" },
    head: "gray-buff", face: { streaks: "dark-brown", cap: "sooty", "eye-line": "sooty" }, eye: "dark-brown",
    breast: ["brown", "scaled", "sooty"], flanks: ["brown", "scaled", "sooty"], back: ["brown", "scaled", "sooty"],
    stern: ["brown", "scaled", "sooty"], tail: "sooty", wingShows: ["speculum"], feet: "red",
  }, {
    shape: ["dabbler", "oval", "duck"], bill: "olive", billMarks: { saddle: "dark-gray", nail: "black" },
    head: "gray-buff", face: { streaks: "dark-brown", cap: "sooty", "eye-line": "sooty" }, eye: "dark-brown",
    breast: ["brown", "scaled", "sooty"], flanks: ["brown", "scaled", "sooty"], back: ["brown", "scaled", "sooty"],
    stern: ["brown", "scaled", "sooty"], tail: "sooty", wingShows: ["speculum"], feet: "orange",
  }],
  "mottled-duck": [{
    shape: ["dabbler", "oval", "duck"], bill: "yellow", billMarks: { nail: "black", "gape-spot": "black" },
    head: "pale-buff", face: { cap: "brown", "eye-line": "dark-brown" }, eye: "dark-brown",
    breast: ["tan", "mottled", "sooty"], flanks: ["tan", "mottled", "sooty"], back: ["tan", "mottled", "sooty"],
    stern: ["tan", "mottled", "sooty"], tail: "dark-brown", wingShows: ["speculum"], feet: "orange",
  }, {
    shape: ["dabbler", "oval", "duck"], bill: "orange", billMarks: { spots: "brown", nail: "black", "gape-spot": "black" },
    head: "pale-buff", face: { cap: "brown", "eye-line": "dark-brown" }, eye: "dark-brown",
    breast: ["tan", "mottled", "sooty"], flanks: ["tan", "mottled", "sooty"], back: ["tan", "mottled", "sooty"],
    stern: ["tan", "mottled", "sooty"], tail: "dark-brown", wingShows: ["speculum"], feet: "orange",
  }],
  "gadwall": [{
    shape: ["dabbler", "round", "slim"], bill: "black",
    head: "gray-buff", face: { streaks: "gray-brown", cap: "brown" }, eye: "dark-brown",
    breast: ["gray", "scaled", "dark-gray"], flanks: ["gray", "vermiculated", "dark-gray"], back: ["gray-brown"],
    stern: ["black"], tail: "gray", wingShows: ["speculum", "shoulder"], bodyMarks: { scapulars: "tan", tertials: "gray", belly: "white" }, feet: "yellow",
  }, {
    shape: ["dabbler", "round", "slim"], bill: "sooty", billMarks: { edge: "orange" },
    head: "pale-buff", face: { streaks: "brown", cap: "gray-brown", "eye-line": "gray-brown" }, eye: "dark-brown",
    breast: ["buff", "mottled", "dark-brown"], flanks: ["buff", "mottled", "dark-brown"], back: ["tan", "mottled", "dark-brown"],
    stern: ["pale-buff", "mottled", "brown"], tail: "gray-brown", wingShows: ["speculum"], bodyMarks: { belly: "white" }, feet: "yellow",
  }],
  "american-wigeon": [{
    shape: ["dabbler", "round", "short"], bill: "pale-blue", billMarks: { tip: "black" },
    head: "gray-buff", face: { streaks: "sooty", "eye-patch": "green", "crown-stripe": "white" }, eye: "dark-brown",
    breast: ["pink-brown"], flanks: ["pink-brown", "vermiculated", "brown"], back: ["pink-brown", "vermiculated", "brown"],
    stern: ["black"], tail: "dark-gray", wingShows: ["shoulder"], bodyMarks: { "hip-patch": "white", tertials: "black", belly: "white" }, feet: "blue-gray",
  }, {
    shape: ["dabbler", "round", "short"], bill: "blue-gray", billMarks: { tip: "black" },
    head: "gray-buff", face: { streaks: "sooty", mask: "gray-brown" }, eye: "dark-brown",
    breast: ["pink-brown", "scaled", "brown"], flanks: ["pink-brown", "scaled", "rust"], back: ["tan", "scaled", "dark-brown"],
    stern: ["white", "spotted", "brown"], tail: "gray-brown", bodyMarks: { belly: "white" }, feet: "blue-gray",
  }],
  "northern-pintail": [{
    shape: ["pintail", "oval", "slim"], bill: "black", billMarks: { edge: "pale-blue" },
    head: "dark-brown", face: { "neck-stripe": "white" }, eye: "dark-brown",
    breast: ["white"], flanks: ["pale-gray", "vermiculated", "dark-gray"], back: ["gray", "vermiculated", "dark-gray"],
    stern: ["black"], tail: "gray", bodyMarks: { "hip-patch": "cream", scapulars: "black", "tail-pin": "black", belly: "white" }, feet: "dark-gray",
  }, {
    shape: ["pintail", "oval", "slim"], bill: "dark-gray",
    head: "tan", face: { streaks: "brown", throat: "buff" }, eye: "dark-brown",
    breast: ["buff", "mottled", "brown"], flanks: ["buff", "mottled", "brown"], back: ["pale-buff", "mottled", "dark-brown"],
    stern: ["pale-buff", "mottled", "brown"], tail: "gray-brown", wingShows: ["speculum"], bodyMarks: { belly: "cream" }, feet: "dark-gray",
  }],
  "green-winged-teal": [{
    shape: ["teal", "round", "short"], bill: "black",
    head: "cinnamon", face: { "eye-patch": "green" }, eye: "dark-brown",
    breast: ["pale-buff", "flecked", "sooty"], flanks: ["gray", "vermiculated", "dark-gray"], back: ["gray", "vermiculated", "dark-gray"],
    stern: ["black"], tail: "gray-brown", wingShows: ["speculum"], bodyMarks: { "side-bar": "white", "stern-patch": "yellow", belly: "cream" }, feet: "gray-brown",
  }, {
    shape: ["teal", "round", "short"], bill: "sooty",
    head: "gray-buff", face: { streaks: "brown", cap: "dark-brown", "eye-line": "dark-brown", "cheek-line": "gray-brown" }, eye: "dark-brown",
    breast: ["tan", "mottled", "dark-brown"], flanks: ["buff", "scaled", "dark-brown"], back: ["tan", "scaled", "sooty"],
    stern: ["tan", "mottled", "dark-brown"], tail: "brown", wingShows: ["speculum"], bodyMarks: { "tail-streak": "cream", belly: "cream" }, feet: "gray-brown",
  }],
  "blue-winged-teal": [{
    shape: ["teal", "oval", "duck"], bill: "black",
    head: "slate", face: { cap: "black", crescent: "white" }, eye: "dark-brown",
    breast: ["tan", "flecked", "sooty"], flanks: ["tan", "spotted", "sooty"], back: ["buff", "scaled", "dark-brown"],
    stern: ["black"], tail: "dark-brown", wingShows: ["shoulder", "speculum"], bodyMarks: { "hip-patch": "white", scapulars: "sooty" }, feet: "yellow",
  }, {
    shape: ["teal", "oval", "duck"], bill: "sooty",
    head: "gray-buff", face: { streaks: "gray-brown", cap: "dark-brown", "eye-line": "sooty", "lore-spot": "white", throat: "white", "eye-arcs": "white" }, eye: "dark-brown",
    breast: ["gray-buff", "mottled", "dark-brown"], flanks: ["gray-buff", "scaled", "dark-brown"], back: ["pale-buff", "scaled", "dark-brown"],
    stern: ["gray-buff", "scaled", "brown"], tail: "brown", wingShows: ["shoulder", "speculum"], feet: "yellow",
  }],
  "cinnamon-teal": [{
    shape: ["teal", "oval", "long"], bill: "black",
    head: "cinnamon", face: { cap: "chestnut" }, eye: "red",
    breast: ["cinnamon"], flanks: ["cinnamon"], back: ["rust", "scaled", "dark-brown"],
    stern: ["black"], tail: "dark-brown", wingShows: ["shoulder", "speculum"], bodyMarks: { scapulars: "sooty" }, feet: "orange",
  }, {
    shape: ["teal", "oval", "long"], bill: "sooty",
    head: "tan", face: { streaks: "brown", cap: "brown", "eye-arcs": "pale-buff" }, eye: "dark-brown",
    breast: ["tan", "mottled", "brown"], flanks: ["tan", "mottled", "brown"], back: ["tan", "scaled", "dark-brown"],
    stern: ["tan", "scaled", "brown"], tail: "brown", wingShows: ["shoulder", "speculum"], feet: "yellow",
  }],
  "northern-shoveler": [{
    shape: ["dabbler", "oval", "spoon"], bill: "black",
    head: "dark-green", eye: "yellow",
    breast: ["white"], flanks: ["cinnamon"], back: ["sooty"],
    stern: ["black"], tail: "white", wingShows: ["shoulder", "speculum"], bodyMarks: { "hip-patch": "white", scapulars: "white" }, feet: "orange",
  }, {
    shape: ["dabbler", "oval", "spoon"], bill: "gray-brown", billMarks: { edge: "orange" },
    head: "pale-buff", face: { streaks: "brown", cap: "brown", "eye-line": "gray-brown" }, eye: "brown",
    breast: ["buff", "mottled", "brown"], flanks: ["buff", "mottled", "brown"], back: ["buff", "scaled", "dark-brown"],
    stern: ["pale-buff", "mottled", "brown"], tail: "cream", wingShows: ["shoulder", "speculum"], feet: "orange",
  }],
  "wood-duck": [{
    shape: ["wood-duck", "helmet", "short"], bill: "red", billMarks: { band: "white", tip: "black", "base-line": "yellow" },
    head: "dark-green", face: { "crown-stripe": "green", cheek: "purple", "crest-lines": "white", bridle: "white" }, eye: "red",
    breast: ["chestnut", "flecked", "white"], flanks: ["buff", "vermiculated", "tan"], back: ["dark-green"],
    stern: ["chestnut"], tail: "dark-green", wingShows: ["speculum"], bodyMarks: { "second-bar": "black", "side-bar": "white", "flank-line": "white", belly: "white" }, feet: "yellow",
  }, {
    shape: ["wood-duck", "short-crest", "short"], bill: "dark-gray", billMarks: { nail: "black" },
    head: "gray-brown", face: { cap: "dark-gray", teardrop: "white", throat: "white" }, eye: "dark-brown",
    breast: ["brown", "flecked", "pale-buff"], flanks: ["brown", "spotted", "pale-buff"], back: ["dark-brown"],
    stern: ["gray-brown"], tail: "dark-brown", wingShows: ["speculum"], bodyMarks: { belly: "white" }, feet: "olive",
  }],
  "black-bellied-whistling-duck": [{
    shape: ["whistling-duck", "oval", "duck"], bill: "red", billMarks: { tip: "pink" },
    head: "gray", face: { cap: "brown", neck: "rust", "eye-ring": "white" }, eye: "dark-brown",
    breast: ["rust"], flanks: ["black"], back: ["cinnamon"],
    stern: ["white", "spotted", "black"], tail: "black", wingShows: ["shoulder"], feet: "pink",
  }, {
    shape: ["whistling-duck", "oval", "duck"], bill: "dark-gray",
    head: "gray-buff", face: { cap: "brown", neck: "tan", "eye-ring": "pale-gray" }, eye: "dark-brown",
    breast: ["tan"], flanks: ["gray-brown", "barred", "gray-buff"], back: ["brown"],
    stern: ["pale-gray", "spotted", "dark-gray"], tail: "sooty", wingShows: ["shoulder"], feet: "gray",
  }],
  "fulvous-whistling-duck": [{
    shape: ["whistling-duck", "oval", "duck"], bill: "slate", billMarks: { nail: "black" },
    head: "tawny", face: { cap: "rust", necklace: "cream" }, eye: "dark-brown",
    breast: ["tawny"], flanks: ["tawny"], back: ["sooty", "barred", "rust"],
    stern: ["white"], tail: "black", bodyMarks: { "flank-plumes": "white" }, feet: "blue-gray",
  }, {
    shape: ["whistling-duck", "oval", "duck"], bill: "dark-gray",
    head: "buff", face: { cap: "brown", necklace: "cream" }, eye: "dark-brown",
    breast: ["buff"], flanks: ["buff"], back: ["dark-brown", "barred", "tan"],
    stern: ["cream"], tail: "sooty", bodyMarks: { "flank-plumes": "cream" }, feet: "blue-gray",
  }],
} satisfies Record<string, PlumagePair>;
