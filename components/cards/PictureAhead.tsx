import { Image } from "expo-image";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import type { FlashCard } from "@duck/core/cards/card";
import { useCardPhoto } from "@/hooks/useCardPhoto";
import { sideViewOf } from "@duck/core/drawings/sideView";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useTw } from "@/hooks/useTheme";

type Props = { card: FlashCard; turn: number };

/** Loads the next card's photo out of sight, or works out its drawing. `Image.prefetch` takes only addresses, not bundled photos. */
export default function PictureAhead({ card, turn }: Props): ReactElement | null {
  const tw = useTw();
  const photo = useCardPhoto(card, turn);
  const painted = useAfterPaint();
  useEffect(() => {
    if (painted && !photo) sideViewOf(card.id, card.view);
  }, [painted, photo, card]);

  if (!photo) return null;
  return (
    <View aria-hidden style={tw`absolute w-px h-px opacity-0 overflow-hidden`}>
      <Image source={photo.source} accessibilityLabel="" loading="eager" style={tw`flex-1`} />
    </View>
  );
}
