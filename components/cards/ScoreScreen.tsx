import { router } from "expo-router";
import type { ReactElement } from "react";
import type { Challenge } from "@duck/core/cards/challenge";
import { filterName } from "@duck/core/cards/filter";
import { formatScore, isRight, scoreOf, type Answer } from "@duck/core/cards/scoring";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import Notice from "@/components/ui/Notice";
import Screen from "@/components/ui/Screen";
import { useSteady } from "@/hooks/useSteady";
import { newChallengeHref } from "@/lib/cards/challengeHref";
import Figures from "./Figures";
import { leaveToCards } from "./leaveToCards";
import MissReview from "./MissReview";
import UnsavedNotice from "./UnsavedNotice";

type Props = { challenge: Challenge; answers: Answer[]; best: number; newBest: boolean; onReplay(): void };

export default function ScoreScreen({ challenge, answers, best, newBest, onReplay }: Props): ReactElement {
  const steady = useSteady("score");
  const misses = answers.filter((answer) => !isRight(answer));
  const right = `${answers.length - misses.length}/${answers.length}`;
  return (
    <Screen
      title="Your score"
      subtitle={filterName(challenge.filter)}
      onBack={leaveToCards}
      actions={
        <Button
          grow
          label="New challenge"
          disabled={!steady}
          onPress={() => router.replace(newChallengeHref(challenge.filter))}
        />
      }
    >
      <UnsavedNotice />
      <Figures figures={{ "Out of 40": formatScore(scoreOf(answers)), Right: right, Best: formatScore(best) }} />
      {newBest && <Notice mood="accent" icon="trophy" text="That is your best score yet." />}
      <Button label="Replay these birds" icon="refresh" look="plain" onPress={onReplay} />
      {misses.length === 0 ? (
        <EmptyState icon="checkmark-done" title="No misses" message="Faster answers earn a higher score." />
      ) : (
        <Notice text="The birds that you missed will lead your next Study round." />
      )}
      {misses.map((answer) => (
        <MissReview key={answer.question.card.id} answer={answer} turn={challenge.seed} />
      ))}
    </Screen>
  );
}
