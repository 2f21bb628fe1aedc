import type { Species } from "./types";

export const canvasback: Species = {
  nicknames: ["can", "bull can", "king can", "silverback"],
  size: { lengthCm: [48, 56], wingspanCm: [79, 89], weightG: [862, 1600] },
  habitat: "Big lakes, river pools and coastal bays with beds of water plants.",
  flight: "Very fast and direct, in lines or wedges, with the long neck stretched out.",
  voice: "Mostly silent in autumn. Courting drakes coo; hens give a low growl.",
  wing: "Plain pale gray with no bright patch. The shoulder is nearly white on drakes, gray-brown on hens.",
  autumn: "Early and young drakes are browner and duller, but the sloping profile never changes.",
  marks: {
    drake: [
      { part: "bill", text: "Long black bill sloping in one line up to the crown" },
      { part: "back", text: "Nearly white back and sides" },
      { part: "head", text: "Chestnut head with a red eye" },
      { part: "breast", text: "Black breast" },
    ],
    hen: [
      { part: "bill", text: "Long black bill sloping in one line up to the crown" },
      { part: "back", text: "Pale gray back and sides" },
      { part: "head", text: "Light brown head and long neck" },
      { part: "breast", text: "Brown breast, darker than the body" },
    ],
  },
};
