import type { Species } from "./types";

export const lesserScaup: Species = {
  nicknames: ["bluebill", "broadbill", "dos gris", "little bluebill", "blackhead"],
  size: { lengthCm: [38, 48], wingspanCm: [68, 78], weightG: [454, 1089] },
  habitat: "Lakes, reservoirs, big rivers and sheltered bays, often in large rafts.",
  flight: "Fast, tight, restless flocks. Shows a short white wing stripe.",
  voice: "Mostly silent in autumn. The hen gives a rough purr.",
  wing: "The white stripe stops at the bend of the wing and turns gray on the outer flight feathers.",
  autumn:
    "Young birds are brown, often with little white on the face; drakes turn gray-backed in winter. Trust the wing stripe, not head gloss.",
  marks: {
    drake: [
      { part: "wing", text: "White stripe stops halfway out, then turns gray" },
      { part: "head", text: "Dark head with a small peak at the rear" },
      { part: "bill", text: "Blue bill with a narrow black nail at the tip" },
      { part: "back", text: "Barred gray back over whitish sides" },
    ],
    hen: [
      { part: "wing", text: "White stripe stops halfway out, then turns gray" },
      { part: "face", text: "Sharp white patch around the base of the bill" },
      { part: "head", text: "Dark brown head with a small rear peak and a yellowish eye" },
      { part: "bill", text: "Blue-gray bill with a narrow black nail at the tip" },
    ],
  },
};
