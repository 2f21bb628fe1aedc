import type { Species } from "./types";

export const woodDuck: Species = {
  nicknames: ["woodie", "woody", "squealer", "summer duck", "acorn duck"],
  size: { lengthCm: [47, 54], wingspanCm: [66, 73], weightG: [454, 862] },
  habitat: "Wooded swamps, creeks, beaver ponds and flooded timber.",
  flight: "Fast through the trees, head up and bill down, with a long, square tail.",
  voice: "The hen squeals a rising oo-eek as she flushes. The drake gives a thin, rising whistle.",
  wing: "Dark, glossy blue with a thin white rear edge. The outer flight feathers are edged in silver.",
  autumn: "Early drakes are gray-brown like hens but keep the red eye, reddish bill and white throat straps.",
  marks: {
    drake: [
      { part: "head", text: "Swept-back green crest with white lines" },
      { part: "face", text: "White throat with two straps up the cheek" },
      { part: "bill", text: "Red bill base and red eye" },
      { part: "breast", text: "Chestnut breast against buff sides" },
    ],
    hen: [
      { part: "eye", text: "White teardrop around the eye" },
      { part: "head", text: "Gray head with a short, swept-back crest" },
      { part: "flank", text: "Brown sides with pale spots" },
      { part: "tail", text: "Long, square, dark tail" },
    ],
  },
};
