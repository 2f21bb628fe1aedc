import { disk } from "@/lib/platform/disk";
import { createSavedStore } from "@/lib/saved/createSavedStore";
import type { Scheme } from "@/lib/theme/palette";

export type Units = "imperial" | "metric";

/** A missing choice follows the phone. */
export type Settings = { scheme?: Scheme; units?: Units };

export const settings = createSavedStore<Settings>({ disk, key: "settings", initial: {} });
export const useSettings = settings.useStore;
