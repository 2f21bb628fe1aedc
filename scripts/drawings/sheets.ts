// Writes contact sheets of the side views, and shuffled, numbered ones with a separate key for a blind naming test.
// Usage: npx tsx scripts/drawings/sheets.ts [folder]
import { GROUPS, ROSTER, SPECIES_IDS, type SpeciesId, type View } from "@/content/roster";
import { PALETTES } from "@/lib/theme/palette";
import { PLATE } from "@duck/core/drawings/pose";
import { sideViewOf } from "@duck/core/drawings/sideView";
import { randomInt } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import sharp from "sharp";
import { markupOf } from "./svg";

type Bird = { id: SpeciesId; view: View };

const SHEET_WIDTH = 2000;
const folder = process.argv[2] ?? "build/drawings";
const birds: Bird[] = SPECIES_IDS.flatMap((id) => ROSTER[id].views.map((view) => ({ id, view })));

async function writeSheet(file: string, shown: Bird[], caption: (bird: Bird, index: number) => string): Promise<void> {
  const columns = Math.ceil(Math.sqrt(shown.length * 0.75));
  const [width, height] = [columns * PLATE.width, Math.ceil(shown.length / columns) * PLATE.height];
  const cells = shown.map((bird, index) => {
    const [x, y] = [(index % columns) * PLATE.width, Math.floor(index / columns) * PLATE.height];
    const text = `<text x="580" y="40" text-anchor="end" font-size="19" font-family="sans-serif">${caption(bird, index)}</text>`;
    return `<g transform="translate(${x} ${y})">${markupOf(sideViewOf(bird.id, bird.view), `b${index}`)}${text}</g>`;
  });
  const size = `width="${SHEET_WIDTH}" height="${Math.round((SHEET_WIDTH * height) / width)}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">${cells.join("")}</svg>`;
  await sharp(Buffer.from(svg)).flatten({ background: PALETTES.light.plate }).toFile(`${folder}/${file}.png`);
}

function shuffled(list: Bird[]): Bird[] {
  const left = [...list];
  return list.flatMap(() => left.splice(randomInt(left.length), 1));
}

await mkdir(`${folder}/blind`, { recursive: true });

for (const group of GROUPS) {
  const shown = birds.filter(({ id }) => ROSTER[id].group === group);
  await writeSheet(group, shown, ({ id, view }) => `${id} ${view}`);
}

const key: Record<string, Record<number, SpeciesId>> = {};
for (const sex of ["drake", "hen"]) {
  const shown = shuffled(birds.filter(({ view }) => view === sex));
  await writeSheet(`blind/${sex}s`, shown, (_, index) => String(index + 1));
  key[`${sex}s`] = Object.fromEntries(shown.map(({ id }, index) => [index + 1, id]));
}
await writeFile(`${folder}/blind/key.json`, JSON.stringify(key, null, 2));
