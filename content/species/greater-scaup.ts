import type { Species } from "./types";

export const greaterScaup: Species = {
  nicknames: ["bluebill", "broadbill", "dos gris", "big bluebill", "blackhead"],
  size: { lengthCm: [39, 56], wingspanCm: [71, 84], weightG: [726, 1360] },
  habitat: "Big open water: coastal bays, estuaries and the Great Lakes.",
  flight: "Fast, tight flocks, often low over the water. Shows a long white wing stripe.",
  voice: "Mostly silent in autumn. The hen gives a harsh, low growl.",
  wing: "The white stripe runs past the bend of the wing, well into the outer flight feathers.",
  autumn:
    "Young birds are brown, often with little white on the face; drakes turn gray-backed in winter. Trust the wing stripe, not head gloss.",
  marks: {
    drake: [
      { part: "wing", text: "White stripe runs well into the outer flight feathers" },
      { part: "head", text: "Rounded dark head, highest near the front" },
      { part: "bill", text: "Broad blue bill with a wide black nail at the tip" },
      { part: "back", text: "Pale gray back over white sides" },
    ],
    hen: [
      { part: "wing", text: "White stripe runs well into the outer flight feathers" },
      { part: "face", text: "Sharp white patch around the base of the bill" },
      { part: "head", text: "Rounded brown head with a yellow eye" },
      { part: "bill", text: "Broad blue-gray bill with a wide black nail at the tip" },
    ],
  },
};
