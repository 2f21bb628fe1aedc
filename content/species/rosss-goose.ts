import type { Species } from "./types";

export const rosssGoose: Species = {
  nicknames: ["Ross", "Rossie", "light goose", "white goose"],
  size: { lengthCm: [57, 64], wingspanCm: [113, 116], weightG: [1066, 1567] },
  habitat: "Grain and rice fields and shallow marshes, usually among snow geese.",
  flight: "Smaller and shorter-necked than the snow geese around it, with quicker beats.",
  voice: "A high, squeaky keek, higher than a snow goose.",
  wing: "White with black tips.",
  autumn: "Young birds are much whiter than young snow geese. Hybrids with snow geese show a thin grin.",
  marks: {
    adult: [
      { part: "bill", text: "Stubby pink bill with a bluish base and no black grin" },
      { part: "head", text: "Small, round head on a short neck" },
      { part: "wing", text: "Black wingtips on a white body" },
      { part: "feet", text: "Pink legs" },
    ],
    juvenile: [
      { part: "bill", text: "Stubby gray-pink bill with no black grin" },
      { part: "face", text: "Dusky line through the eye" },
      { part: "back", text: "Mostly white, with a light gray wash" },
      { part: "wing", text: "Black wingtips" },
    ],
  },
};
