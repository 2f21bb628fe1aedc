import type { Species } from "./types";

export const mottledDuck: Species = {
  nicknames: ["black mallard", "Florida duck", "Florida mallard", "summer mallard", "dusky duck"],
  size: { lengthCm: [47, 57], wingspanCm: [80, 87], weightG: [699, 1241] },
  habitat: "Coastal marshes, wet prairie and rice fields of the Gulf Coast and Florida, all year.",
  flight: "Like a dark mallard with white underwings. Usually low, in pairs or small groups.",
  voice: "Like a mallard: loud quacks from the hen, a low rasp from the drake.",
  wing: "Blue-green to violet patch edged in black, with thin white lines or none.",
  autumn:
    "Looks much the same all year. White in the tail, a curled tail feather or bold white wing bars suggest a mallard hybrid.",
  marks: {
    drake: [
      { part: "face", text: "Plain buff cheek and throat, with a black spot at the corner of the mouth" },
      { part: "bill", text: "Bright yellow to olive bill" },
      { part: "flank", text: "Dark brown body with warm buff feather edges" },
      { part: "wing", text: "Blue-green wing patch without bold white bars" },
    ],
    hen: [
      { part: "face", text: "Plain buff cheek and throat, usually with a dark spot at the corner of the mouth" },
      { part: "wing", text: "Blue-green wing patch without bold white bars" },
      { part: "bill", text: "Dull orange bill with dark spots" },
      { part: "tail", text: "Dark tail with no white edges" },
    ],
  },
};
