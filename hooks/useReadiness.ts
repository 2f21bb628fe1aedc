import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { CORE_CALLS } from "@/content/calls";
import { SPECIES_IDS } from "@/content/roster";
import type { Readiness } from "@/lib/deck/readiness";
import { callOf, paintingsOf, photosOf } from "@/lib/media/bundled";
import { isStoredOffline, storeOffline } from "@/lib/platform/offlineCopy";
import { deck, useDeck } from "@/stores/deck";

type Stored = Pick<Readiness, "guide" | "calls">;

const GUIDE_ASSETS = SPECIES_IDS.flatMap((id) => [
  ...photosOf(id).flatMap(({ asset, thumb }) => [asset, thumb]),
  ...paintingsOf(id).map(({ asset }) => asset),
]);
const CALL_ASSETS = SPECIES_IDS.flatMap((id) => callOf(id)?.asset ?? []);
const UNRECORDED_CALLS = CORE_CALLS.filter((id) => !callOf(id)).length;
/** A browser is still filling its offline cache for a while after the first visit. */
const RECHECK_MS = 2000;

async function inspect(): Promise<Stored> {
  const has = (assets: number[]): Promise<boolean> => isStoredOffline(assets).catch(() => false);
  const [guide, calls] = await Promise.all([has(GUIDE_ASSETS), has(CALL_ASSETS)]);
  return { guide, calls };
}

/** What is really on this device, looked at each time the screen is shown. `repair` resolves to whether it helped. */
export function useReadiness(): { readiness?: Readiness; repair(): Promise<boolean> } {
  const [stored, setStored] = useState<Stored>();
  const hasDeck = useDeck((state) => state.ready !== undefined);

  useFocusEffect(
    useCallback(() => {
      let focused = true;
      async function check(): Promise<void> {
        const found = await inspect();
        if (!focused) return;
        setStored(found);
        if (!found.guide || !found.calls) setTimeout(check, RECHECK_MS);
      }
      void deck.verify().then(check);
      return () => {
        focused = false;
      };
    }, []),
  );

  async function repair(): Promise<boolean> {
    // What could not be fetched shows in the inspection that follows.
    await storeOffline([...GUIDE_ASSETS, ...CALL_ASSETS]).catch(() => undefined);
    const found = await inspect();
    setStored(found);
    return found.guide && found.calls;
  }

  return { readiness: stored && { ...stored, deck: hasDeck, unrecordedCalls: UNRECORDED_CALLS }, repair };
}
