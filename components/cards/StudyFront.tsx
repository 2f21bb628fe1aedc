import type { ReactElement } from "react";
import type { FlashCard } from "@duck/core/cards/card";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import type { CardPhoto } from "@/hooks/useCardPhoto";
import { useTw } from "@/hooks/useTheme";
import CardPicture from "./CardPicture";

type Props = { card: FlashCard; photo?: CardPhoto; onFlip(): void };

export default function StudyFront({ card, photo, onFlip }: Props): ReactElement {
  const tw = useTw();
  return (
    <Tap
      label="Flip the card"
      onPress={onFlip}
      style={tw`grow justify-center gap-1 p-1.5 pb-4 rounded-2xl bg-card border border-line`}
    >
      <CardPicture card={card} photo={photo} />
      <Text kind="heading" style={tw`pt-3 text-center`}>
        Which bird is this?
      </Text>
      <Text kind="small" tone="muted" style={tw`text-center`}>
        Name it, then tap to flip.
      </Text>
    </Tap>
  );
}
