import { require as load } from "tsx/cjs/api";

// Playwright's own loader reads content/ as CommonJS and finds none of its named exports.
export const { ROSTER, SPECIES_IDS } = load("../../content/roster.ts", import.meta.url);
export const { challengeParams } = load("../../core/src/cards/address.ts", import.meta.url);
export const { dealChallenge } = load("../../core/src/cards/challenge.ts", import.meta.url);
export const { taggedFlyways } = load("../../core/src/guide/flywayTags.ts", import.meta.url);
