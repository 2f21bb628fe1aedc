import type { Species } from "./types";

export const trumpeterSwan: Species = {
  nicknames: ["trumpeter"],
  size: { lengthCm: [138, 180], wingspanCm: [185, 250], weightG: [7000, 13600] },
  habitat: "Marshes, lakes, ice-free rivers and farm fields.",
  flight: "Very large, with slow, deep beats. Usually in pairs or family groups.",
  voice: "A deep, nasal bugle, like an old car horn.",
  wing: "All white, with no black tip.",
  autumn: "Young birds stay sooty gray into spring, with a pink middle to a black-based bill.",
  marks: {
    adult: [
      { part: "bill", text: "Long, straight, all-black bill with no yellow spot" },
      { part: "eye", text: "Broad black skin takes in the eye" },
      { part: "neck", text: "Very long neck on a huge body" },
      { part: "wing", text: "All-white wing with no black tip" },
    ],
    juvenile: [
      { part: "bill", text: "Long, straight bill, pink in the middle and black at the base" },
      { part: "back", text: "Sooty gray body all winter" },
      { part: "eye", text: "Broad dark skin meets the eye" },
      { part: "wing", text: "No black wingtips" },
    ],
  },
};
