import sharp from "sharp";
import { whenChanged } from "./whenChanged";

export const ICONS_DIR = "build/icons";

const DUCK = "assets/duck.svg";
const MARSH = "#065f46";
const CLEAR = "#0000";

/** `share` is how much of the picture's width the duck takes. Android crops an adaptive icon to its middle. */
const ICONS = [
  { name: "icon", size: 1024, share: 0.86, ground: MARSH },
  { name: "adaptive", size: 1024, share: 0.56, ground: CLEAR },
  { name: "splash", size: 720, share: 0.72, ground: CLEAR },
  { name: "icon-192", size: 192, share: 0.86, ground: MARSH },
  { name: "icon-512", size: 512, share: 0.86, ground: MARSH },
];

export function buildIcons(): Promise<void> {
  return whenChanged({
    outDir: ICONS_DIR,
    inputs: [DUCK],
    settings: ICONS,
    async build() {
      for (const { name, size, share, ground } of ICONS) {
        const duck = await sharp(DUCK, { density: 900 })
          .resize(Math.round(size * share))
          .toBuffer();
        await sharp({ create: { width: size, height: size, channels: 4, background: ground } })
          .composite([{ input: duck }])
          .toFile(`${ICONS_DIR}/${name}.png`);
      }
    },
  });
}
