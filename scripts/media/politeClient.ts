import { setTimeout as sleep } from "node:timers/promises";

/** Resolves to the body, or to nothing where the origin will not give it. */
export type Get = (url: string) => Promise<Buffer | undefined>;

export type Patience = { connectMs: number; transferMs: number; pauseMs: number; longestWaitMs: number };

const PATIENCE: Patience = { connectMs: 8_000, transferMs: 120_000, pauseMs: 200, longestWaitMs: 60_000 };
const TRIES = 3;

/** Wikimedia asks every client to name itself and a way to reach whoever runs it. */
const userAgent = (): string => `DuckHuntLog/1.0 (media build; ${process.env.MEDIA_CONTACT || "no contact set"})`;

function retryAfterMs(response: Response): number | undefined {
  const header = response.headers.get("retry-after");
  if (header === null) return undefined;
  const wait = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(wait) ? undefined : Math.max(0, wait);
}

/**
 * Waits and retries when an origin is busy, and leaves alone one that stays busy or stops answering.
 * If the very first request gets no answer there is no network, and nothing more is asked of anyone.
 */
export function createPoliteClient(patience: Patience = PATIENCE): Get {
  const givenUp = new Set<string>();
  let network: "unknown" | "up" | "down" = "unknown";

  async function request(url: string): Promise<{ response: Response; body: Buffer }> {
    const abort = new AbortController();
    let timer = setTimeout(() => abort.abort(), patience.connectMs);
    try {
      const response = await fetch(url, { headers: { "User-Agent": userAgent() }, signal: abort.signal });
      network = "up";
      clearTimeout(timer);
      timer = setTimeout(() => abort.abort(), patience.transferMs);
      return { response, body: Buffer.from(await response.arrayBuffer()) };
    } finally {
      clearTimeout(timer);
    }
  }

  return async (url) => {
    const { host } = new URL(url);
    if (network === "down" || givenUp.has(host)) return undefined;
    let waitMs = patience.pauseMs;
    for (let attempt = 1; attempt <= TRIES && waitMs <= patience.longestWaitMs; attempt++) {
      await sleep(waitMs);
      const answer = await request(url).catch(() => undefined);
      if (answer?.response.ok) return answer.body;
      if (answer && answer.response.status !== 429 && answer.response.status < 500) return undefined;
      if (network === "unknown") {
        network = "down";
        break;
      }
      waitMs = (answer && retryAfterMs(answer.response)) ?? patience.pauseMs * 5 ** attempt;
    }
    givenUp.add(host);
    console.warn(`Could not download from ${host}. The next build tries again for what is missing.`);
    return undefined;
  };
}
