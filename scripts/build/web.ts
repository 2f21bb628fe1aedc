import { build as bundle } from "esbuild";
import { copyFile, readdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { getManifest } from "workbox-build";
import { runTool } from "../runTool";
import { ICONS_DIR } from "./icons";
import { buildDir, type Target } from "./target";
import { whenChanged } from "./whenChanged";

const APP_FOLDERS = ["app", "components", "hooks", "stores", "lib", "core/src", "content", "public"];
const CONFIG = ["package-lock.json", "app.config.ts", "babel.config.js", "metro.config.js", "scripts/build/web.ts"];
const WORKER = "scripts/web/serviceWorker.js";

const EXTRA_FILES = {
  "inter.woff2": "node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2",
  "icon-192.png": `${ICONS_DIR}/icon-192.png`,
  "icon-512.png": `${ICONS_DIR}/icon-512.png`,
};

async function writeServiceWorker(webDir: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: webDir,
    globPatterns: ["**/*"],
    // The default skips node_modules, where Metro puts the icon font.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 20_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  await bundle({
    entryPoints: [WORKER],
    outfile: path.join(webDir, "sw.js"),
    bundle: true,
    minify: true,
    define: { "self.PRECACHE": JSON.stringify(manifestEntries), "process.env.NODE_ENV": '"production"' },
  });
}

/** Writes a Brotli and a gzip copy beside each text file, for the server to choose from. */
export async function compressTextFiles(webDir: string): Promise<void> {
  const files = (await readdir(webDir, { recursive: true })).filter((file) => /\.(js|css|html|ttf|json)$/.test(file));
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
  await Promise.all(
    files.map(async (name) => {
      const file = path.join(webDir, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
      await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
    }),
  );
}

export function buildWeb(target: Target): Promise<void> {
  const dir = buildDir(target);
  const outDir = `${dir}/web`;
  return whenChanged({
    outDir,
    inputs: [...APP_FOLDERS, ...CONFIG, WORKER, ICONS_DIR, `${dir}/media`, `${dir}/maps`],
    async build() {
      console.log("Building the web app…");
      await runTool("expo", ["export", "--platform", "web", "--output-dir", outDir], {
        env: { BUILD_DIR: dir },
        quiet: true,
      });
      await rm(`${outDir}/metadata.json`);
      for (const [name, source] of Object.entries(EXTRA_FILES)) await copyFile(source, `${outDir}/${name}`);
      await writeServiceWorker(outDir);
      await compressTextFiles(outDir);
    },
  });
}
