import { useFocusEffect } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Badge, { type Mood } from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Heading from "@/components/ui/Heading";
import ProgressBar from "@/components/ui/ProgressBar";
import RoundButton from "@/components/ui/RoundButton";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";
import { describeDeck } from "@/lib/deck/describe";
import type { DeckState, Download } from "@/lib/deck/state";
import { deck, useDeck } from "@/stores/deck";
import { ask } from "@/stores/question";
import DeckCardActions from "./DeckCardActions";

const MOODS: Record<Download["phase"], Mood> = {
  downloading: "info",
  unpacking: "info",
  waiting: "warn",
  paused: "muted",
  failed: "danger",
};

function moodOf({ download, ready }: DeckState): Mood {
  if (download) return MOODS[download.phase];
  return ready ? "accent" : "muted";
}

function checkForUpdate(): void {
  void deck.checkForUpdate();
}

async function confirmRemove(): Promise<void> {
  const message = "Your progress is kept. You will need a signal to get these photos back.";
  if (await ask({ title: "Remove the photo deck?", message, yes: "Remove", destructive: true })) await deck.remove();
}

export default function DeckCard(): ReactElement {
  const tw = useTw();
  const state = useDeck();
  const { loaded, ready, download, updateBytes } = state;
  const { status, detail } = describeDeck(state);
  const idle = loaded && !download;
  useFocusEffect(checkForUpdate);

  return (
    <Card>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1 gap-1`}>
          <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
            <Heading kind="label">Photo deck</Heading>
            <Badge text={status} mood={moodOf(state)} />
          </View>
          <Text kind="small" tone="muted" role={download?.phase === "failed" ? "alert" : undefined}>
            {detail}
          </Text>
        </View>
        {idle && ready && <RoundButton icon="trash-outline" label="Remove deck" onPress={confirmRemove} />}
      </View>
      {download && download.phase !== "failed" && <ProgressBar label="Deck download" done={download.done} />}
      {download && <DeckCardActions phase={download.phase} />}
      {idle && (!ready || updateBytes !== undefined) && (
        <Button
          look="plain"
          icon="download-outline"
          label={ready ? "Update deck" : "Download deck"}
          onPress={deck.download}
        />
      )}
    </Card>
  );
}
