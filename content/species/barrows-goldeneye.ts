import type { Species } from "./types";

export const barrowsGoldeneye: Species = {
  nicknames: ["whistler", "Barrow's", "Rocky Mountain whistler"],
  size: { lengthCm: [43, 49], wingspanCm: [70, 73], weightG: [580, 1320] },
  habitat: "Mountain lakes and rivers of the West. Winters on rocky coasts and inlets.",
  flight: "Fast, in small flocks, with whistling wings. Looks darker than a common goldeneye.",
  voice: "Mostly silent apart from its wings. Courting drakes grunt softly.",
  wing: "A white inner patch, smaller than a common goldeneye's. A black bar splits it on drakes.",
  autumn:
    "Young drakes look like hens until the crescent grows in. Young hens have dark bills and are very hard to tell from common goldeneyes.",
  marks: {
    drake: [
      { part: "face", text: "White crescent reaching above the eye" },
      { part: "back", text: "Black back with a row of white spots" },
      { part: "head", text: "Purple-black head with a steep forehead" },
      { part: "breast", text: "Black spur down the side of the breast" },
    ],
    hen: [
      { part: "bill", text: "Stubby bill, often mostly orange-yellow" },
      { part: "head", text: "Dark chocolate head with a steep forehead and flat crown" },
      { part: "eye", text: "Pale yellow eye" },
      { part: "flank", text: "Gray body below a white collar" },
    ],
  },
};
