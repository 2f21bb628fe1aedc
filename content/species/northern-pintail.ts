import type { Species } from "./types";

export const northernPintail: Species = {
  nicknames: ["sprig", "bull sprig", "pinny", "pin", "sprigtail", "spike"],
  size: { lengthCm: [51, 76], wingspanCm: [80, 95], weightG: [450, 1360] },
  habitat: "Wide-open shallow marshes, flooded rice and grain fields, and tidal flats.",
  flight: "Slim and graceful, with a long neck and narrow wings. Drops from a height in zigzags.",
  voice: "The drake gives a short, rolling whistle. The hen has a low, hoarse quack.",
  wing: "Green-bronze patch on drakes, dull bronze on hens, with a buff bar in front and a white one behind.",
  autumn:
    "Early drakes are gray-brown and lack the long tail. Look for blue-gray sides on the black bill, and a gray shoulder.",
  marks: {
    drake: [
      { part: "neck", text: "White stripe running up a long neck into a chocolate head" },
      { part: "tail", text: "Long black pin tail" },
      { part: "bill", text: "Black bill with blue-gray sides" },
      { part: "flank", text: "Slim gray body" },
    ],
    hen: [
      { part: "bill", text: "Plain gray bill with no orange" },
      { part: "neck", text: "Long, slim neck and a plain tan head" },
      { part: "wing", text: "Dull bronze wing patch with a white rear edge" },
      { part: "tail", text: "Pointed tail" },
    ],
  },
};
