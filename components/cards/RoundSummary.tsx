import type { ReactElement } from "react";
import { keyOf } from "@duck/core/cards/card";
import type { Round } from "@duck/core/cards/round";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import { useSteady } from "@/hooks/useSteady";
import { undoStudyAnswer } from "@/stores/cardProgress";
import BirdRow from "./BirdRow";
import { leaveToCards } from "./leaveToCards";
import UnsavedNotice from "./UnsavedNotice";

type Props = { round: Round; onNextRound(): void };

export default function RoundSummary({ round: { size, missed }, onNextRound }: Props): ReactElement {
  const steady = useSteady("summary");
  return (
    <Screen
      title="Study"
      onBack={leaveToCards}
      actions={<Button grow label="Next round" disabled={!steady} onPress={onNextRound} />}
    >
      <UnsavedNotice />
      <EmptyState
        icon="checkmark-done"
        title="Round done"
        message={`You knew ${size - missed.length} of ${size} at first sight.`}
      >
        <Button label="Undo last answer" icon="arrow-undo" look="plain" onPress={undoStudyAnswer} />
      </EmptyState>
      {missed.length > 0 && (
        <RowGroup title="Worth another look">
          {missed.map((card) => (
            <BirdRow key={keyOf(card)} card={card} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
