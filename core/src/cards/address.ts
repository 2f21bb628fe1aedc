import { FLYWAYS } from "@/content/flyways";
import { DEALING_VERSION, type Challenge } from "./challenge";
import { MAX_SEED } from "./dice";
import { westToEast } from "./filter";

export type ChallengeParams = { seed: string; flyways: string; version: string };

export function challengeParams({ seed, filter }: Challenge): ChallengeParams {
  return { seed: String(seed), flyways: westToEast(filter).join(",") || "all", version: String(DEALING_VERSION) };
}

const isWhole = (text: unknown): boolean => typeof text === "string" && /^\d+$/.test(text);

export function readChallenge(params: Record<string, unknown>): Challenge | "unknown-version" | "broken" {
  const { seed, flyways, version } = params;
  if (!isWhole(version)) return "broken";
  if (Number(version) !== DEALING_VERSION) return "unknown-version";
  if (!isWhole(seed) || Number(seed) > MAX_SEED || typeof flyways !== "string") return "broken";
  const names = flyways === "all" ? [] : flyways.split(",");
  const filter = FLYWAYS.filter((flyway) => names.includes(flyway));
  return filter.length === names.length ? { seed: Number(seed), filter } : "broken";
}
