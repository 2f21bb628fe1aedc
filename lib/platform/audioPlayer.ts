import { createAudioPlayer, type AudioPlayer, type AudioPlayerOptions } from "expo-audio";

export const createEmptyPlayer = (options: AudioPlayerOptions): AudioPlayer => createAudioPlayer(null, options);
