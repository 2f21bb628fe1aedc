import type { Species } from "./types";

export const commonEider: Species = {
  nicknames: ["eider", "sea duck", "wamp"],
  size: { lengthCm: [50, 71], wingspanCm: [80, 110], weightG: [810, 3040] },
  habitat: "Rocky coasts, ledges and mussel beds in cold seas.",
  flight: "Heavy and steady, in long lines just over the waves.",
  voice: "Drakes give a ghostly, cooing moan. Hens make hoarse croaks.",
  wing: "Drakes have a white shoulder and black flight feathers. Hens are brown, usually with two thin white bars.",
  autumn: "Early and young drakes are patchy dark brown and white. Go by the long, sloping bill.",
  marks: {
    drake: [
      { part: "back", text: "White back over black sides" },
      { part: "head", text: "Black cap on a white head, with a pale green nape" },
      { part: "bill", text: "Long wedge bill with lobes running toward the eye" },
      { part: "breast", text: "White breast, often washed with pink" },
    ],
    hen: [
      { part: "flank", text: "Straight, upright dark bars on the sides" },
      { part: "bill", text: "Long wedge bill, feathered to the nostril" },
      { part: "head", text: "Flat, sloping forehead on a very large duck" },
    ],
  },
};
