import type { AudioMode, AudioPlayer, AudioStatus } from "expo-audio";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import type { SpeciesId } from "@/content/roster";

/** `id` is the call that is playing, or paused part-way. */
export type Playback = { id?: SpeciesId; playing: boolean; seconds: number };
export type Track = { id: SpeciesId; asset: number; title: string; artist: string };

export type CallPlayer = {
  useStore: UseBoundStore<StoreApi<Playback>>;
  /** Pauses this call if it is playing. Otherwise plays it, and stops any other. */
  toggle(track: Track): Promise<void>;
};

type Options = { setMode(mode: Partial<AudioMode>): Promise<void>; createPlayer(): AudioPlayer; onFailure(): void };

const STOPPED: Playback = { id: undefined, playing: false, seconds: 0 };
/** Lock-screen controls need "doNotMix". */
const MODE = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: "doNotMix" } as const;
/** expo-audio has no error event, so a call that has not moved in this long has failed. */
const START_TIMEOUT_MS = 10_000;

export function createCallPlayer({ setMode, createPlayer, onFailure }: Options): CallPlayer {
  const useStore = create<Playback>(() => STOPPED);
  let player: AudioPlayer | undefined;
  let presses = 0;
  /** The call in the player, which lags the store's while the first press sets the audio mode. */
  let loaded: SpeciesId | undefined;
  /** Set from a press on Play until sound comes. Until then the player's "not playing" is old news. */
  let starting: ReturnType<typeof setTimeout> | undefined;

  function endStarting(): void {
    clearTimeout(starting);
    starting = undefined;
  }

  function stop(): void {
    endStarting();
    loaded = undefined;
    useStore.setState(STOPPED);
    player?.pause();
    player?.setActiveForLockScreen(false);
  }

  function fail(): void {
    stop();
    onFailure();
  }

  function follow({ playing, currentTime, didJustFinish }: AudioStatus): void {
    if (loaded === undefined) return;
    if (didJustFinish) return stop();
    if (starting !== undefined && !(playing && currentTime > 0)) return;
    endStarting();
    // This is also how a pause from the lock screen, a phone call or unplugged headphones reaches the buttons.
    useStore.setState({ playing, seconds: currentTime });
  }

  async function play({ id, asset, title, artist }: Track, press: number): Promise<void> {
    if (!player) await setMode(MODE);
    if (press !== presses) return;
    if (!player) {
      player = createPlayer();
      player.addListener("playbackStatusUpdate", follow);
    }
    if (loaded !== id) {
      player.pause();
      player.replace(asset);
      loaded = id;
    }
    // Without the lock-screen session, Android ends background playback.
    player.setActiveForLockScreen(true, { title, artist });
    player.play();
  }

  return {
    useStore,
    async toggle(track) {
      const press = ++presses;
      const { id, playing, seconds } = useStore.getState();
      endStarting();
      if (id === track.id && playing) {
        useStore.setState({ playing: false });
        return player?.pause();
      }
      useStore.setState({ id: track.id, playing: true, seconds: id === track.id ? seconds : 0 });
      starting = setTimeout(fail, START_TIMEOUT_MS);
      await play(track, press).catch(fail);
    },
  };
}
