import type { AxiosRequestConfig, AxiosResponse } from "axios";
import type { Manifest } from "./manifest";
import { DeckError, failAs } from "./problem";

export type DeckSource = {
  manifest(signal?: AbortSignal): Promise<Manifest>;
  /** The bytes from `start` up to `end`, or the whole zip from a server that ignores Range. */
  range(deck: Manifest, start: number, end: number, signal: AbortSignal): Promise<{ start: number; bytes: Uint8Array }>;
};

const MANIFEST_TIMEOUT_MS = 20_000;
const RANGE_TIMEOUT_MS = 120_000;

export function createDeckSource(baseURL: string | undefined): DeckSource {
  async function get<T>(path: string, config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
    if (!baseURL) throw new DeckError("no-address");
    const { default: axios } = await import("axios").catch(failAs("no-signal"));
    return axios.get<T>(path, { ...config, baseURL, validateStatus: null }).catch(failAs("no-signal"));
  }

  return {
    async manifest(signal) {
      const { status, data } = await get<unknown>("/api/deck", { signal, timeout: MANIFEST_TIMEOUT_MS });
      if (status === 404) throw new DeckError("no-deck");
      const { manifestSchema } = await import("./manifest").catch(failAs("no-signal"));
      const parsed = manifestSchema.safeParse(data);
      if (!parsed.success) throw new DeckError("bad-reply");
      if (parsed.data.photos.length === 0) throw new DeckError("no-deck");
      return parsed.data;
    },

    async range(deck, start, end, signal) {
      const { status, data } = await get<ArrayBuffer>(`/api/deck/${deck.sha256}.zip`, {
        signal,
        timeout: RANGE_TIMEOUT_MS,
        responseType: "arraybuffer",
        headers: { Range: `bytes=${start}-${end - 1}` },
      });
      const bytes = new Uint8Array(data);
      if (status === 206 && bytes.length === end - start) return { start, bytes };
      if (status === 200 && bytes.length === deck.bytes) return { start: 0, bytes };
      throw new DeckError("bad-reply");
    },
  };
}
