import type { DeckState, Download } from "./state";

const PROBLEMS: Record<Extract<Download, { phase: "failed" }>["problem"], string> = {
  "no-address": "This build has no server to get the deck from. Cards still work with the guide's pictures.",
  "no-deck": "The server has no deck right now. Cards still work with the guide's pictures.",
  "bad-reply": "The reply was not the deck. If this Wi-Fi has a sign-in page, finish that, then try again.",
  damaged: "The deck arrived damaged and was thrown away. Try again.",
  storage: "This device could not store the deck. Free some space, then try again.",
};

const megabytes = (bytes: number): string => `${Math.max(0.1, bytes / 1e6).toFixed(1)}\u00a0MB`;

type Words = { status: string; detail: string };

function describeDownload(download: Download, updating: boolean): Words {
  if (download.phase === "failed") return { status: "Download failed", detail: PROBLEMS[download.problem] };
  const percent = `${Math.floor(download.done * 100)}%`;
  const meanwhile = `Cards use ${updating ? "your current deck" : "the guide's pictures"} until it is done.`;
  switch (download.phase) {
    case "downloading":
      return { status: `Downloading ${percent}`, detail: meanwhile };
    case "unpacking":
      return { status: `Unpacking ${percent}`, detail: meanwhile };
    case "paused":
      return { status: `Paused at ${percent}`, detail: meanwhile };
    case "waiting":
      return { status: `Waiting for signal at ${percent}`, detail: "It goes on from here when the signal is back." };
  }
}

export function describeDeck({ loaded, ready, download, updateBytes }: DeckState): Words {
  if (!loaded) return { status: "Checking", detail: "Looking for the deck on this device." };
  if (download) return describeDownload(download, ready !== undefined);
  if (!ready) return { status: "Not downloaded", detail: "More photos to study with no signal. Up to 25 MB." };
  if (updateBytes) return { status: "Ready", detail: `A newer deck is available (${megabytes(updateBytes)}).` };
  return { status: "Ready", detail: `${ready.photos.length} extra photos on this device (${megabytes(ready.bytes)}).` };
}
