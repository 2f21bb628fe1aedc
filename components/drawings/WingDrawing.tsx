import type { ReactElement } from "react";
import { hasWingDrawing } from "@duck/core/drawings/wing";
import { wingOf } from "@/content/plumage/wings";
import type { SpeciesId, View } from "@/content/roster";
import WingPlate from "./WingPlate";

export default function WingDrawing({ id, view }: { id: SpeciesId; view: View }): ReactElement | null {
  return hasWingDrawing(id) ? <WingPlate wing={wingOf(id, view)} /> : null;
}
