import type { Flyway } from "@/content/flyways";
import { disk } from "@/lib/platform/disk";
import { createSavedStore } from "@/lib/saved/createSavedStore";

/** "Where I hunt", shared by the Guide and Cards. `region` is a state or province code, such as "US-AR". */
export type Home = { flyways: Flyway[]; region?: string };

export const home = createSavedStore<Home>({ disk, key: "home", initial: { flyways: [] } });
export const useHome = home.useStore;
