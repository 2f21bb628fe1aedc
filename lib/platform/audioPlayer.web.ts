import { createAudioPlayer, type AudioPlayer, type AudioPlayerOptions } from "expo-audio";

export function createEmptyPlayer(options: AudioPlayerOptions): AudioPlayer {
  // expo-audio drops the promise from play(), which rejects whenever a call is paused or replaced before it sounds.
  addEventListener("unhandledrejection", (event) => {
    const { reason } = event;
    if (reason instanceof DOMException && reason.name === "AbortError" && reason.message.includes("play()")) {
      event.preventDefault();
    }
  });
  return createAudioPlayer(null, options);
}
