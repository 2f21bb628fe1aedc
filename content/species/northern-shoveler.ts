import type { Species } from "./types";

export const northernShoveler: Species = {
  nicknames: [
    "spoonie",
    "spoonbill",
    "spoon",
    "Hollywood",
    "smiley",
    "smiling mallard",
    "boot lip",
    "shoveller",
    "neighbor's mallard",
  ],
  size: { lengthCm: [44, 51], wingspanCm: [69, 84], weightG: [400, 820] },
  habitat: "Shallow, muddy marshes, ponds and flooded fields, where it sifts the surface.",
  flight: "Steady and direct. The big bill makes it look front-heavy, and the wings rattle on takeoff.",
  voice: "The drake gives a low, nasal took-took. The hen has a short, wheezy quack.",
  wing: "Blue shoulder, white bar and green patch, all grayer and duller on hens.",
  autumn:
    "Many drakes stay blotchy into winter, some with a pale face crescent. The spoon bill and yellow eye give them away.",
  marks: {
    drake: [
      { part: "bill", text: "Huge black spoon-shaped bill" },
      { part: "flank", text: "Chestnut sides behind a white breast" },
      { part: "head", text: "Dark green head with a yellow eye" },
      { part: "wing", text: "Powder-blue shoulder" },
    ],
    hen: [
      { part: "bill", text: "Huge spoon-shaped bill with orange edges" },
      { part: "wing", text: "Gray-blue shoulder" },
      { part: "feet", text: "Bright orange legs" },
      { part: "flank", text: "Brown body with broad buff feather edges" },
    ],
  },
};
