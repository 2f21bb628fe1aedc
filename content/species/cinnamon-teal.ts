import type { Species } from "./types";

export const cinnamonTeal: Species = {
  nicknames: ["rocket", "cinny", "red teal"],
  size: { lengthCm: [36, 43], wingspanCm: [56, 56], weightG: [280, 500] },
  habitat: "Shallow, reedy marshes and alkaline ponds of the West.",
  flight: "Quick and low like a blue-winged teal, usually in pairs or small groups.",
  voice: "The drake gives a dry, low chatter. The hen has a soft quack.",
  wing: "The same as a blue-winged teal's: powder-blue shoulder, with a white bar and green patch on drakes.",
  autumn:
    "Drakes can look like warm-toned hens until January, but adults keep the red eye. Hens and young often cannot be told from blue-winged teal.",
  marks: {
    drake: [
      { part: "flank", text: "Deep cinnamon-red head and body" },
      { part: "eye", text: "Red eye" },
      { part: "wing", text: "Powder-blue shoulder, white bar and green patch" },
      { part: "bill", text: "Long black bill" },
    ],
    hen: [
      { part: "face", text: "Plain, warm brown face with only a faint eye line" },
      { part: "bill", text: "Long dark bill, slightly wider at the tip" },
      { part: "wing", text: "Powder-blue shoulder, like a blue-winged teal's" },
      { part: "flank", text: "Warm brown, softly mottled body" },
    ],
  },
};
