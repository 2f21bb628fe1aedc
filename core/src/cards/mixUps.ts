import type { SpeciesId, View } from "@/content/roster";
import { isRight, type Answer } from "./scoring";

/** Two birds that this hunter confuses. Each confusion adds to `count`, and each time they are told apart takes one off. */
export type MixUp = { pair: [SpeciesId, SpeciesId]; view: View; count: number };

/** Keeps a pair that is confused again and again within reach of being cleared. */
const MAX_COUNT = 3;

/** The most confused pair comes first. */
export function mixUpsAfter(mixUps: readonly MixUp[], answer: Answer): readonly MixUp[] {
  const { question, picked } = answer;
  if (!picked) return mixUps;
  const { id, view } = question.card;
  const among = (birds: SpeciesId[], mixUp: MixUp): boolean =>
    mixUp.view === view && mixUp.pair.includes(id) && mixUp.pair.every((bird) => birds.includes(bird));
  const worstFirst = (list: MixUp[]): MixUp[] =>
    list.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);

  if (isRight(answer)) {
    return worstFirst(mixUps.map((one) => (among(question.choices, one) ? { ...one, count: one.count - 1 } : one)));
  }
  const earlier = mixUps.find((one) => among([id, picked], one));
  const count = Math.min(MAX_COUNT, (earlier?.count ?? 0) + 1);
  return worstFirst([{ pair: [id, picked], view, count }, ...mixUps.filter((one) => one !== earlier)]);
}
