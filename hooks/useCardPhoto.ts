import type { FlashCard } from "@duck/core/cards/card";
import { photosOf, type Credit } from "@/lib/media/bundled";
import { useDeckPhotos } from "./useDeckPhotos";

export type CardPhoto = { source: number | { uri: string }; credit: Credit };

/** Each turn gives the card's next photo, the deck's first because the Guide has not shown them. */
export function useCardPhoto({ id, view }: FlashCard, turn: number): CardPhoto | undefined {
  const photos: CardPhoto[] = [
    ...useDeckPhotos()
      .filter((photo) => photo.species === id && photo.view === view)
      .map(({ uri, credit }) => ({ source: { uri }, credit })),
    ...photosOf(id)
      .filter((photo) => photo.view === view && !photo.doubtful)
      .map(({ asset, credit }) => ({ source: asset, credit })),
  ];
  return photos[turn % photos.length];
}
