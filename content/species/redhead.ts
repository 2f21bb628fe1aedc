import type { Species } from "./types";

export const redhead: Species = {
  nicknames: ["pochard", "fiddler"],
  size: { lengthCm: [42, 54], wingspanCm: [74, 84], weightG: [630, 1500] },
  habitat: "Large lakes, reservoirs and prairie marshes. Winters in big rafts on shallow coastal lagoons.",
  flight: "Fast, with rapid beats, in shifting flocks that look hurried.",
  voice: "Mostly silent in autumn. Courting drakes meow like a cat; hens give a harsh grunt.",
  wing: "Gray, with a paler gray stripe along the rear. Never a bold white stripe.",
  autumn: "Early and young drakes are brownish with a dull red head. The eye is yellow on drakes and dark on hens.",
  marks: {
    drake: [
      { part: "head", text: "Round red head with a yellow eye" },
      { part: "bill", text: "Blue-gray bill with a pale band and black tip" },
      { part: "back", text: "Smoke-gray back and sides" },
      { part: "breast", text: "Black breast" },
    ],
    hen: [
      { part: "head", text: "Round, evenly tawny head, the same tone as the body" },
      { part: "wing", text: "Pale gray wing stripe, not white" },
      { part: "bill", text: "Slate bill with a faint band and black tip" },
      { part: "face", text: "Soft buff area behind the bill, with no sharp edge" },
    ],
  },
};
