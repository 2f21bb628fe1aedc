import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

export const MAX_SEED = 2 ** 31 - 1;

export type Dice = {
  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number;
  shuffle<T>(items: readonly T[]): T[];
  /** Draws `count` different items, each with a chance in proportion to its whole-number weight. */
  draw<T>(items: readonly T[], count: number, weigh: (item: T) => number): T[];
};

/** Whole-number arithmetic only, so that a seed gives the same throws on every engine. */
export function diceFrom(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  // Near seeds start with near throws until the generator has jumped.
  generator.unsafeJump?.();
  const below: Dice["below"] = (limit) => unsafeUniformIntDistribution(0, limit - 1, generator);
  const draw: Dice["draw"] = (items, count, weigh) => {
    const left = items.map((item) => ({ item, weight: weigh(item) }));
    return Array.from({ length: Math.min(count, items.length) }, () => {
      let ticket = below(left.reduce((sum, { weight }) => sum + weight, 0));
      const index = left.findIndex(({ weight }) => (ticket -= weight) < 0);
      return left.splice(index, 1)[0]!.item;
    });
  };
  return { below, draw, shuffle: (items) => draw(items, items.length, () => 1) };
}
