import { writeFile } from "node:fs/promises";
import { buildDir, type Target } from "../build/target";
import { whenChanged } from "../build/whenChanged";
import { drawBaseMap, NATURAL_EARTH, readEarth } from "./baseMap";
import { drawRanges } from "./ranges";

const CODE = ["scripts/maps", "lib/maps/atlas.ts", "lib/maps/bands.ts"];
const FIGURES = ["content/ranges", "content/regions.ts", "content/roster.ts", NATURAL_EARTH];

export function buildMaps(target: Target): Promise<void> {
  const outDir = `${buildDir(target)}/maps`;
  return whenChanged({
    outDir,
    inputs: [...CODE, ...FIGURES],
    async build() {
      const earth = readEarth();
      const lines = Object.entries({ BASE_MAP: drawBaseMap(earth), RANGES: drawRanges(earth) }).map(
        ([name, value]) => `export const ${name} = ${JSON.stringify(value)};\n`,
      );
      await writeFile(`${outDir}/index.js`, lines.join(""));
    },
  });
}
