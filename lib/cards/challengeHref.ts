import type { Href } from "expo-router";
import { challengeParams } from "@duck/core/cards/address";
import { MAX_SEED } from "@duck/core/cards/dice";
import type { Filter } from "@duck/core/cards/filter";

export function newChallengeHref(filter: Filter): Href {
  return { pathname: "/challenge", params: challengeParams({ seed: Math.floor(Math.random() * MAX_SEED), filter }) };
}
