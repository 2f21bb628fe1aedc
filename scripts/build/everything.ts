import { buildAssets } from "./assets";
import type { Target } from "./target";
import { buildWeb } from "./web";

export async function buildEverything(target: Target): Promise<void> {
  await buildAssets(target);
  await buildWeb(target);
}
