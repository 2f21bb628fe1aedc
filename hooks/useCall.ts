import { ROSTER, type SpeciesId } from "@/content/roster";
import { callOf } from "@/lib/media/bundled";
import { callPlayer, usePlayback } from "@/stores/calls";

/** One species' share of the app's player. */
export function useCall(id: SpeciesId): { playing: boolean; toggle(): void } {
  const playing = usePlayback((state) => state.id === id && state.playing);
  const toggle = (): void => {
    const call = callOf(id);
    if (call) void callPlayer.toggle({ id, asset: call.asset, title: ROSTER[id].name, artist: call.credit.author });
  };
  return { playing, toggle };
}
