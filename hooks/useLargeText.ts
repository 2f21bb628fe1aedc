import { useTextScale } from "@/lib/platform/textSize";

/** Whether the reader's text is too large for things to sit side by side. */
export function useLargeText(): boolean {
  return useTextScale() > 1.3;
}
