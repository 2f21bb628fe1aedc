import type { Species } from "./types";

export const cacklingGoose: Species = {
  nicknames: ["cackler", "hutch", "Richardson's", "Aleutian", "Taverner's", "lesser"],
  size: { lengthCm: [63, 65], wingspanCm: [108, 111], weightG: [1398, 2380] },
  habitat: "Grain fields, pastures and shallow lakes, often in large flocks.",
  flight: "Quicker beats than a Canada goose, with a short neck and wings that look long.",
  voice: "High, squeaky yelps.",
  wing: "Plain gray-brown with darker flight feathers.",
  autumn:
    "Young birds look almost like adults by autumn. Large races come close to small Canada geese and may need measuring.",
  marks: {
    adult: [
      { part: "bill", text: "Stubby, triangular bill" },
      { part: "neck", text: "Short, thick black neck" },
      { part: "head", text: "Small, round head with a steep forehead and white chinstrap" },
      { part: "flank", text: "Compact body, often little bigger than a mallard" },
    ],
    juvenile: [
      { part: "bill", text: "Stubby, triangular bill" },
      { part: "neck", text: "Short, dull black neck" },
      { part: "face", text: "White chinstrap, sometimes tinged buff" },
      { part: "flank", text: "Softer, blurrier barring than an adult's" },
    ],
  },
};
