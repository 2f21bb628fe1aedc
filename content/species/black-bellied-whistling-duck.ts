import type { Species } from "./types";

export const blackBelliedWhistlingDuck: Species = {
  nicknames: ["squealer", "whistler", "tree duck", "black-belly"],
  size: { lengthCm: [47, 56], wingspanCm: [76, 94], weightG: [652, 1020] },
  habitat: "Shallow ponds, rice fields and pastures in the South. Perches in trees.",
  flight: "Slow beats on broad wings, with the neck drooped and the feet trailing past the tail.",
  voice: "A loud, clear whistle of several notes, often given in flight.",
  wing: "A broad white stripe runs the length of the upper wing. The underside is black.",
  autumn: "Young birds are dull gray-brown with gray bills and legs, but already show the white wing stripe.",
  marks: {
    adult: [
      { part: "bill", text: "Bright pink-red bill" },
      { part: "wing", text: "Broad white wing stripe" },
      { part: "belly", text: "Black belly below a chestnut breast" },
      { part: "face", text: "Gray face with a white eye ring" },
      { part: "feet", text: "Long pink legs" },
    ],
    juvenile: [
      { part: "wing", text: "Broad whitish wing stripe" },
      { part: "bill", text: "Dark gray bill" },
      { part: "belly", text: "Grayish belly, not yet black" },
      { part: "feet", text: "Long, dull gray legs" },
    ],
  },
};
