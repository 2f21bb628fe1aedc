import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

/** Keeps Expo's command line from contacting its makers. */
const EXPO_LOCAL = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

type Options = { env?: Record<string, string>; cwd?: string; quiet?: boolean };

/** Runs a program, looking among the installed packages first, and throws if it fails. A quiet one prints only then. */
export async function runTool(program: string, args: string[], { env, cwd, quiet }: Options = {}): Promise<void> {
  const PATH = [path.resolve("node_modules/.bin"), process.env.PATH].join(path.delimiter);
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...EXPO_LOCAL, ...env, PATH },
    stdio: quiet ? ["ignore", "pipe", "pipe"] : "inherit",
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream?.on("data", (chunk) => (output += chunk));
  const [code] = await once(child, "close");
  if (code !== 0) throw new Error(`${output}\n${program} ${args.join(" ")} failed.`);
}
