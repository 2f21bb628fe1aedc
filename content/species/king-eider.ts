import type { Species } from "./types";

export const kingEider: Species = {
  nicknames: ["king"],
  size: { lengthCm: [50, 70], wingspanCm: [86, 102], weightG: [900, 2200] },
  habitat: "Arctic seas and cold, deep coastal water. Strays join common eider flocks.",
  flight: "Heavy but quicker than a common eider, with a shorter neck. Flocks fly abreast.",
  voice: "Drakes give a soft, wavering coo. Hens grunt and croak.",
  wing: "Drakes have a white shoulder patch on a black wing. Hens are brown, with two thin white bars.",
  autumn: "Young drakes are dark brown with a pale breast and a dull orange bill without the shield.",
  marks: {
    drake: [
      { part: "bill", text: "Orange shield above a red bill" },
      { part: "head", text: "Pale blue crown and green cheek" },
      { part: "back", text: "Black back with two small sails" },
      { part: "stern", text: "Round white hip patch" },
    ],
    hen: [
      { part: "flank", text: "Dark crescents and Vs on the sides, not straight bars" },
      { part: "bill", text: "Short dark bill with an upturned smile line" },
      { part: "head", text: "Rounded, rusty-brown head" },
    ],
  },
};
