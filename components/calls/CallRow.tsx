import type { ReactElement } from "react";
import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { ROSTER, type SpeciesId } from "@/content/roster";
import { useCall } from "@/hooks/useCall";
import { useTw } from "@/hooks/useTheme";
import { clock } from "@/lib/calls/clock";
import { callOf } from "@/lib/media/bundled";

/** The whole row is the play button. */
export default function CallRow({ id }: { id: SpeciesId }): ReactElement {
  const tw = useTw();
  const { playing, toggle } = useCall(id);
  const { name } = ROSTER[id];
  const call = callOf(id);
  if (!call) return <Row title={name} detail="This version of the app has no recording of it." />;

  const { author, licence, changed } = call.credit;
  return (
    <Tap
      label={`${playing ? "Pause" : "Play"} ${name}, ${call.what}, ${Math.round(call.seconds)} seconds`}
      onPress={toggle}
      style={[tw`flex-row flex-wrap items-center justify-end gap-x-3 px-4 py-3`, playing && tw`bg-accent-soft`]}
    >
      <View style={tw`grow shrink basis-40`}>
        <Text kind="label">{name}</Text>
        <Text kind="small">{call.what}</Text>
        <Text kind="caption" tone="muted" style={tw`font-normal`}>
          {[author, licence, changed].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <View style={tw`items-center gap-1`}>
        <View
          style={tw`w-14 h-14 items-center justify-center rounded-full ${playing ? "bg-accent" : "bg-accent-soft"}`}
        >
          <Icon name={playing ? "pause" : "play"} size={26} tone={playing ? "on-accent" : "accent"} />
        </View>
        <Text kind="tab" tone="muted">
          {clock(call.seconds)}
        </Text>
      </View>
    </Tap>
  );
}
