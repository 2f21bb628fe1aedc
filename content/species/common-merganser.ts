import type { Species } from "./types";

export const commonMerganser: Species = {
  nicknames: ["sawbill", "zipper head", "goosander", "sheldrake", "fish duck", "lawn dart"],
  size: { lengthCm: [58, 72], wingspanCm: [78, 97], weightG: [900, 2100] },
  habitat: "Clear rivers, large lakes and reservoirs. Seldom on salt water.",
  flight: "Long, level and fast, often in single file low along a river.",
  voice: "Mostly silent. Gives a harsh croak when alarmed.",
  wing: "Drakes have a mostly white inner wing. Hens have a gray shoulder and a white square at the rear.",
  autumn: "Early and young drakes look like hens. Adult drakes keep the big white shoulder.",
  marks: {
    drake: [
      { part: "breast", text: "Clean white breast and sides" },
      { part: "head", text: "Smooth dark green head with no shaggy crest" },
      { part: "bill", text: "Long, toothed red bill, thick at the base" },
      { part: "back", text: "Black back" },
    ],
    hen: [
      { part: "face", text: "Sharp white chin patch on a rusty head" },
      { part: "neck", text: "Rusty head ends sharply at a pale breast" },
      { part: "bill", text: "Long, toothed red bill, thick at the base" },
      { part: "flank", text: "Clean gray body" },
    ],
  },
};
