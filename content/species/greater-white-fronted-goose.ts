import type { Species } from "./types";

export const greaterWhiteFrontedGoose: Species = {
  nicknames: ["speck", "specklebelly", "bar belly", "tar belly", "whitefront", "laughing goose", "dark goose"],
  size: { lengthCm: [64, 81], wingspanCm: [130, 165], weightG: [1930, 3310] },
  habitat: "Rice and grain fields, wet prairie and shallow marshes.",
  flight: "Vs and lines. Slimmer-winged and more agile than a Canada goose.",
  voice: "A high, laughing yelp of two or three notes.",
  wing: "Gray-brown with a grayer shoulder and dark flight feathers.",
  autumn: "Young birds have no belly bars and little or no white on the face. Their legs are already yellow-orange.",
  marks: {
    adult: [
      { part: "face", text: "White band around the base of the bill" },
      { part: "belly", text: "Uneven black bars across the belly" },
      { part: "feet", text: "Orange legs" },
      { part: "bill", text: "Pinkish-orange bill" },
    ],
    juvenile: [
      { part: "feet", text: "Yellow-orange legs" },
      { part: "bill", text: "Pale, dull yellow-pink bill" },
      { part: "belly", text: "Plain pale belly with no black bars" },
      { part: "face", text: "Brown face with little or no white" },
    ],
  },
};
