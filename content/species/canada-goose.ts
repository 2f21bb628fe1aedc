import type { Species } from "./types";

export const canadaGoose: Species = {
  nicknames: ["honker", "dark goose", "Canadian goose", "Canada", "giant", "lesser", "dusky"],
  size: { lengthCm: [75, 110], wingspanCm: [127, 185], weightG: [2600, 6500] },
  habitat: "Lakes, rivers, marshes, grain fields and lawns.",
  flight: "Vs and lines, with deep, steady beats and a long neck.",
  voice: "A deep, two-part honk.",
  wing: "Plain gray-brown with darker flight feathers.",
  autumn:
    "Young birds look almost like adults by autumn. Small races come close to cackling geese and may need measuring.",
  marks: {
    adult: [
      { part: "face", text: "White chinstrap on a black head" },
      { part: "neck", text: "Long black neck" },
      { part: "bill", text: "Long bill and sloping forehead" },
      { part: "breast", text: "Pale tan to brown breast" },
    ],
    juvenile: [
      { part: "face", text: "White chinstrap, sometimes tinged buff" },
      { part: "bill", text: "Long bill and sloping forehead" },
      { part: "neck", text: "Long, dull black neck" },
      { part: "flank", text: "Softer, blurrier barring than an adult's" },
    ],
  },
};
