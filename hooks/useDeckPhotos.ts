import type { DeckPhoto } from "@/lib/deck/state";
import { useDeck } from "@/stores/deck";

const NONE: DeckPhoto[] = [];

/** The downloaded deck's photos. Empty unless a whole deck is on this device. */
export function useDeckPhotos(): DeckPhoto[] {
  return useDeck((state) => state.ready?.photos ?? NONE);
}
