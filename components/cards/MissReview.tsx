import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { nameOf } from "@duck/core/cards/card";
import type { Answer } from "@duck/core/cards/scoring";
import { lookalikesOf } from "@duck/core/guide/lookalikes";
import CreditLine from "@/components/guide/CreditLine";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { ROSTER } from "@/content/roster";
import { SPECIES } from "@/content/species";
import { useCardPhoto } from "@/hooks/useCardPhoto";
import { useTw } from "@/hooks/useTheme";
import { useTextScale } from "@/lib/platform/textSize";
import CardPicture from "./CardPicture";

type Props = { answer: Answer; turn: number };

/** The picture that was asked, beside the bird that was picked. */
export default function MissReview({ answer: { question, picked }, turn }: Props): ReactElement {
  const tw = useTw();
  const { card } = question;
  const { id, view } = card;
  const photo = useCardPhoto(card, turn);
  const mistaken = { id: picked ?? id, view };
  const mistakenPhoto = useCardPhoto(mistaken, turn);
  const half = [tw`grow max-w-full gap-1`, { flexBasis: 110 * useTextScale() }];
  const decidingMark = lookalikesOf(id, view).find((other) => other.id === picked && other.view === view)?.decidingMark;
  return (
    <Card title={nameOf(card)}>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <View style={half}>
          <CardPicture card={card} photo={photo} label={nameOf(card)} />
          <Text kind="caption" tone={picked ? "accent" : "danger"}>
            {picked ? "You saw this" : "Out of time"}
          </Text>
        </View>
        {picked && (
          <View style={half}>
            <CardPicture card={mistaken} photo={mistakenPhoto} label={nameOf(mistaken)} />
            <Text kind="caption" tone="danger">
              You picked {ROSTER[picked].name}
            </Text>
          </View>
        )}
      </View>
      <Text>{decidingMark ?? SPECIES[id].marks[view]?.[0]?.text}</Text>
      {photo && <CreditLine credit={photo.credit} />}
      {picked && mistakenPhoto && <CreditLine credit={mistakenPhoto.credit} />}
      <Button
        look="plain"
        text={picked ? "Compare" : "Open in the Guide"}
        label={picked ? `Compare ${nameOf(card)} with ${ROSTER[picked].name}` : `Open in the Guide: ${nameOf(card)}`}
        onPress={() => router.push(picked ? `/compare/${id}/${picked}?view=${view}` : `/species/${id}?view=${view}`)}
      />
    </Card>
  );
}
