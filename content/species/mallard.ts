import type { Species } from "./types";

export const mallard: Species = {
  nicknames: ["greenhead", "susie", "suzy", "curly tail", "French duck"],
  size: { lengthCm: [50, 65], wingspanCm: [81, 98], weightG: [720, 1580] },
  habitat: "Almost any shallow water: marshes, rivers, ponds, flooded timber and grain fields.",
  flight: "Big and steady, with shallow wingbeats. Circles before landing and jumps straight up.",
  voice: "The hen gives the classic loud, falling quacks. The drake makes a low, reedy rasp.",
  wing: "Blue patch with a white bar in front and behind. The hen's front bar runs on toward the body.",
  autumn:
    "Early drakes can be as brown as hens. Check the bill: plain olive or yellow on a drake, orange with dark blotches on a hen.",
  marks: {
    drake: [
      { part: "head", text: "Glossy green head above a thin white collar" },
      { part: "bill", text: "Plain yellow bill" },
      { part: "breast", text: "Chestnut breast against a pale gray body" },
      { part: "tail", text: "Black curl over a white tail" },
    ],
    hen: [
      { part: "wing", text: "Blue wing patch with a bold white bar on both sides" },
      { part: "bill", text: "Orange bill with a dark saddle" },
      { part: "face", text: "Dark line through the eye" },
      { part: "tail", text: "Whitish tail on a mottled brown body" },
    ],
  },
};
