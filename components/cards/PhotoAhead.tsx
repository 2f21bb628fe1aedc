import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { FlashCard } from "@duck/core/cards/card";
import { useCardPhoto } from "@/hooks/useCardPhoto";
import { useTw } from "@/hooks/useTheme";

type Props = { card: FlashCard; turn: number };

/** Loads the next card's photo out of sight. `Image.prefetch` takes only addresses, not bundled photos. */
export default function PhotoAhead({ card, turn }: Props): ReactElement | null {
  const tw = useTw();
  const photo = useCardPhoto(card, turn);
  if (!photo) return null;
  return (
    <View aria-hidden style={tw`absolute w-px h-px opacity-0 overflow-hidden`}>
      <Image source={photo.source} accessibilityLabel="" loading="eager" style={tw`flex-1`} />
    </View>
  );
}
