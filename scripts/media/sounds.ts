import { Mp3Encoder } from "@breezystack/lamejs";
import { OggVorbisDecoder } from "@wasm-audio-decoders/ogg-vorbis";
import { MPEGDecoder } from "mpg123-decoder";

export type Sound = { samples: Float32Array; sampleRate: number };

const KILOBITS = 96;
const PEAK = 0.89;
/** A faint recording is raised no further than this, or it would be all hiss. */
const MAX_GAIN = 16;
const FADE_SECONDS = 0.05;

/** Decodes an MP3 or Ogg Vorbis file to one channel. */
export async function decodeSound(bytes: Buffer): Promise<Sound> {
  const decoder = bytes.toString("latin1", 0, 4) === "OggS" ? new OggVorbisDecoder() : new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = await (decoder instanceof MPEGDecoder
    ? decoder.decode(bytes)
    : decoder.decodeFile(bytes));
  const [left = new Float32Array(), right = left] = channelData;
  const samples = left.map((sample, at) => (sample + (right[at] ?? sample)) / 2);
  decoder.free();
  return { samples, sampleRate };
}

export function encodeMp3({ samples, sampleRate }: Sound): Buffer {
  const encoder = new Mp3Encoder(1, sampleRate, KILOBITS);
  const frames = encoder.encodeBuffer(Int16Array.from(samples, (sample) => sample * 0x7fff));
  return Buffer.concat([frames, encoder.flush()].map((part) => Buffer.from(part)));
}

/** Keeps the stretch between two times, levels it and fades its ends. */
export async function encodeCall(bytes: Buffer, [start, end]: [number, number]): Promise<Buffer> {
  const { samples, sampleRate } = await decodeSound(bytes);
  const kept = samples.subarray(Math.round(start * sampleRate), Math.round(end * sampleRate));
  const loudest = kept.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  const gain = Math.min(MAX_GAIN, PEAK / loudest);
  const fade = (at: number): number => Math.min(1, Math.min(at, kept.length - at) / (FADE_SECONDS * sampleRate));
  return encodeMp3({ samples: kept.map((sample, at) => sample * gain * fade(at)), sampleRate });
}
