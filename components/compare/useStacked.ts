import { useTextScale } from "@/lib/platform/textSize";

/** Large text leaves no room for two columns, so the second bird goes under the first. */
export function useStacked(): boolean {
  return useTextScale() > 1.3;
}
