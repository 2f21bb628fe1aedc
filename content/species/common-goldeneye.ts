import type { Species } from "./types";

export const commonGoldeneye: Species = {
  nicknames: ["whistler", "cobhead", "garrot"],
  size: { lengthCm: [40, 51], wingspanCm: [77, 83], weightG: [600, 1300] },
  habitat: "Cold lakes, big rivers and coastal bays. Arrives late, often just ahead of the ice.",
  flight: "Fast, in small flocks. The wings make a loud whistle.",
  voice: "Mostly silent apart from its wings. Courting drakes give a buzzy peent.",
  wing: "A big white inner patch: unbroken on drakes, crossed by one or two dark lines on hens.",
  autumn:
    "Young drakes look like large hens, and the face spot grows in through winter. Young hens have all-dark bills.",
  marks: {
    drake: [
      { part: "face", text: "Round white spot between the bill and the golden eye" },
      { part: "head", text: "Peaked, green-black head" },
      { part: "flank", text: "White breast and sides" },
      { part: "back", text: "Mostly white shoulders with thin black lines" },
    ],
    hen: [
      { part: "bill", text: "Mostly black bill, usually with a yellow tip" },
      { part: "head", text: "Triangular chocolate head with a sloping forehead" },
      { part: "eye", text: "Pale yellow eye" },
      { part: "flank", text: "Gray body below a white collar" },
    ],
  },
};
