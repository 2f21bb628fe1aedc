import { setAudioModeAsync } from "expo-audio";
import { createCallPlayer } from "@/lib/calls/createCallPlayer";
import { createEmptyPlayer } from "@/lib/platform/audioPlayer";
import { toast } from "@/lib/toast";

/** The app's one player: only one can hold the lock screen. */
export const callPlayer = createCallPlayer({
  setMode: (mode) => setAudioModeAsync(mode),
  createPlayer: () => createEmptyPlayer({ updateInterval: 200 }),
  onFailure: () => toast("error", "That call would not play. Try again."),
});
export const usePlayback = callPlayer.useStore;
