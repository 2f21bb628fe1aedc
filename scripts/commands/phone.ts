import { networkInterfaces } from "node:os";
import { buildAssets } from "../build/assets";
import { runTool } from "../runTool";

const address = Object.values(networkInterfaces())
  .flat()
  .find((one) => one?.family === "IPv4" && !one.internal)?.address;
if (!address) throw new Error("This computer is on no network. Join the phone's Wi-Fi, then try again.");

process.env.HOST ??= "0.0.0.0";
process.env.PORT ??= "8080";
const url = (process.env.PUBLIC_URL ??= `http://${address}:${process.env.PORT}`);

await buildAssets("app");
await import("@/server/src/main");
await runTool("expo", ["start", "--dev-client", ...process.argv.slice(2)], { env: { EXPO_PUBLIC_API_URL: url } });
process.exit();
