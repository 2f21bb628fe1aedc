import { buildEverything } from "../build/everything";
import { provideChromium } from "../chromium";
import { runTool } from "../runTool";

await provideChromium();
await buildEverything("test");
await runTool("playwright", ["test", ...process.argv.slice(2)]);
