import type { Species } from "./types";

export const hoodedMerganser: Species = {
  nicknames: ["hoodie", "sawbill", "hairyhead", "fish duck"],
  size: { lengthCm: [40, 49], wingspanCm: [60, 66], weightG: [453, 879] },
  habitat: "Wooded ponds, swamps, slow rivers and tidal creeks.",
  flight: "Low and fast with very quick, shallow beats, crest flat and tail long. Often in pairs.",
  voice: "Mostly silent. Courting drakes give a rolling, frog-like croak.",
  wing: "Dark, with a small striped white patch, and long white-striped feathers next to the body.",
  autumn: "Early and young drakes look like hens, but with a yellowish eye and a darker bill.",
  marks: {
    drake: [
      { part: "head", text: "Fan-shaped white crest with a black border" },
      { part: "bill", text: "Thin, toothed black bill" },
      { part: "breast", text: "White breast with two black bars at the side" },
      { part: "flank", text: "Rusty-brown sides" },
    ],
    hen: [
      { part: "bill", text: "Thin, toothed bill, dark above and yellowish below" },
      { part: "head", text: "Bushy cinnamon crest on a dusky head" },
      { part: "flank", text: "Small, dark gray-brown body" },
      { part: "eye", text: "Brown eye with no white ring" },
    ],
  },
};
