import type { Species } from "./types";

export const greenWingedTeal: Species = {
  nicknames: ["rocket", "greenwing", "GWT"],
  size: { lengthCm: [31, 39], wingspanCm: [53, 59], weightG: [140, 500] },
  habitat: "Very shallow marshes, mudflats, flooded fields and tidal creeks.",
  flight: "Tiny and quick. Tight flocks twist and turn as one, low over the marsh.",
  voice: "The drake gives a clear, cricket-like peep. The hen has a thin, high quack.",
  wing: "Bright green and black patch with a buff bar in front. The shoulder is gray-brown, never blue.",
  autumn: "Early drakes and young birds look like hens. Most drakes have their colors by November.",
  marks: {
    drake: [
      { part: "head", text: "Chestnut head with a green band behind the eye" },
      { part: "flank", text: "Upright white bar on a gray side" },
      { part: "stern", text: "Butter-yellow patch under the tail" },
      { part: "wing", text: "Green wing patch and no blue shoulder" },
    ],
    hen: [
      { part: "wing", text: "Green wing patch and no blue shoulder" },
      { part: "bill", text: "Small, slim, mostly dark bill" },
      { part: "stern", text: "Pale buff streak beside the tail" },
      { part: "face", text: "Dark eye line on a small, round head" },
    ],
  },
};
