import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { nameOf, type FlashCard } from "@duck/core/cards/card";
import { VIEW_LABELS } from "@duck/core/guide/views";
import Row from "@/components/ui/Row";
import { ROSTER } from "@/content/roster";
import { useCardPhoto } from "@/hooks/useCardPhoto";
import { useTw } from "@/hooks/useTheme";
import { useTextScale } from "@/lib/platform/textSize";
import CardPicture from "./CardPicture";

/** Opens the card's page in the Guide. Large text takes the picture's room. */
export default function BirdRow({ card }: { card: FlashCard }): ReactElement {
  const tw = useTw();
  const { id, view } = card;
  const photo = useCardPhoto(card, 0);
  const roomy = useTextScale() < 1.4;
  return (
    <Row
      title={ROSTER[id].name}
      detail={VIEW_LABELS[view]}
      leading={
        roomy && (
          <View style={tw`w-28`}>
            <CardPicture card={card} photo={photo} label={nameOf(card)} />
          </View>
        )
      }
      onPress={() => router.push(`/species/${id}?view=${view}`)}
    />
  );
}
