import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** Starts the real server on a free loopback port, over the test build and an empty data folder. */
export async function startServer(env: Record<string, string> = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), "duck-e2e-"));
  const child = spawn(process.execPath, ["--import", "tsx", "server/src/main.ts"], {
    env: {
      ...process.env,
      DATABASE_URL: undefined,
      PUBLIC_URL: undefined,
      HOST: "127.0.0.1",
      PORT: "0",
      BUILD_DIR: "build/test",
      DATA_DIR: dataDir,
      // A closed loopback port, unless the caller brings a weather server.
      WEATHER_URL: "http://127.0.0.1:9",
      ...env,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    child.once("exit", () => reject(new Error(`The server stopped:\n${output}`)));
    child.stdout.on("data", (chunk) => {
      output += chunk;
      const address = /is at (\S+)/.exec(output)?.[1];
      if (address) resolve(address);
    });
  });
  return {
    url,
    output: () => output,
    async stop() {
      child.kill();
      await once(child, "exit");
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
