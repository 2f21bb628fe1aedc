import type { ListedPhoto } from "./manifest";
import type { Problem } from "./problem";

export type DeckPhoto = Omit<ListedPhoto, "file"> & { uri: string };

/** `done` runs from 0 to 1. "waiting" is a lost connection that is being tried again. */
export type Download =
  | { phase: "downloading" | "waiting" | "paused" | "unpacking"; done: number }
  | { phase: "failed"; problem: Exclude<Problem, "no-signal"> };

/** An update has both: the old deck stays `ready` while the new one is in `download`. */
export type DeckState = {
  loaded: boolean;
  ready?: { sha256: string; bytes: number; photos: DeckPhoto[] };
  download?: Download;
  /** The size of the server's deck, when that is not the one on this device. */
  updateBytes?: number;
};
