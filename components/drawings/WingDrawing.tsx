import type { ReactElement } from "react";
import { drawWing, hasWingDrawing, WING_VIEW_BOX } from "@duck/core/drawings/wing";
import { wingOf } from "@/content/plumage/wings";
import type { SpeciesId, View } from "@/content/roster";
import Plate from "./Plate";

export default function WingDrawing({ id, view }: { id: SpeciesId; view: View }): ReactElement | null {
  return hasWingDrawing(id) ? <Plate viewBox={WING_VIEW_BOX} strokes={drawWing(wingOf(id, view))} /> : null;
}
