import type { Species } from "./types";

export const gadwall: Species = {
  nicknames: ["gray duck", "grey duck", "gad", "gaddy", "gaddie", "black butt"],
  size: { lengthCm: [46, 56], wingspanCm: [78, 90], weightG: [550, 1000] },
  habitat: "Weedy marshes, ponds, reservoirs and brackish coastal marsh.",
  flight: "Small, tight flocks on a direct line. The white belly and white wing square show well.",
  voice: "The drake gives a short, nasal burp. The hen's quack is higher and more nasal than a mallard's.",
  wing: "White square at the rear, close to the body, beside black. Drakes add chestnut on the shoulder.",
  autumn:
    "Early drakes look like hens, but adults keep the chestnut shoulder. Young hens may show only a little white in the wing.",
  marks: {
    drake: [
      { part: "stern", text: "Black rear end on a gray body" },
      { part: "wing", text: "White wing square, with black and chestnut" },
      { part: "head", text: "Puffy gray-brown head with a steep forehead" },
      { part: "bill", text: "Slim black bill" },
    ],
    hen: [
      { part: "wing", text: "White square at the rear of the wing, and no blue" },
      { part: "bill", text: "Thin bill, dark on top with even orange sides" },
      { part: "head", text: "Plain, blocky head with a steep forehead" },
      { part: "feet", text: "Yellow legs" },
    ],
  },
};
