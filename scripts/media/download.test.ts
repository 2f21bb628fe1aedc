import sharp from "sharp";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { openCache } from "./cache";
import { downloadSource } from "./download";
import { sha256 } from "./original";
import { createPoliteClient } from "./politeClient";
import { encodeMp3 } from "./sounds";
import { scratchFolder, startOrigin } from "./testing/origin";

const PATIENCE = { connectMs: 20_000, transferMs: 20_000, pauseMs: 1, longestWaitMs: 5_000 };
const JPEG = await sharp({ create: { width: 30, height: 20, channels: 3, background: "teal" } })
  .jpeg()
  .toBuffer();
const MP3 = encodeMp3({ samples: new Float32Array(44_100), sampleRate: 44_100 });
const CREDIT = { author: "A. Birder", licence: "CC BY 2.0" };

const entry = (origin, credit = {}) => ({ id: "entry", source: "https://example.org/page", origin, ...credit });

/** Each call of the result is one build, and all of them share a cache. */
function builds(address: string, photos = []) {
  const cache = openCache(scratchFolder());
  const origins = { commonsApi: `${address}/api`, xenoCanto: address };
  return () =>
    downloadSource({ photos, paintings: [], calls: [] }, { cache, origins, get: createPoliteClient(PATIENCE) });
}

function tagged(frames: Record<string, string>): Buffer {
  const body = Buffer.concat(
    Object.entries(frames).map(([id, text]) =>
      Buffer.from(`${id}\0\0\0${String.fromCharCode(text.length + 1)}\0\0\0${text}`, "latin1"),
    ),
  );
  return Buffer.concat([Buffer.from("ID3\x03\0\0\0\0"), Buffer.from([body.length >> 7, body.length & 127]), body, MP3]);
}

beforeEach(() => void vi.spyOn(console, "warn").mockImplementation(() => {}));

describe("the polite client", () => {
  it("names the app, and waits as long as Retry-After says", async () => {
    const times: number[] = [];
    const { address } = await startOrigin((_, response, request) => {
      if (times.push(performance.now()) === 1) response.writeHead(429, { "Retry-After": "1" }).end();
      else response.end(request.headers["user-agent"]);
    });
    expect(String(await createPoliteClient(PATIENCE)(address))).toMatch(/^DuckHuntLog\//);
    expect(times[1] - times[0]).toBeGreaterThan(950);
  });

  it.each([
    ["stays busy", 503, {}, 3],
    ["asks for a long wait", 429, { "Retry-After": "3600" }, 1],
    ["lacks both files", 404, {}, 2],
  ])("stops asking an origin that %s", async (_, status, headers, requests) => {
    const { address, asked } = await startOrigin((_, response) => response.writeHead(status, headers).end());
    const get = createPoliteClient(PATIENCE);
    expect([await get(`${address}/a`), await get(`${address}/b`)]).toEqual([undefined, undefined]);
    expect(asked).toHaveLength(requests);
  });

  it("gives up on every origin when the first request hangs", async () => {
    const silent = await startOrigin(() => {});
    const other = await startOrigin((_, response) => response.end("hello"));
    const get = createPoliteClient({ ...PATIENCE, connectMs: 100 });
    expect([await get(silent.address), await get(other.address)]).toEqual([undefined, undefined]);
    expect(other.asked).toEqual([]);
  });

  it("tries again when a transfer is cut", async () => {
    const { address, asked } = await startOrigin((_, response) => {
      if (asked.length > 1) return response.end("whole");
      response.writeHead(200, { "Content-Length": 5 }).write("wh", () => response.socket.end());
    });
    expect(String(await createPoliteClient(PATIENCE)(address))).toBe("whole");
  });
});

describe("downloading", () => {
  it("refuses a file with the wrong checksum, gets it at the next build, and then never asks again", async () => {
    const { address, asked } = await startOrigin((_, response) => response.end(asked.length === 1 ? "<html>" : JPEG));
    const pinned = entry({ file: "a.jpg", url: `${address}/a.jpg`, sha256: sha256(JPEG) }, CREDIT);
    const build = builds(address);
    expect(await build()(pinned)).toBeUndefined();
    expect((await build()(pinned)).credit.licenceUrl).toBe("https://creativecommons.org/licenses/by/2.0/");
    expect((await build()(pinned)).bytes).toEqual(JPEG);
    expect(asked).toHaveLength(2);
  });

  it("takes Commons's credit over the catalog's, follows renames, and drops what is gone, broken or uncredited", async () => {
    const extmetadata = {
      Artist: { value: '<a href="//x">Ren&#233;e &amp; Bo</a><span style="display: none;">hidden</span>' },
      LicenseShortName: { value: "CC BY-SA 4.0" },
    };
    const { address, asked } = await startOrigin((url, response) => {
      if (url.pathname !== "/api") return response.end(url.pathname === "/thumb" ? JPEG : "<html>");
      const page = (title, path, extmetadata) => ({
        title,
        imageinfo: [{ url: `${address}/full`, thumburl: address + path, extmetadata }],
      });
      const query = {
        normalized: [{ from: "File:A_b", to: "File:A b" }],
        redirects: [{ from: "File:A b", to: "File:New" }],
        pages: [
          page("File:New", "/thumb", extmetadata),
          page("File:Broken", "/html", extmetadata),
          page("File:Bare", "/thumb", []),
          { title: "File:Gone", missing: true },
        ],
      };
      response.end(JSON.stringify({ query }));
    });
    const renamed = entry({ commons: "File:A_b" }, CREDIT);
    const unusable = ["File:Broken", "File:Bare", "File:Gone"].map((commons) => entry({ commons }));
    const build = builds(address, [renamed, ...unusable]);
    const source = build();
    const original = await source(renamed);
    expect(original.credit).toMatchObject({ author: "Renée & Bo", licence: "CC BY-SA 4.0" });
    for (const photo of unusable) expect(await source(photo)).toBeUndefined();

    asked.length = 0;
    expect(await build()(renamed)).toEqual(original);
    expect(asked).toEqual([]);
  });

  it("asks Commons about 50 titles at a time, and survives a reply that is not JSON", async () => {
    const { address, asked } = await startOrigin((_, response) => response.end("<html>"));
    const photos = Array.from({ length: 120 }, (_, index) => entry({ commons: `File:${index}` }));
    expect(await builds(address, photos)()(photos[0])).toBeUndefined();
    expect(asked.map((url) => url.searchParams.get("titles").split("|").length)).toEqual([50, 50, 20]);
  });

  it.each([
    [
      "a license address",
      tagged({ TPE1: "Pat", TCOP: "//creativecommons.org/licenses/by-nc-nd/2.5/" }),
      "CC BY-NC-ND 2.5",
    ],
    [
      "a license in words",
      tagged({ TPE1: "Pat", TCOP: "Creative Commons Attribution-NonCommercial-ShareAlike 4.0" }),
      "CC BY-NC-SA 4.0",
    ],
    ["no license", tagged({ TPE1: "Pat" }), undefined],
    ["no sound", Buffer.from("<html>Key required</html>"), undefined],
  ])("credits or skips a xeno-canto file with %s", async (_, body, licence) => {
    const { address, asked } = await startOrigin((_, response) => response.end(body));
    const original = await builds(address)()(entry({ xenoCanto: 7 }));
    expect(original?.credit).toEqual(licence && expect.objectContaining({ author: "Pat", licence }));
    expect(asked[0].pathname).toBe("/7/download");
  });
});
