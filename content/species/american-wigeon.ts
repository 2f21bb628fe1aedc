import type { Species } from "./types";

export const americanWigeon: Species = {
  nicknames: ["baldpate", "cotton top", "cotton head", "widgeon", "zin zin", "robber", "poacher"],
  size: { lengthCm: [42, 59], wingspanCm: [76, 91], weightG: [512, 1330] },
  habitat: "Shallow lakes, marshes and bays. Grazes in wet pasture and short crops.",
  flight: "Fast, twisting, tight flocks. Shows a clean white belly and a pointed tail.",
  voice: "The drake whistles three airy notes, the middle one highest. The hen growls.",
  wing: "Green and black patch. The shoulder is white on adult drakes, gray-brown with pale edges on hens.",
  autumn:
    "Early drakes look like rusty hens, but adults keep the white shoulder. Young drakes have a mottled shoulder.",
  marks: {
    drake: [
      { part: "head", text: "White crown over a green eye patch" },
      { part: "wing", text: "Big white shoulder patch" },
      { part: "bill", text: "Short blue-gray bill with a black tip" },
      { part: "flank", text: "Pinkish-brown sides ahead of a black rear" },
    ],
    hen: [
      { part: "bill", text: "Short blue-gray bill with a black tip" },
      { part: "head", text: "Round, speckled gray head with a dark smudge at the eye" },
      { part: "flank", text: "Rusty sides, sharply set off from a white belly" },
      { part: "wing", text: "Gray-brown shoulder with pale feather edges" },
    ],
  },
};
