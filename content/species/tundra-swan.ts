import type { Species } from "./types";

export const tundraSwan: Species = {
  nicknames: ["whistling swan", "whistler"],
  size: { lengthCm: [115, 150], wingspanCm: [168, 211], weightG: [3400, 9600] },
  habitat: "Large shallow lakes, estuaries and flooded fields.",
  flight: "Lines and Vs, with the long neck straight out and slow, strong beats.",
  voice: "A high, mellow, hooting bark, like distant geese.",
  wing: "All white, with no black tip.",
  autumn: "Young birds are pale gray with pinkish bills, and whiten through winter. Some adults lack the yellow spot.",
  marks: {
    adult: [
      { part: "face", text: "Small yellow spot in front of the eye, on most birds" },
      { part: "eye", text: "Eye stands almost clear of the black bill skin" },
      { part: "bill", text: "Black bill with a slightly dished top" },
      { part: "wing", text: "All-white wing with no black tip" },
    ],
    juvenile: [
      { part: "bill", text: "Pinkish, slightly dished bill, usually pink to the base" },
      { part: "eye", text: "Eye stands almost clear of the bill" },
      { part: "neck", text: "Pale gray head and neck, whitening by midwinter" },
      { part: "wing", text: "No black wingtips" },
    ],
  },
};
