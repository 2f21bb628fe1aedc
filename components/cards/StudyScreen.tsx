import { useEffect, useState, type ReactElement } from "react";
import { keyOf } from "@duck/core/cards/card";
import { scopeOf } from "@duck/core/cards/studySets";
import EmptyState from "@/components/ui/EmptyState";
import Loading from "@/components/ui/Loading";
import Screen from "@/components/ui/Screen";
import { useLatestCallback } from "@/hooks/useLatestCallback";
import { useStudyChoice } from "@/hooks/useStudyChoice";
import { openRound, useCardProgress } from "@/stores/cardProgress";
import { leaveToCards } from "./leaveToCards";
import RoundSummary from "./RoundSummary";
import StudyCard from "./StudyCard";

export default function StudyScreen(): ReactElement {
  const { choice, homeFlyways, needsFlyway, loading } = useStudyChoice();
  const progress = useCardProgress(({ value }) => value);
  const [openedScope, setOpenedScope] = useState<string>();
  const scope = scopeOf(choice);
  const deal = useLatestCallback(() => openRound(choice, homeFlyways));

  useEffect(() => {
    if (!loading && !needsFlyway) void deal().then(() => setOpenedScope(scope));
  }, [loading, needsFlyway, scope, deal]);

  const { round, schedules } = progress;
  const opened = openedScope === scope;
  if (needsFlyway || !opened || !round?.size) {
    return (
      <Screen title="Study" onBack={leaveToCards}>
        {needsFlyway || opened ? (
          <EmptyState
            icon="albums-outline"
            title="No cards here"
            message={`Go back to Cards and pick ${needsFlyway ? "a flyway" : "another set to study"}.`}
          />
        ) : (
          <Loading label="Dealing your cards" />
        )}
      </Screen>
    );
  }
  const [card] = round.queue;
  if (!card) return <RoundSummary round={round} onNextRound={() => void deal()} />;
  const key = keyOf(card);
  return <StudyCard key={`${key} ${schedules[key]?.reps}`} card={card} progress={progress} round={round} />;
}
