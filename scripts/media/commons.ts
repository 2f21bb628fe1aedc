import { z } from "zod";
import type { Credit } from "@/lib/media/types";
import type { Get } from "./politeClient";

export type CommonsFile = { url: string; credit: Partial<Credit> };

const TITLES_PER_REQUEST = 50;
const ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'", nbsp: " " };

const field = z.object({ value: z.string() }).optional();
const renames = z.array(z.object({ from: z.string(), to: z.string() })).default([]);
const imageInfo = z.object({
  url: z.url(),
  thumburl: z.url().optional(),
  extmetadata: z.object({ Artist: field, LicenseShortName: field, LicenseUrl: field }).catch({}),
});
const reply = z.object({
  query: z.object({
    normalized: renames,
    redirects: renames,
    pages: z.array(z.object({ title: z.string(), imageinfo: z.array(imageInfo).optional() })),
  }),
});

function plainText(html: string | undefined): string | undefined {
  return html
    ?.replace(/<(\w+)[^>]*display:\s*none[^>]*>.*?<\/\1>/gs, "")
    .replace(/<\/?(br|p|div|li|td)\b[^>]*>/g, " ")
    .replace(/<[^>]*>/g, "")
    .replace(/&#(x?[0-9a-f]+);/gi, (_, code: string) => String.fromCodePoint(Number(`0${code}`)))
    .replace(/&(\w+);/g, (entity, name: string) => ENTITIES[name] ?? entity)
    .replace(/\s+/g, " ")
    .trim();
}

function parseReply(body: Buffer | undefined): z.infer<typeof reply>["query"] | undefined {
  try {
    return reply.parse(JSON.parse(String(body))).query;
  } catch {
    // No answer, or a page that is not the API's: these titles count as missing until the next build.
    return undefined;
  }
}

/** Asks Wikimedia Commons where each title's picture is and whose it is. A title that is gone is left out. */
export async function lookUpCommons(api: string, titles: string[], get: Get): Promise<Map<string, CommonsFile>> {
  const files = new Map<string, CommonsFile>();
  for (let at = 0; at < titles.length; at += TITLES_PER_REQUEST) {
    const batch = titles.slice(at, at + TITLES_PER_REQUEST);
    const parameters = new URLSearchParams({
      action: "query",
      format: "json",
      formatversion: "2",
      redirects: "1",
      prop: "imageinfo",
      iiprop: "url|size|mime|extmetadata",
      iiurlwidth: "1280",
      titles: batch.join("|"),
    });
    const query = parseReply(await get(`${api}?${parameters}`));
    if (!query) continue;
    for (const title of batch) {
      const current = [...query.normalized, ...query.redirects].reduce(
        (name, { from, to }) => (name === from ? to : name),
        title,
      );
      const info = query.pages.find((page) => page.title === current)?.imageinfo?.[0];
      if (!info) continue;
      const { Artist, LicenseShortName, LicenseUrl } = info.extmetadata;
      files.set(title, {
        url: info.thumburl ?? info.url,
        credit: {
          author: plainText(Artist?.value),
          licence: plainText(LicenseShortName?.value),
          licenceUrl: LicenseUrl?.value,
        },
      });
    }
  }
  return files;
}
