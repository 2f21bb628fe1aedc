import type { Species } from "./types";

export const ruddyDuck: Species = {
  nicknames: ["ruddy", "stifftail", "butterball", "booby"],
  size: { lengthCm: [34, 43], wingspanCm: [56, 62], weightG: [300, 850] },
  habitat: "Open ponds, lakes, reservoirs and sheltered bays.",
  flight: "Would rather dive. After a long run it buzzes off low on small wings.",
  voice: "Nearly always silent in autumn. Courting drakes make a bubbling, ticking sound.",
  wing: "Small and plain dark brown, with no patch or stripe.",
  autumn:
    "Drakes are gray-brown with a dark bill all autumn and winter. The chestnut body and sky-blue bill come in spring.",
  marks: {
    drake: [
      { part: "face", text: "Solid white cheek under a dark cap" },
      { part: "tail", text: "Long, stiff tail, often cocked up" },
      { part: "bill", text: "Broad bill: blue in summer, dark gray in autumn" },
      { part: "flank", text: "Chunky body: chestnut in summer, gray-brown in autumn" },
    ],
    hen: [
      { part: "face", text: "One dark line across a pale cheek" },
      { part: "tail", text: "Long, stiff tail, often cocked up" },
      { part: "bill", text: "Broad, dark, scooped bill" },
      { part: "wing", text: "Plain dark wing" },
    ],
  },
};
