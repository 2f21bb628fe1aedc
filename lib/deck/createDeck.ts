import { create, type StoreApi, type UseBoundStore } from "zustand";
import { decodeSaved, encodeSaved } from "@/lib/saved/format";
import type { KeyValue } from "@/lib/saved/keyValue";
import { fetchMissingPieces, piecesFolder, storedBytes, type Job } from "./download";
import type { DeckFiles } from "./files";
import type { Manifest } from "./manifest";
import { DeckError, problemOf } from "./problem";
import type { DeckSource } from "./source";
import type { DeckState } from "./state";
import { isWhole, unpack, type InstalledDeck, type Sha256 } from "./unpack";

export type Deck = {
  useStore: UseBoundStore<StoreApi<DeckState>>;
  /** Resolves once the saved deck is read, and an interrupted download has started again. */
  opened: Promise<void>;
  /** Starts, resumes, retries or updates. Resolves when the download ends or is stopped. */
  download(): Promise<void>;
  pause(): Promise<void>;
  /** Drops an unfinished download, and keeps a ready deck. */
  cancel(): Promise<void>;
  remove(): Promise<void>;
  /** Looks at the stored files again, and stops being ready if any is gone. */
  verify(): Promise<void>;
  checkForUpdate(): Promise<void>;
};

type Options = { disk: KeyValue; files: DeckFiles; source: DeckSource; sha256: Sha256; firstRetryMs?: number };
type Pending = { sha256: string; bytes: number; paused: boolean };

const INSTALLED = "deck.installed";
const PENDING = "deck.pending";
const LONGEST_RETRY_MS = 30_000;

function wait(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      signal.removeEventListener("abort", end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    signal.addEventListener("abort", end);
  });
}

export function createDeck({ disk, files, source, sha256, firstRetryMs = 1000 }: Options): Deck {
  const useStore = create<DeckState>(() => ({ loaded: false }));
  const { getState, setState } = useStore;
  let current = new AbortController();
  let queue = Promise.resolve();

  const save = (key: string, value: InstalledDeck | Pending): Promise<void> => disk.set(key, encodeSaved(value, []));

  async function read<T>(key: string): Promise<T | undefined> {
    const text = await disk.get(key);
    return text === null ? undefined : decodeSaved<T>(text, []);
  }

  /** Stops the task that is running and starts this one after it, so that two never write at once. */
  function takeOver(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    current.abort();
    const { signal } = (current = new AbortController());
    const fail = (): void => setState({ loaded: true, download: { phase: "failed", problem: "storage" } });
    return (queue = queue.then(() => task(signal)).catch(fail));
  }

  function doneSoFar(): number {
    const { download } = getState();
    if (!download || download.phase === "failed") return 0;
    return download.phase === "unpacking" ? 1 : download.done;
  }

  async function showInstalled(): Promise<void> {
    const deck = await read<InstalledDeck>(INSTALLED);
    if (!deck || !(await isWhole(deck, files))) return setState({ ready: undefined, updateBytes: undefined });
    if (deck.sha256 === getState().ready?.sha256) return;
    const photos = await Promise.all(
      deck.photos.map(async ({ file, species, view, credit }) => {
        return { uri: await files.uri(deck.sha256, file), species, view, credit };
      }),
    );
    setState({ ready: { sha256: deck.sha256, bytes: deck.bytes, photos }, updateBytes: undefined });
  }

  /** Asks the disk which deck is installed, so that a failed read stops the sweep instead of costing that deck. */
  async function sweep(...keep: string[]): Promise<void> {
    const installed = await read<InstalledDeck>(INSTALLED);
    for (const folder of await files.folders()) {
      if (folder !== installed?.sha256 && !keep.includes(folder)) await files.remove(folder);
    }
  }

  async function dropDownload(): Promise<void> {
    await disk.removeMany([PENDING]);
    await sweep();
    setState({ download: undefined });
  }

  async function install(deck: Manifest, signal: AbortSignal): Promise<void> {
    const job = (phase: "downloading" | "unpacking"): Job => ({
      deck,
      files,
      signal,
      onProgress: (done) => setState({ download: { phase, done } }),
    });
    await save(PENDING, { sha256: deck.sha256, bytes: deck.bytes, paused: false });
    await sweep(piecesFolder(deck));
    await fetchMissingPieces(job("downloading"), source);
    setState({ download: { phase: "unpacking", done: 0 } });
    const installed = await unpack(job("unpacking"), sha256);
    if (!(await isWhole(installed, files))) throw new DeckError("storage");
    // This one write swaps the old deck for the new.
    await save(INSTALLED, installed);
    await showInstalled();
  }

  async function installLatest(signal: AbortSignal): Promise<void> {
    const deck = await source.manifest(signal);
    try {
      if (deck.sha256 !== getState().ready?.sha256) await install(deck, signal);
    } catch (error) {
      const problem = problemOf(error);
      if (problem === "damaged") await files.remove(piecesFolder(deck));
      const deckChanged = problem === "bad-reply" && (await source.manifest(signal)).sha256 !== deck.sha256;
      if (deckChanged) return installLatest(signal);
      throw error;
    }
    setState({ updateBytes: undefined });
    await dropDownload();
  }

  async function keepTrying(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    setState({ download: { phase: "downloading", done: doneSoFar() } });
    for (let delay = firstRetryMs; !signal.aborted; delay = Math.min(delay * 2, LONGEST_RETRY_MS)) {
      const before = doneSoFar();
      try {
        return await installLatest(signal);
      } catch (error) {
        if (signal.aborted) return;
        const problem = problemOf(error);
        if (problem !== "no-signal") return setState({ download: { phase: "failed", problem } });
      }
      if (doneSoFar() > before) delay = firstRetryMs;
      setState({ download: { phase: "waiting", done: doneSoFar() } });
      await wait(delay, signal);
    }
  }

  const opened = takeOver(async (signal) => {
    await showInstalled();
    const pending = await read<Pending>(PENDING);
    const done = pending ? (await storedBytes(pending, files)) / pending.bytes : 0;
    setState({ loaded: true, download: pending && { phase: pending.paused ? "paused" : "downloading", done } });
    if (pending && !pending.paused && !signal.aborted) void takeOver(keepTrying);
  });

  return {
    useStore,
    opened,
    download: () => takeOver(keepTrying),
    cancel: () => takeOver(dropDownload),
    pause: () =>
      takeOver(async () => {
        if (!getState().download) return;
        setState({ download: { phase: "paused", done: doneSoFar() } });
        const pending = await read<Pending>(PENDING);
        if (pending) await save(PENDING, { ...pending, paused: true });
      }),
    remove: () =>
      takeOver(async () => {
        await disk.removeMany([INSTALLED]);
        await showInstalled();
        await dropDownload();
      }),
    verify: () => opened.then(showInstalled).catch(() => setState({ ready: undefined })),
    async checkForUpdate() {
      await opened;
      if (!getState().ready) return;
      // With no signal there is no news, and the deck on the device is as good as it was.
      const latest = await source.manifest().catch(() => undefined);
      const { ready } = getState();
      if (latest && ready) setState({ updateBytes: latest.sha256 === ready.sha256 ? undefined : latest.bytes });
    },
  };
}
