import { lookalikesOf } from "@duck/core/guide/lookalikes";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { ROSTER, type SpeciesId, type View as BirdView } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";
import { useLargeText } from "@/hooks/useLargeText";
import BirdPicture from "../BirdPicture";

export default function LookalikesCard({ id, view }: { id: SpeciesId; view: BirdView }): ReactElement {
  const tw = useTw();
  const stacked = useLargeText();
  const lookalikes = lookalikesOf(id, view);
  return (
    <Card title="Mistaken for">
      {lookalikes.length === 0 && <Text tone="muted">Seen well, this one is hard to mistake.</Text>}
      {lookalikes.map((other) => (
        <Tap
          key={`${other.id}/${other.view}`}
          label={`Compare with ${ROSTER[other.id].name}. ${other.decidingMark}`}
          onPress={() => router.push(`/compare/${id}/${other.id}?view=${view}`)}
          style={tw`gap-2 pt-3 border-t border-line`}
        >
          <View style={tw`gap-3 ${stacked ? "" : "flex-row items-center"}`}>
            <View style={tw`w-24 rounded-xl overflow-hidden`}>
              <BirdPicture id={other.id} view={other.view} thumb />
            </View>
            <View style={tw.style("items-start gap-1", !stacked && "flex-1")}>
              <Text kind="label" style={tw`max-w-full`}>
                {ROSTER[other.id].name}
              </Text>
              {other.inseparable && <Badge mood="warn" text="Often cannot be told apart" />}
            </View>
            {!stacked && <Icon name="chevron-forward" size={20} tone="edge" />}
          </View>
          <Text kind="small" tone="muted">
            {other.decidingMark}
          </Text>
        </Tap>
      ))}
      <Button
        look="plain"
        label="Compare with another bird"
        onPress={() => router.push(`/compare/${id}?view=${view}`)}
      />
    </Card>
  );
}
