import { disk } from "@/lib/platform/disk";
import { createSavedStore } from "@/lib/saved/createSavedStore";
import type { Scheme } from "@/lib/theme/palette";

/** A missing choice follows the phone. */
export type Settings = { scheme?: Scheme };

export const settings = createSavedStore<Settings>({ disk, key: "settings", initial: {} });
export const useSettings = settings.useStore;
