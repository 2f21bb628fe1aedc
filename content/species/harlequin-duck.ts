import type { Species } from "./types";

export const harlequinDuck: Species = {
  nicknames: ["harley", "rock duck", "lords and ladies"],
  size: { lengthCm: [38, 43], wingspanCm: [56, 66], weightG: [500, 726] },
  habitat: "Surf-beaten rocky coasts in winter, fast mountain streams in summer.",
  flight: "Low and fast in small, tight groups. Looks all dark at a distance.",
  voice: "Mouse-like squeaks.",
  wing: "Drakes have a dark, glossy blue patch and a few white spots. Hens are plain brown, with no white.",
  autumn: "Early and young drakes look like hens, with traces of the white collar and breast bar.",
  marks: {
    drake: [
      { part: "breast", text: "Slate-blue body with bold white bars" },
      { part: "face", text: "White crescent before the eye and a round ear spot" },
      { part: "flank", text: "Chestnut sides" },
      { part: "bill", text: "Small gray bill" },
    ],
    hen: [
      { part: "face", text: "Round white ear spot, with pale patches in front of the eye" },
      { part: "wing", text: "Plain dark wing with no white" },
      { part: "bill", text: "Small, stubby gray bill" },
      { part: "head", text: "Round head with a steep forehead" },
    ],
  },
};
