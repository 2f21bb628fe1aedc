import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { hasWingDrawing } from "@duck/core/drawings/wing";
import { inseparable } from "@duck/core/guide/lookalikes";
import { VIEW_LABELS } from "@duck/core/guide/views";
import { decidingMark, expectedInstead, marksToCheck } from "@duck/core/identify/advice";
import type { Candidate } from "@duck/core/identify/ranking";
import BirdDrawing from "@/components/drawings/BirdDrawing";
import WingDrawing from "@/components/drawings/WingDrawing";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Heading from "@/components/ui/Heading";
import Icon from "@/components/ui/Icon";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { ROSTER } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";

/** `rival` is the bird to compare it with: the runner-up for the leader, and the leader for the rest. */
type Props = { bird: Candidate; rival: Candidate; leads: boolean; rareHere: boolean };

export default function CandidateCard({ bird, rival, leads, rareHere }: Props): ReactElement {
  const tw = useTw();
  const { id, view, misfits } = bird;
  const { name } = ROSTER[id];
  const rivalName = ROSTER[rival.id].name;
  const deciding = leads ? decidingMark(bird, rival) : undefined;
  const viewLabel = bird.eitherView ? ROSTER[id].views.map((one) => VIEW_LABELS[one]).join(" or ") : VIEW_LABELS[view];
  return (
    <Card>
      <Tap
        role="link"
        testID="candidate"
        label={`${name}, ${viewLabel}`}
        onPress={() => router.push(`/species/${id}?view=${view}`)}
        style={tw`gap-2`}
      >
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1`}>
            <Text kind="heading">{name}</Text>
            <Text kind="small" tone="muted">
              {viewLabel} · Drawing
            </Text>
          </View>
          <Icon name="chevron-forward" size={20} tone="edge" />
        </View>
        <View style={tw`flex-row justify-center rounded-xl bg-plate overflow-hidden`}>
          <View style={tw`w-1/2`}>
            <BirdDrawing id={id} view={view} />
          </View>
          {hasWingDrawing(id) && (
            <View style={tw`w-1/2`}>
              <WingDrawing id={id} view={view} />
            </View>
          )}
        </View>
      </Tap>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {misfits.length === 0 ? (
          <Badge mood="accent" icon="checkmark" text="Fits your answers" />
        ) : (
          <Badge text={misfits.length === 1 ? "1 answer differs" : `${misfits.length} answers differ`} />
        )}
        {rareHere && <Badge mood="warn" text="Rare where you hunt this month" />}
        {inseparable(id, rival.id, view) && <Badge mood="warn" text={`Often cannot be told from ${rivalName}`} />}
      </View>
      <View style={tw`gap-1`}>
        <Heading level={3} kind="caption" tone="muted">
          Check next
        </Heading>
        {[...expectedInstead(bird), ...(deciding ? [deciding] : marksToCheck(bird))].map((line) => (
          <View key={line} style={tw`flex-row gap-2`}>
            <Text aria-hidden kind="small" tone="muted">
              •
            </Text>
            <Text kind="small" style={tw`flex-1`}>
              {line}
            </Text>
          </View>
        ))}
      </View>
      <Button
        look="plain"
        label={`Compare ${name} with ${rivalName}`}
        text={`Compare with ${rivalName}`}
        onPress={() => router.push(`/compare/${id}/${rival.id}?view=${view}`)}
      />
    </Card>
  );
}
