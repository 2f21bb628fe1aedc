import type { Species } from "./types";

export const whiteWingedScoter: Species = {
  nicknames: ["whitewing", "sea coot", "coot"],
  size: { lengthCm: [48, 60], wingspanCm: [80, 80], weightG: [950, 2128] },
  habitat: "Coastal waters over shellfish beds, and the Great Lakes.",
  flight: "Heavy and direct, in low lines. The white wing patch shows from far off.",
  voice: "Mostly silent. The wings whistle in flight.",
  wing: "Dark, with a big white patch along the rear of the inner wing.",
  autumn: "Young birds look like hens with brighter face spots and paler bellies. All ages have the white wing patch.",
  marks: {
    drake: [
      { part: "wing", text: "Big white wing patch on a black bird" },
      { part: "eye", text: "White comma under the eye" },
      { part: "bill", text: "Orange-pink bill with a black knob" },
      { part: "flank", text: "Dark brownish sides" },
    ],
    hen: [
      { part: "wing", text: "Big white wing patch on a dark brown bird" },
      { part: "face", text: "Two soft, pale oval face spots" },
      { part: "bill", text: "Dark bill, feathered almost to the nostril" },
    ],
  },
};
