import { buildEverything } from "../build/everything";
import { provideChromium } from "../chromium";
import { checkNative } from "../native/checkNative";
import { runTool } from "../runTool";

const CHECKS: Record<string, () => Promise<void>> = {
  lint: () => runTool("eslint", [".", "--max-warnings", "0"]),
  async types() {
    // Writes the types of the routes.
    await runTool("expo", ["customize", "tsconfig.json"], { quiet: true });
    await runTool("tsc", []);
  },
  unit: () => runTool("vitest", ["run"]),
  screens: () => runTool("jest", []),
  native: checkNative,
  browser: () => runTool("playwright", ["test"]),
};

const chosen = process.argv.slice(2);
const unknown = chosen.find((name) => !(name in CHECKS));
if (unknown) throw new Error(`There is no check named "${unknown}". Choose from: ${Object.keys(CHECKS).join(", ")}.`);

await provideChromium();
await buildEverything("test");
for (const name of chosen.length > 0 ? chosen : Object.keys(CHECKS)) {
  console.log(`\n== ${name}`);
  await CHECKS[name]?.();
}
