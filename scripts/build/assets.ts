import { buildMaps } from "../maps/buildMaps";
import { buildMedia } from "../media/buildMedia";
import { buildIcons } from "./icons";
import type { Target } from "./target";

/** Everything that Metro bundles but git does not hold. Resolves to the photos and calls that are missing. */
export async function buildAssets(target: Target): Promise<string[]> {
  await buildIcons();
  await buildMaps(target);
  const missing = await buildMedia(target);
  if (target === "app" && missing.length > 0) console.log(`Built without: ${missing.join(", ")}.`);
  return missing;
}
