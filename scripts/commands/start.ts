import { buildEverything } from "../build/everything";

await buildEverything("app");
await import("@/server/src/main");
