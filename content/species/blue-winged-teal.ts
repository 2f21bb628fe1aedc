import type { Species } from "./types";

export const blueWingedTeal: Species = {
  nicknames: ["rocket", "bluewing", "BWT", "summer teal"],
  size: { lengthCm: [36, 41], wingspanCm: [56, 62], weightG: [230, 545] },
  habitat: "Shallow, weedy ponds, marsh edges and rice fields. Among the first ducks to head south.",
  flight: "Small, tight flocks dart low and fast, flashing pale blue shoulders.",
  voice: "The drake gives thin, high peeps. The hen has a short, nasal quack.",
  wing: "Powder-blue shoulder. Drakes have a broad white bar and a green patch; hens a broken bar and a dark patch.",
  autumn:
    "Nearly all look like hens in September and October. A solid white bar behind the blue shoulder marks a drake.",
  marks: {
    drake: [
      { part: "face", text: "White crescent on a slate-blue head" },
      { part: "wing", text: "Powder-blue shoulder, white bar and green patch" },
      { part: "stern", text: "White hip patch ahead of a black rear" },
      { part: "flank", text: "Buff body with round black spots" },
    ],
    hen: [
      { part: "wing", text: "Powder-blue shoulder on a small duck" },
      { part: "face", text: "Pale spot behind the bill, dark eye line and broken white eye ring" },
      { part: "bill", text: "Dark bill with no spoon tip" },
      { part: "feet", text: "Dull yellowish legs" },
    ],
  },
};
