import type { Species } from "./types";

export const brant: Species = {
  nicknames: ["black brant", "Atlantic brant", "brent", "sea goose"],
  size: { lengthCm: [55, 66], wingspanCm: [106, 121], weightG: [880, 2200] },
  habitat: "Shallow salt bays and estuaries with eelgrass.",
  flight: "Fast for a goose, in low, wavering lines and bunches.",
  voice: "A soft, rolling, throaty crronk.",
  wing: "Dark gray-brown and pointed. Young birds have pale feather tips that form thin bars.",
  autumn:
    "Young birds have pale wing bars and little or no necklace. Atlantic birds are pale-bellied and Pacific birds dark-bellied.",
  marks: {
    adult: [
      { part: "breast", text: "Black head, neck and breast, with no chinstrap" },
      { part: "neck", text: "Small white necklace" },
      { part: "stern", text: "Bright white rear end" },
      { part: "bill", text: "Short black bill" },
    ],
    juvenile: [
      { part: "breast", text: "Sooty head, neck and breast, with no chinstrap" },
      { part: "wing", text: "Thin whitish bars across the folded wing" },
      { part: "neck", text: "Necklace faint or missing" },
      { part: "stern", text: "White rear end" },
    ],
  },
};
