import { buildAssets } from "../build/assets";

const missing = await buildAssets("app");
if (missing.length > 0) {
  console.error(`Not ready for a store: ${missing.length} photos and calls are missing. See docs/media.md.`);
  process.exit(1);
}
console.log("Every photo and call is in build/app. The app is ready for a store build.");
