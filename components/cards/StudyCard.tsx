import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { keyOf, type FlashCard } from "@duck/core/cards/card";
import type { Progress } from "@duck/core/cards/progress";
import type { Round } from "@duck/core/cards/round";
import Button from "@/components/ui/Button";
import ProgressBar from "@/components/ui/ProgressBar";
import RoundButton from "@/components/ui/RoundButton";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useCardPhoto } from "@/hooks/useCardPhoto";
import { useSteady } from "@/hooks/useSteady";
import { useTw } from "@/hooks/useTheme";
import { feelAnswer, feelFlip } from "@/lib/cards/haptics";
import { useTextScale } from "@/lib/platform/textSize";
import { saveStudyAnswer, undoStudyAnswer } from "@/stores/cardProgress";
import Flip from "./Flip";
import { leaveToCards } from "./leaveToCards";
import PictureAhead from "./PictureAhead";
import StudyBack from "./StudyBack";
import StudyFront from "./StudyFront";
import UnsavedNotice from "./UnsavedNotice";

type Props = { card: FlashCard; progress: Progress; round: Round };

/** One showing of the round's current card. It is mounted afresh for each, face up. */
export default function StudyCard({ card, progress, round }: Props): ReactElement {
  const tw = useTw();
  const scale = useTextScale();
  const [flipped, setFlipped] = useState(false);
  const steady = useSteady(flipped ? "back" : "front");
  const next = round.queue[1];
  const timesSeen = (one: FlashCard): number => progress.schedules[keyOf(one)]?.reps ?? 0;
  const photo = useCardPhoto(card, timesSeen(card));
  const done = round.size - round.queue.length;

  function flip(): void {
    feelFlip();
    setFlipped(true);
  }

  function grade(knew: boolean): void {
    feelAnswer(knew);
    saveStudyAnswer(card, knew);
  }

  const answer = { disabled: !steady, style: [tw`grow max-w-full px-1`, { flexBasis: 90 * scale }] };
  return (
    <Screen
      title="Study"
      subtitle={`${done} of ${round.size} done`}
      onBack={leaveToCards}
      corner={
        <Text kind="tab" tone="accent">
          Streak {progress.currentStreak}
        </Text>
      }
      actions={
        flipped ? (
          <View style={tw`flex-1 flex-row flex-wrap gap-2`}>
            <Button {...answer} label="Missed" look="danger" onPress={() => grade(false)} />
            <Button {...answer} label="Knew it" onPress={() => grade(true)} />
          </View>
        ) : (
          <>
            <Button grow disabled={!steady} label="Flip" onPress={flip} />
            <RoundButton
              icon="arrow-undo"
              label="Undo last answer"
              disabled={!steady || !progress.undo}
              onPress={undoStudyAnswer}
            />
          </>
        )
      }
    >
      <ProgressBar label="Round" done={done / round.size} />
      <UnsavedNotice />
      {flipped ? (
        <Flip>
          <StudyBack card={card} photo={photo} />
        </Flip>
      ) : (
        <StudyFront card={card} photo={photo} onFlip={flip} />
      )}
      {next && <PictureAhead card={next} turn={timesSeen(next)} />}
    </Screen>
  );
}
