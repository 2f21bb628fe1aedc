import { createHash } from "node:crypto";
import { expect, test } from "vitest";
import { FLYWAYS } from "@/content/flyways";
import { dealChallenge, DEALING_VERSION } from "./challenge";

// If this fails, shared challenges would deal differently: raise DEALING_VERSION, then pin again with `vitest run pinnedDeal -u`.
test("the dealing version still deals what it always has", () => {
  const filters = [[], ...FLYWAYS.map((flyway) => [flyway])];
  const deals = filters.flatMap((filter) => Array.from({ length: 40 }, (_, seed) => dealChallenge({ seed, filter })));
  const digest = createHash("sha256").update(JSON.stringify(deals)).digest("hex").slice(0, 16);
  expect({ version: DEALING_VERSION, digest, first: deals[0][0] }).toMatchInlineSnapshot(`
    {
      "digest": "481a6c7d5d63bf79",
      "first": {
        "card": {
          "id": "canada-goose",
          "view": "adult",
        },
        "choices": [
          "cackling-goose",
          "canada-goose",
          "brant",
          "greater-white-fronted-goose",
        ],
      },
      "version": 1,
    }
  `);
});
