import { parseBuffer } from "music-metadata";
import type { Credit } from "@/lib/media/types";

const LICENCE = /(?:creativecommons\.org\/licenses\/|\bCC[ -])(by(?:-(?:nc|nd|sa))*)[/ -](\d\.\d)/i;
const LICENCE_IN_WORDS = /Creative Commons Attribution([a-z -]*)(\d\.\d)/i;
const TERMS = { NC: /non-?commercial/i, ND: /no-?deriv/i, SA: /share-?alike/i };

function licenceIn(text: string): string | undefined {
  const [, terms, version] = LICENCE.exec(text) ?? [];
  if (terms) return `CC ${terms.toUpperCase()} ${version}`;
  const [, words = "", spelledVersion] = LICENCE_IN_WORDS.exec(text) ?? [];
  const codes = Object.entries(TERMS).flatMap(([code, pattern]) => (pattern.test(words) ? code : []));
  return spelledVersion && `CC ${["BY", ...codes].join("-")} ${spelledVersion}`;
}

/** The recordist and license in an MP3's ID3 tags. Resolves to nothing for a file that is not an MP3. */
export async function readTaggedCredit(bytes: Buffer): Promise<Partial<Credit> | undefined> {
  const tags = await parseBuffer(bytes).catch(() => undefined);
  if (tags?.format.container !== "MPEG") return undefined;
  return { author: tags.common.artist, licence: licenceIn(JSON.stringify(tags.native)) };
}
