import type { Species } from "./types";

export const blackScoter: Species = {
  nicknames: ["butterbill", "common scoter", "sea coot", "coot"],
  size: { lengthCm: [43, 55], wingspanCm: [71, 71], weightG: [950, 1100] },
  habitat: "Coastal waters, often off rocky shores. A few stop on large lakes.",
  flight: "Low, in lines and bunches. Silvery flight feathers flash from below.",
  voice: "The most vocal scoter. Drakes give a long, mournful whistle.",
  wing: "Plain dark above. Below, the flight feathers are silvery gray.",
  autumn: "Young birds look like hens with pale bellies. Young drakes gain yellow on the bill through winter.",
  marks: {
    drake: [
      { part: "bill", text: "Butter-yellow knob on a black bill" },
      { part: "head", text: "Round, all-black head" },
      { part: "wing", text: "No white on the wing or body" },
    ],
    hen: [
      { part: "face", text: "Whole cheek pale under a dark cap" },
      { part: "bill", text: "Small, dark bill with no swelling" },
      { part: "wing", text: "Dark wing with no white" },
      { part: "flank", text: "Sooty brown body" },
    ],
  },
};
