export type Problem = "no-signal" | "no-address" | "no-deck" | "bad-reply" | "damaged" | "storage";

export class DeckError extends Error {
  constructor(readonly problem: Problem) {
    super(`The deck download failed: ${problem}`);
  }
}

/** Network and zip faults are named where they happen, so anything else came from the device's storage. */
export const problemOf = (error: unknown): Problem => (error instanceof DeckError ? error.problem : "storage");

export function failAs(problem: Problem): () => never {
  return () => {
    throw new DeckError(problem);
  };
}
