import type { Species } from "./types";

export const redBreastedMerganser: Species = {
  nicknames: ["sawbill", "zipper head", "sheldrake", "fish duck"],
  size: { lengthCm: [51, 62], wingspanCm: [70, 86], weightG: [800, 1350] },
  habitat: "Salt bays, inlets and the Great Lakes. Stops on big inland lakes while migrating.",
  flight: "Slim, level and very fast, in low lines.",
  voice: "Mostly silent. The hen gives a rasping croak.",
  wing: "Drakes have a white inner wing crossed by two black bars. Hens have a white rear patch split by one.",
  autumn: "Early and young drakes look like hens, often with black smudges around the eye.",
  marks: {
    drake: [
      { part: "breast", text: "Streaked rusty breast below a white collar" },
      { part: "head", text: "Dark green head with a ragged double crest" },
      { part: "bill", text: "Very thin, toothed red bill" },
      { part: "flank", text: "Gray sides" },
    ],
    hen: [
      { part: "neck", text: "Dull rusty head blends into a pale throat and breast" },
      { part: "head", text: "Wispy double crest" },
      { part: "bill", text: "Very thin, toothed orange-red bill" },
      { part: "flank", text: "Brownish-gray body" },
    ],
  },
};
