import type { Species } from "./types";

export const surfScoter: Species = {
  nicknames: ["skunkhead", "skunkhead coot", "surfie", "sea coot", "coot"],
  size: { lengthCm: [48, 60], wingspanCm: [76, 77], weightG: [900, 1293] },
  habitat: "Ocean surf and coastal bays. A few stop on large lakes.",
  flight: "Low over the waves in bunches and ragged lines, with whistling wings.",
  voice: "Mostly silent. Sometimes a low gurgle or croak.",
  wing: "All dark above and below, with no white patch.",
  autumn:
    "Young birds look like hens with whitish bellies and no nape patch. Young drakes gain bill color through winter.",
  marks: {
    drake: [
      { part: "head", text: "White patches on the forehead and nape" },
      { part: "bill", text: "Swollen orange and white bill with a black spot" },
      { part: "wing", text: "All-black wing" },
      { part: "eye", text: "White eye" },
    ],
    hen: [
      { part: "face", text: "Two pale face patches, the front one upright" },
      { part: "wing", text: "Dark wing with no white" },
      { part: "bill", text: "Heavy dark wedge of a bill, unfeathered at the sides" },
      { part: "head", text: "Dark, flat cap, often with a pale nape" },
    ],
  },
};
