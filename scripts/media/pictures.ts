import sharp, { type Sharp } from "sharp";
import type { Crop } from "./catalog";

const FRAME = 3 / 2;
/** A picture this close to 3:2 loses a sliver rather than gaining bars. */
const TOLERANCE = 0.04;
const WEBP = { quality: 78 };

async function cut(
  bytes: Buffer,
  [left, top, right, bottom]: Crop,
): Promise<{ picture: Sharp; width: number; height: number }> {
  const whole = (await sharp(bytes).metadata()).autoOrient;
  const region = {
    left: Math.floor(left * whole.width),
    top: Math.floor(top * whole.height),
    width: Math.floor((right - left) * whole.width),
    height: Math.floor((bottom - top) * whole.height),
  };
  return { picture: sharp(bytes).autoOrient().extract(region), ...region };
}

/** A 3:2 WebP without metadata. A crop of another shape is kept whole, on a blur of itself. */
export async function encodePhoto(bytes: Buffer, maxWidth: number, crop: Crop = [0, 0, 1, 1]): Promise<Buffer> {
  const { picture, ...size } = await cut(bytes, crop);
  const height = 2 * Math.round(Math.min(maxWidth / FRAME, Math.max(size.height, size.width / FRAME)) / 2);
  const width = height * FRAME;
  const filled = picture.clone().resize(width, height);
  if (Math.abs(size.width / size.height / FRAME - 1) <= TOLERANCE) return filled.webp(WEBP).toBuffer();
  const input = await picture.resize(width, height, { fit: "inside" }).png({ compressionLevel: 0 }).toBuffer();
  return filled
    .blur(width / 16)
    .composite([{ input }])
    .webp(WEBP)
    .toBuffer();
}

/** The scans are small, so they keep their size and more of their detail. */
export const encodePainting = (bytes: Buffer): Promise<Buffer> => sharp(bytes).webp({ quality: 88 }).toBuffer();
