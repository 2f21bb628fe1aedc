export type Readiness = { guide: boolean; calls: boolean; deck: boolean; unrecordedCalls: number };

const NAMES = { guide: "the guide", calls: "the calls", deck: "the photo deck" } as const;
const PARTS = ["guide", "calls", "deck"] as const;

export const isAllStored = (readiness: Readiness): boolean => PARTS.every((part) => readiness[part]);

export function describeReadiness(readiness: Readiness): string {
  const { guide, calls, unrecordedCalls } = readiness;
  const missing = PARTS.filter((part) => !readiness[part]).map((part) => NAMES[part]);
  const next = guide && calls ? "Get it in Cards." : "Tap to save what is missing while you have a signal.";
  const stored = isAllStored(readiness)
    ? "Yes. The guide, calls and photo deck are on this device."
    : `Not yet. Missing: ${missing.join(", ")}. ${next}`;
  if (unrecordedCalls === 0) return stored;
  return `${stored} This version lacks ${unrecordedCalls} ${unrecordedCalls === 1 ? "recording" : "recordings"}.`;
}
