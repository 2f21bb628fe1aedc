import { buildEverything } from "../build/everything";

await buildEverything(process.argv.includes("test") ? "test" : "app");
