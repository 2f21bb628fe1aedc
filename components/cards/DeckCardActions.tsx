import type { ReactElement } from "react";
import { View } from "react-native";
import Button from "@/components/ui/Button";
import { useTw } from "@/hooks/useTheme";
import type { Download } from "@/lib/deck/state";
import { deck } from "@/stores/deck";

/** What can be done with a download that is not finished. */
export default function DeckCardActions({ phase }: { phase: Download["phase"] }): ReactElement {
  const tw = useTw();
  const share = tw`grow`;
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {phase === "failed" && <Button look="plain" style={share} label="Try again" onPress={deck.download} />}
      {phase === "paused" && (
        <Button look="plain" style={share} label="Resume download" text="Resume" onPress={deck.download} />
      )}
      {phase === "failed" || phase === "paused" ? (
        <Button look="plain" style={share} label="Cancel download" text="Cancel" onPress={deck.cancel} />
      ) : (
        <Button look="plain" style={share} icon="pause" label="Pause download" text="Pause" onPress={deck.pause} />
      )}
    </View>
  );
}
