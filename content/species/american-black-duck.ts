import type { Species } from "./types";

export const americanBlackDuck: Species = {
  nicknames: ["black mallard", "blackie", "redleg", "dusky duck"],
  size: { lengthCm: [54, 59], wingspanCm: [88, 95], weightG: [720, 1640] },
  habitat: "Salt marshes, tidal creeks, beaver ponds and wooded swamps of the East.",
  flight: "Like a mallard, but very dark, with flashing white underwings. Wary; often in pairs.",
  voice: "Like a mallard: loud quacks from the hen, a low rasp from the drake.",
  wing: "Violet patch edged in black. No white bar in front, and at most a thin white line behind.",
  autumn:
    "Looks much the same all year. Young birds have streakier breasts. Green on the head or a white front wing bar suggests a mallard hybrid.",
  marks: {
    drake: [
      { part: "flank", text: "Sooty body, far darker than the head" },
      { part: "wing", text: "Violet wing patch with no white bar in front" },
      { part: "bill", text: "Plain yellow or greenish-yellow bill" },
      { part: "feet", text: "Red-orange legs" },
    ],
    hen: [
      { part: "wing", text: "Violet wing patch with no white bar in front" },
      { part: "flank", text: "Sooty body, far darker than the head" },
      { part: "bill", text: "Dull olive bill, often with dark marks" },
      { part: "face", text: "Gray-brown face and finely streaked throat" },
    ],
  },
};
