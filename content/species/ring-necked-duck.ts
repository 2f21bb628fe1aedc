import type { Species } from "./types";

export const ringNeckedDuck: Species = {
  nicknames: ["ringneck", "ringbill", "ringer", "blackjack", "jack"],
  size: { lengthCm: [39, 46], wingspanCm: [62, 63], weightG: [490, 910] },
  habitat: "Small wooded ponds, weedy lakes and shallow freshwater marshes.",
  flight: "Small, fast flocks that drop straight in with little circling.",
  voice: "Mostly silent in autumn. The hen gives a low, purring growl.",
  wing: "Dark shoulder with a pearl-gray stripe along the rear. Never a bold white stripe.",
  autumn: "Early drakes are blackish-brown with brown sides and a yellow eye. The bill ring is faint on young birds.",
  marks: {
    drake: [
      { part: "back", text: "Black back over gray sides" },
      { part: "flank", text: "White spur between the breast and the side" },
      { part: "bill", text: "Bold white ring behind a black bill tip" },
      { part: "head", text: "Peaked black head" },
    ],
    hen: [
      { part: "head", text: "Peaked dark crown over a gray face" },
      { part: "eye", text: "White eye ring around a dark eye" },
      { part: "wing", text: "Gray wing stripe, not white" },
      { part: "bill", text: "Pale band near the bill tip, often faint in early autumn" },
    ],
  },
};
