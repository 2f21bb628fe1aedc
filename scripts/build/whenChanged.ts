import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

type Step = {
  /** The folder that the step writes. */
  outDir: string;
  /** Files and folders whose contents decide the result. Tests among them are passed over. */
  inputs: string[];
  /** Anything else that decides the result, such as a setting. */
  settings?: unknown;
  build(): Promise<void>;
};

const TEST_FILE = /\.test\.tsx?$|[\\/](testing|node_modules)[\\/]/;

function filesUnder(input: string): string[] {
  if (!existsSync(input)) return [];
  if (statSync(input).isFile()) return [input];
  return readdirSync(input, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((file) => !TEST_FILE.test(file))
    .sort();
}

/** Runs a build step in an emptied folder, unless its inputs are those of its last complete run. */
export async function whenChanged({ outDir, inputs, settings, build }: Step): Promise<void> {
  const hash = createHash("sha256").update(JSON.stringify(settings ?? null));
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest("hex");
  const stamp = `${outDir}.stamp`;
  if (existsSync(outDir) && existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) return;

  rmSync(stamp, { force: true });
  rmSync(outDir, { recursive: true, force: true });
  mkdirSync(outDir, { recursive: true });
  await build();
  writeFileSync(stamp, fingerprint);
}
