import type { ReactElement } from "react";
import { View } from "react-native";
import { nameOf, type FlashCard } from "@duck/core/cards/card";
import { hasWingDrawing } from "@duck/core/drawings/wing";
import { lookalikesOf } from "@duck/core/guide/lookalikes";
import { VIEW_LABELS } from "@duck/core/guide/views";
import PlayCallButton from "@/components/calls/PlayCallButton";
import StudyOnlyLine from "@/components/calls/StudyOnlyLine";
import WingDrawing from "@/components/drawings/WingDrawing";
import CreditLine from "@/components/guide/CreditLine";
import Badge from "@/components/ui/Badge";
import Card from "@/components/ui/Card";
import Heading from "@/components/ui/Heading";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import { ROSTER } from "@/content/roster";
import { SPECIES } from "@/content/species";
import type { CardPhoto } from "@/hooks/useCardPhoto";
import { useTw } from "@/hooks/useTheme";
import { callOf } from "@/lib/media/bundled";
import CardPicture from "./CardPicture";

type Props = { card: FlashCard; photo?: CardPhoto };

export default function StudyBack({ card, photo }: Props): ReactElement {
  const tw = useTw();
  const { id, view } = card;
  const { name } = ROSTER[id];
  const { marks, wing, voice } = SPECIES[id];
  const [lookalike] = lookalikesOf(id, view);
  const section = { level: 3, kind: "label", style: tw`pt-1` } as const;
  return (
    <Card style={tw`p-1.5`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2 px-2.5 pt-2`}>
        <Heading aria-live="polite" style={tw`shrink`}>
          {name}
        </Heading>
        <Badge text={VIEW_LABELS[view]} mood="accent" />
      </View>
      <CardPicture card={card} photo={photo} label={nameOf(card)} />
      <View style={tw`gap-2 px-2.5 pb-2.5`}>
        {marks[view]?.map(({ text }) => (
          <View key={text} style={tw`flex-row gap-2`}>
            <Icon name="checkmark" size={22} tone="accent" />
            <Text style={tw`flex-1`}>{text}</Text>
          </View>
        ))}
        {lookalike && (
          <>
            <Heading {...section}>Or {ROSTER[lookalike.id].name}?</Heading>
            <Text>{lookalike.decidingMark}</Text>
          </>
        )}
        <Heading {...section}>Wing</Heading>
        <Text>{wing}</Text>
        {hasWingDrawing(id) && (
          <View style={tw`w-52 self-center gap-1`}>
            <View style={tw`rounded-2xl overflow-hidden`}>
              <WingDrawing id={id} view={view} />
            </View>
            <Text kind="caption" tone="muted" style={tw`text-center`}>
              Drawing
            </Text>
          </View>
        )}
        <Heading {...section}>Call</Heading>
        <Text>{voice}</Text>
        {callOf(id) && (
          <>
            <View style={tw`flex-row`}>
              <PlayCallButton look="plain" id={id} />
            </View>
            <StudyOnlyLine />
          </>
        )}
        {photo && <CreditLine credit={photo.credit} />}
      </View>
    </Card>
  );
}
