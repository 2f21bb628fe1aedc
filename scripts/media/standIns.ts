import sharp from "sharp";
import type { Catalog } from "./catalog";
import { credited, sha256, type MediaSource } from "./original";
import { encodeMp3 } from "./sounds";

const SAMPLE_RATE = 16_000;
const TONE_SECONDS = 5;

function picture(seed: Buffer): Promise<Buffer> {
  const raw = { width: 5, height: 2, channels: 3 } as const;
  return sharp(seed.subarray(0, 30), { raw }).resize(600, 400, { fit: "fill" }).jpeg().toBuffer();
}

function tone(seed: Buffer): Buffer {
  const step = (2 * Math.PI * (300 + seed.readUInt8())) / SAMPLE_RATE;
  const samples = Float32Array.from({ length: TONE_SECONDS * SAMPLE_RATE }, (_, at) => Math.sin(at * step) / 4);
  return encodeMp3({ samples, sampleRate: SAMPLE_RATE });
}

/** For tests with no mirror: a made-up picture or tone for each file that a mirror would hold. */
export function standIns(real: Catalog): { catalog: Catalog; source: MediaSource } {
  const calls = real.calls.map((call) => ({ ...call, window: call.window && ([0, TONE_SECONDS] as [number, number]) }));
  return {
    catalog: { ...real, calls },
    async source(entry) {
      if (!("file" in entry.origin)) return undefined;
      const seed = Buffer.from(sha256(entry.id), "hex");
      return credited(entry, calls.some(({ id }) => id === entry.id) ? tone(seed) : await picture(seed));
    },
  };
}
