import { Image } from "expo-image";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import type { FlashCard } from "@duck/core/cards/card";
import BirdDrawing from "@/components/drawings/BirdDrawing";
import Badge from "@/components/ui/Badge";
import type { CardPhoto } from "@/hooks/useCardPhoto";
import { useTw } from "@/hooks/useTheme";

type Props = { card: FlashCard; photo?: CardPhoto; label?: string; onShown?(): void };

/** Names the bird only when given a `label`. A missing or unreadable photo gives way to the drawing. */
export default function CardPicture({ card, photo, label = "a bird to name", onShown }: Props): ReactElement {
  const tw = useTw();
  const [unreadable, setUnreadable] = useState(false);
  const drawn = !photo || unreadable;

  useEffect(() => {
    if (drawn) onShown?.();
  }, [drawn, onShown]);

  return (
    <View
      accessible
      role="img"
      aria-label={`${drawn ? "Drawing" : "Photo"} of ${label}`}
      style={[tw`w-full rounded-2xl overflow-hidden bg-fill`, { aspectRatio: 3 / 2 }]}
    >
      {drawn ? (
        <>
          <BirdDrawing id={card.id} view={card.view} />
          <View style={tw`absolute left-2 bottom-2`}>
            <Badge text="Drawing" />
          </View>
        </>
      ) : (
        <Image
          source={photo.source}
          accessibilityLabel=""
          contentFit="contain"
          loading="eager"
          onLoad={onShown}
          onError={() => setUnreadable(true)}
          style={tw`flex-1`}
        />
      )}
    </View>
  );
}
