import type { Species } from "./types";

export const longTailedDuck: Species = {
  nicknames: ["longtail", "cockawee", "southerly"],
  hiddenNicknames: ["oldsquaw"],
  size: { lengthCm: [38, 60], wingspanCm: [71, 72], weightG: [500, 1100] },
  habitat: "Open ocean, deep bays and the Great Lakes.",
  flight: "Low and fast, tilting from side to side. Dark wings stand out against a pale body.",
  voice: "Noisy. Drakes yodel a far-carrying ow-owdle-ow.",
  wing: "All dark above and below, with no white patch.",
  autumn:
    "Turns from mostly dark in summer to mostly white by late autumn. Young drakes lack the long tail but show pink on the bill.",
  marks: {
    drake: [
      { part: "tail", text: "Long, thin black tail streamers" },
      { part: "face", text: "White head with a big dark cheek patch in winter" },
      { part: "bill", text: "Stubby black bill with a pink band" },
      { part: "wing", text: "All-dark wing" },
    ],
    hen: [
      { part: "face", text: "Whitish face with a dark crown and a dark cheek smudge" },
      { part: "wing", text: "All-dark wing" },
      { part: "flank", text: "Whitish sides and belly under a brown back" },
      { part: "bill", text: "Stubby gray bill" },
    ],
  },
};
