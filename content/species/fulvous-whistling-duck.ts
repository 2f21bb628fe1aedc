import type { Species } from "./types";

export const fulvousWhistlingDuck: Species = {
  nicknames: ["squealer", "tree duck", "whistler"],
  size: { lengthCm: [45, 53], wingspanCm: [85, 93], weightG: [712, 1050] },
  habitat: "Rice fields and shallow freshwater marshes of the Gulf Coast and Florida.",
  flight: "Loose flocks with slow beats on dark, rounded wings. The feet trail past the tail.",
  voice: "A high, squealing two-note whistle, often given in flight.",
  wing: "Blackish above and below, with a dull chestnut shoulder and no white.",
  autumn: "Young birds are paler and duller than adults, with a grayer rump band and weaker side stripes.",
  marks: {
    adult: [
      { part: "breast", text: "Rich tawny head, breast and belly" },
      { part: "flank", text: "Creamy stripes along the sides" },
      { part: "stern", text: "White band above a black tail" },
      { part: "bill", text: "Dark gray bill and long blue-gray legs" },
      { part: "wing", text: "Dark wing with no white" },
    ],
    juvenile: [
      { part: "wing", text: "Dark wing with no white" },
      { part: "breast", text: "Dull tawny head and underparts" },
      { part: "bill", text: "Dark gray bill" },
      { part: "feet", text: "Long gray legs" },
    ],
  },
};
