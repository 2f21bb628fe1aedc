import type { ReactElement } from "react";
import { View } from "react-native";
import CreditLine from "@/components/guide/CreditLine";
import RoundButton from "@/components/ui/RoundButton";
import { ROSTER, type SpeciesId } from "@/content/roster";
import { useCall } from "@/hooks/useCall";
import { useTw } from "@/hooks/useTheme";
import { callOf } from "@/lib/media/bundled";
import CallProgress from "./CallProgress";

/** Keeps Pause under the thumb, however far the list has scrolled. */
export default function NowPlaying({ id }: { id: SpeciesId }): ReactElement | null {
  const tw = useTw();
  const { playing, toggle } = useCall(id);
  const call = callOf(id);
  if (!call) return null;
  return (
    <View style={tw`gap-2 px-1 pt-1`}>
      <CallProgress name={ROSTER[id].name} length={call.seconds} />
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <CreditLine credit={call.credit} />
        </View>
        <RoundButton primary icon={playing ? "pause" : "play"} label={playing ? "Pause" : "Resume"} onPress={toggle} />
      </View>
    </View>
  );
}
