import { buildIcons } from "./icons";
import type { Target } from "./target";

/** Everything that Metro bundles but git does not hold. */
export async function buildAssets(target: Target): Promise<void> {
  await buildIcons();
}
