import { ROSTER, type SpeciesId, type View } from "@/content/roster";

export const VIEW_LABELS: Record<View, string> = {
  drake: "Drake",
  hen: "Hen",
  adult: "Adult",
  juvenile: "Juvenile",
  "blue-morph": "Blue morph",
};

export function isSpeciesId(text: unknown): text is SpeciesId {
  return typeof text === "string" && Object.prototype.hasOwnProperty.call(ROSTER, text);
}

export function sexesLookAlike(id: SpeciesId): boolean {
  return ROSTER[id].views[0] === "adult";
}
