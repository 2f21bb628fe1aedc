import assert from "node:assert/strict";
import { cp, mkdir, readdir, readFile, rm, symlink } from "node:fs/promises";
import path from "node:path";
import { buildDir } from "../build/target";
import { runTool } from "../runTool";

const SCRATCH = "build/native";

/** Bundling for both phones catches imports that only the web accepts. */
async function exportBundles(): Promise<void> {
  // Hermes's compiler is built for x64 only.
  const bytecode = process.arch === "x64" || process.platform === "darwin" ? [] : ["--no-bytecode"];
  const args = ["export", "-p", "ios", "-p", "android", "--output-dir", `${SCRATCH}/bundles`, ...bytecode];
  await runTool("expo", args, { env: { BUILD_DIR: buildDir("test") }, quiet: true });
  console.log("The iOS and Android bundles export.");
}

/** Prebuild rewrites package.json, so it runs on a copy. */
async function generateProjects(): Promise<string> {
  const project = `${SCRATCH}/project`;
  await mkdir(project, { recursive: true });
  for (const file of ["package.json", "app.config.ts", "scripts/native/raiseStorageCap.cjs", "build/icons"]) {
    await cp(file, `${project}/${file}`, { recursive: true });
  }
  await symlink(path.resolve("node_modules"), `${project}/node_modules`, "junction");
  await runTool("expo", ["prebuild", "--no-install"], { cwd: project, env: { CI: "1" }, quiet: true });
  return project;
}

async function checkIos(project: string): Promise<void> {
  const files = await readdir(`${project}/ios`, { recursive: true });
  const plist = await readFile(`${project}/ios/${files.find((file) => file.endsWith("Info.plist"))}`, "utf8");
  assert.match(plist, /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</, "iOS plays calls while locked");
  assert.doesNotMatch(plist, /NSMicrophoneUsageDescription/, "iOS never asks for the microphone");
  assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, "every iOS prompt is in the app's own words");
}

async function checkAndroid(project: string): Promise<void> {
  const manifest = await readFile(`${project}/android/app/src/main/AndroidManifest.xml`, "utf8");
  assert.match(manifest, /foregroundServiceType="mediaPlayback"/, "Android plays calls while locked");
  assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/, "Android never asks for the microphone");
  const gradle = await readFile(`${project}/android/gradle.properties`, "utf8");
  assert.match(gradle, /^AsyncStorage_db_size_in_MB=512$/m, "Android's storage cap is raised");
}

export async function checkNative(): Promise<void> {
  await rm(SCRATCH, { recursive: true, force: true });
  const project = await generateProjects();
  await checkIos(project);
  await checkAndroid(project);
  await rm(project, { recursive: true });
  console.log("The generated native config has background audio, no microphone and worded prompts.");
  await exportBundles();
}
