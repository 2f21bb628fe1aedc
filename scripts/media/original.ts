import { createHash } from "node:crypto";
import type { Credit } from "@/lib/media/types";
import type { Entry } from "./catalog";

/** A file as its author published it. */
export type Original = { bytes: Buffer; credit: Credit };

/** Resolves to nothing where the file, or its credit, cannot be had. */
export type MediaSource = (entry: Entry) => Promise<Original | undefined>;

export const sha256 = (data: Uint8Array | string): string => createHash("sha256").update(data).digest("hex");

function licenceUrlOf(licence: string): string | undefined {
  if (licence.startsWith("CC0")) return "https://creativecommons.org/publicdomain/zero/1.0/";
  if (licence === "MIT") return "https://opensource.org/license/mit";
  const [, terms, version] = /^CC (BY[A-Z-]*) (\d\.\d)$/.exec(licence) ?? [];
  return terms && `https://creativecommons.org/licenses/${terms.toLowerCase()}/${version}/`;
}

/** Nothing ships without an author and a license. What the origin `states` outranks the catalog. */
export function credited(entry: Entry, bytes: Buffer, states: Partial<Credit> = {}): Original | undefined {
  const author = states.author || entry.author;
  const licence = states.licence || entry.licence;
  if (!author || !licence) return undefined;
  const licenceUrl = licenceUrlOf(licence) ?? states.licenceUrl;
  return { bytes, credit: { author, licence, licenceUrl, source: entry.source } };
}
