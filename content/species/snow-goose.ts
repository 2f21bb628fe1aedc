import type { Species } from "./types";

export const snowGoose: Species = {
  nicknames: ["sky carp", "snow", "blue goose", "eagle head", "wavey", "light goose", "white goose"],
  size: { lengthCm: [64, 79], wingspanCm: [135, 165], weightG: [2050, 4050] },
  habitat: "Grain and rice fields, big shallow marshes and coastal flats.",
  flight: "Huge, noisy flocks, high up in shifting, wavy lines.",
  voice: "A shrill, nasal, one-note bark.",
  wing: "White with black tips. On the blue morph, a pale gray shoulder with dark flight feathers.",
  autumn:
    "Young white birds are dingy gray above. Young blues are slate-brown all over. Both have dark bills and legs.",
  marks: {
    adult: [
      { part: "bill", text: "Pink bill with a black grin along the side" },
      { part: "wing", text: "Black wingtips on a white body" },
      { part: "head", text: "Long, wedge-shaped head, often stained rusty" },
      { part: "feet", text: "Pink legs" },
    ],
    "blue-morph": [
      { part: "head", text: "White head on a dark gray-brown body" },
      { part: "bill", text: "Pink bill with a black grin along the side" },
      { part: "wing", text: "Pale blue-gray shoulder" },
      { part: "feet", text: "Pink legs" },
    ],
  },
};
