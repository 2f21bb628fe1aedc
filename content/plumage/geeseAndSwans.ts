import type { PlumagePair } from "./types";

// prettier-ignore
export const GEESE_AND_SWANS = {
  "canada-goose": [{
    shape: ["long-necked-goose", "long", "goose"], bill: "black",
    head: "black", face: { chinstrap: "white" }, eye: "dark-brown",
    breast: ["pale-buff"], flanks: ["gray-brown", "barred", "pale-buff"], back: ["gray-brown", "barred", "pale-buff"],
    stern: ["white"], tail: "black", feet: "black",
  }, {
    shape: ["long-necked-goose", "long", "goose"], bill: "black",
    head: "sooty", face: { chinstrap: "white" }, eye: "dark-brown",
    breast: ["gray-buff"], flanks: ["gray-brown", "barred", "gray-buff"], back: ["gray-brown", "barred", "gray-buff"],
    stern: ["white"], tail: "black", feet: "black",
  }],
  "cackling-goose": [{
    shape: ["small-goose", "round", "stubby-goose"], bill: "black",
    head: "black", face: { chinstrap: "white" }, eye: "dark-brown",
    breast: ["gray-brown"], flanks: ["gray-brown", "barred", "gray-buff"], back: ["gray-brown", "barred", "pale-buff"],
    stern: ["white"], tail: "black", feet: "black",
  }, {
    shape: ["small-goose", "round", "stubby-goose"], bill: "black",
    head: "sooty", face: { chinstrap: "white" }, eye: "dark-brown",
    breast: ["gray-brown"], flanks: ["gray-brown", "barred", "gray-buff"], back: ["gray-brown", "barred", "gray-buff"],
    stern: ["white"], tail: "black", feet: "black",
  }],
  "brant": [{
    shape: ["small-goose", "oval", "stubby-goose"], bill: "black",
    head: "black", face: { necklace: "white" }, eye: "dark-brown",
    breast: ["black"], flanks: ["gray-brown", "barred", "white"], back: ["dark-brown"],
    stern: ["white"], tail: "black", feet: "black",
  }, {
    shape: ["small-goose", "oval", "stubby-goose"], bill: "black",
    head: "sooty", eye: "dark-brown",
    breast: ["sooty"], flanks: ["gray-brown"], back: ["dark-brown", "barred", "white"],
    stern: ["white"], tail: "black", feet: "black",
  }],
  "snow-goose": [{
    shape: ["goose", "long", "goose"], bill: "pink", billMarks: { grin: "black" },
    head: "white", face: { "neck-furrows": "pale-gray" }, eye: "dark-brown",
    breast: ["white"], flanks: ["white"], back: ["white"],
    stern: ["white"], tail: "white", bodyMarks: { wingtips: "black" }, feet: "pink",
  }, {
    shape: ["goose", "long", "goose"], bill: "pink", billMarks: { grin: "black" },
    head: "white", face: { "neck-furrows": "pale-gray" }, eye: "dark-brown",
    breast: ["dark-gray"], flanks: ["dark-gray", "barred", "gray-brown"], back: ["dark-gray", "barred", "gray-brown"],
    stern: ["pale-gray"], tail: "gray", wingShows: ["shoulder"], bodyMarks: { scapulars: "black", wingtips: "black" }, feet: "pink",
  }],
  "rosss-goose": [{
    shape: ["small-goose", "round", "stubby-goose"], bill: "pink", billMarks: { base: "blue-gray" },
    head: "white", eye: "dark-brown",
    breast: ["white"], flanks: ["white"], back: ["white"],
    stern: ["white"], tail: "white", bodyMarks: { wingtips: "black" }, feet: "pink",
  }, {
    shape: ["small-goose", "round", "stubby-goose"], bill: "gray-buff", billMarks: { base: "gray" },
    head: "white", face: { cap: "pale-gray", "eye-line": "gray" }, eye: "dark-brown",
    breast: ["white"], flanks: ["white"], back: ["pale-gray"],
    stern: ["white"], tail: "white", bodyMarks: { wingtips: "black" }, feet: "gray",
  }],
  "greater-white-fronted-goose": [{
    shape: ["goose", "long", "goose"], bill: "pink", billMarks: { nail: "white" },
    head: "gray-brown", face: { "bill-patch": "white", "neck-furrows": "dark-brown" }, eye: "dark-brown",
    breast: ["gray-buff"], flanks: ["gray-brown", "barred", "gray-buff"], back: ["dark-brown", "barred", "gray-buff"],
    stern: ["white"], tail: "dark-brown", bodyMarks: { belly: "gray-buff", "belly-bars": "black", "flank-line": "white" }, feet: "orange",
  }, {
    shape: ["goose", "long", "goose"], bill: "buff", billMarks: { nail: "sooty" },
    head: "gray-brown", face: { "neck-furrows": "dark-brown" }, eye: "dark-brown",
    breast: ["gray-buff"], flanks: ["gray-brown", "barred", "gray-buff"], back: ["dark-brown", "barred", "gray-brown"],
    stern: ["white"], tail: "dark-brown", bodyMarks: { belly: "pale-buff" }, feet: "orange",
  }],
  "tundra-swan": [{
    shape: ["swan", "oval", "swan"], bill: "black", billMarks: { "lore-spot": "yellow" },
    head: "white", eye: "dark-brown",
    breast: ["white"], flanks: ["white"], back: ["white"],
    stern: ["white"], tail: "white", feet: "black",
  }, {
    shape: ["swan", "oval", "swan"], bill: "pink", billMarks: { tip: "black" },
    head: "pale-gray", eye: "dark-brown",
    breast: ["pale-gray"], flanks: ["pale-gray"], back: ["pale-gray"],
    stern: ["pale-gray"], tail: "pale-gray", feet: "dark-gray",
  }],
  "trumpeter-swan": [{
    shape: ["swan", "long", "long-swan"], bill: "black", billMarks: { grin: "red" },
    head: "white", eye: "dark-brown",
    breast: ["white"], flanks: ["white"], back: ["white"],
    stern: ["white"], tail: "white", feet: "black",
  }, {
    shape: ["swan", "long", "long-swan"], bill: "black", billMarks: { saddle: "pink" },
    head: "gray", eye: "dark-brown",
    breast: ["gray"], flanks: ["gray"], back: ["gray"],
    stern: ["gray"], tail: "gray", bodyMarks: { wingtips: "pale-gray" }, feet: "olive",
  }],
} satisfies Record<string, PlumagePair>;
