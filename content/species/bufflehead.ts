import type { Species } from "./types";

export const bufflehead: Species = {
  nicknames: ["butterball", "buffie", "dipper", "spirit duck"],
  size: { lengthCm: [32, 40], wingspanCm: [55, 55], weightG: [270, 550] },
  habitat: "Sheltered bays, lakes and slow rivers, in small groups.",
  flight: "Tiny, low and fast, with whirring wings and a rocking motion.",
  voice: "Mostly silent. The hen gives a low, throaty chatter.",
  wing: "Drakes have a white band right across the inner wing. Hens have a small white patch at the rear.",
  autumn: "Young drakes look like hens, with a somewhat larger cheek patch, through their first winter.",
  marks: {
    drake: [
      { part: "head", text: "Big white wedge wrapping the back of a dark, glossy head" },
      { part: "flank", text: "Pure white breast and sides under a black back" },
      { part: "bill", text: "Tiny blue-gray bill" },
      { part: "feet", text: "Pink feet" },
    ],
    hen: [
      { part: "face", text: "One white oval on the cheek, behind and below the eye" },
      { part: "wing", text: "Small white wing patch" },
      { part: "bill", text: "Tiny dark gray bill" },
      { part: "flank", text: "Gray sides on a very small body" },
    ],
  },
};
