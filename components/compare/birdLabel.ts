import type { Bird } from "@duck/core/guide/compareRows";
import { VIEW_LABELS } from "@duck/core/guide/views";
import { ROSTER } from "@/content/roster";

export function birdLabel({ id, view }: Bird): string {
  return `${ROSTER[id].name} ${VIEW_LABELS[view].toLowerCase()}`;
}
