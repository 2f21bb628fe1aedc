import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { QUESTION_COUNT, type Question } from "@duck/core/cards/challenge";
import { formatScore, isRight, QUESTION_MS, tenthsFor, type Answer } from "@duck/core/cards/scoring";
import { VIEW_LABELS } from "@duck/core/guide/views";
import Button from "@/components/ui/Button";
import ProgressBar from "@/components/ui/ProgressBar";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { ROSTER, type SpeciesId } from "@/content/roster";
import { useAppInFront } from "@/hooks/useAppInFront";
import { useCardPhoto } from "@/hooks/useCardPhoto";
import { useLatestCallback } from "@/hooks/useLatestCallback";
import { useQuestionClock } from "@/hooks/useQuestionClock";
import { useSteady } from "@/hooks/useSteady";
import { useTw } from "@/hooks/useTheme";
import { ask } from "@/stores/question";
import CardPicture from "./CardPicture";
import Choice, { type Verdict } from "./Choice";
import { leaveToCards } from "./leaveToCards";

/** How long a right answer stays up. A miss waits for Next, so that there is time to look. */
const RIGHT_ANSWER_MS = 1100;

type Props = {
  question: Question;
  number: number;
  /** Picks among the card's photos. */
  turn: number;
  score: number;
  answer?: Answer;
  onAnswer(answer: Answer): void;
  onNext(): void;
};

function verdictOn(id: SpeciesId, { question, picked }: Answer): Verdict {
  if (id === question.card.id) return "right";
  return id === picked ? "wrong" : "other";
}

function outcomeOf(answer: Answer): string {
  const plumage = VIEW_LABELS[answer.question.card.view];
  if (isRight(answer)) return `Right, +${formatScore(tenthsFor(answer))} · ${plumage}`;
  return `${answer.picked ? "Missed" : "Out of time"} · ${plumage}`;
}

/** Mounted afresh for each question, so that neither a clock nor a held press carries over to the next. */
export default function ChallengeQuestion(props: Props): ReactElement {
  const { question, number, turn, score, answer, onAnswer, onNext } = props;
  const tw = useTw();
  const photo = useCardPhoto(question.card, turn);
  const [shown, setShown] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const paused = !useAppInFront() || leaving;
  const running = shown && !paused && !answer;
  const steady = useSteady(answer ? "answered" : "asked");
  const clock = useQuestionClock(running, () => onAnswer({ question, usedMs: QUESTION_MS }));
  const right = answer !== undefined && isRight(answer);
  const moveOn = useLatestCallback(onNext);

  useEffect(() => {
    if (!right || paused) return;
    const timer = setTimeout(moveOn, RIGHT_ANSWER_MS);
    return () => clearTimeout(timer);
  }, [right, paused, moveOn]);

  async function leave(): Promise<void> {
    setLeaving(true);
    const message = "Your streak and misses are kept, but there will be no score.";
    if (await ask({ title: "Leave this challenge?", message, yes: "Leave", no: "Keep playing" })) leaveToCards();
    else setLeaving(false);
  }

  return (
    <Screen
      title={`${number} of ${QUESTION_COUNT}`}
      onBack={() => void leave()}
      corner={
        <Text kind="caption" tone="accent">
          Score {formatScore(score)}
        </Text>
      }
      actions={
        answer ? (
          <Button grow label={number < QUESTION_COUNT ? "Next" : "See score"} disabled={!steady} onPress={onNext} />
        ) : (
          <View style={tw`flex-1 flex-row items-center gap-3 px-2`}>
            <View style={tw`flex-1`}>
              <ProgressBar label="Time left" done={clock.leftMs / QUESTION_MS} />
            </View>
            <Text role="timer" kind="label" style={tw`min-w-10 text-right`}>
              {paused ? "Paused" : `${Math.ceil(clock.leftMs / 1000)} s`}
            </Text>
          </View>
        )
      }
    >
      <View style={tw`grow justify-center gap-2`}>
        <View aria-hidden={paused} style={paused && tw`opacity-0`}>
          <CardPicture card={question.card} photo={photo} onShown={() => setShown(true)} />
        </View>
        <Text
          aria-live="polite"
          kind="label"
          tone={!answer ? "muted" : right ? "accent" : "danger"}
          style={tw`text-center`}
        >
          {answer ? outcomeOf(answer) : "Which bird?"}
        </Text>
      </View>
      <View role="group" aria-label="Choices" style={tw`flex-row flex-wrap gap-2 -mb-3`}>
        {question.choices.map((id) => (
          <Choice
            key={id}
            name={ROSTER[id].name}
            verdict={answer && verdictOn(id, answer)}
            disabled={!running || !steady}
            onPress={() => onAnswer({ question, picked: id, usedMs: clock.usedMs() })}
          />
        ))}
      </View>
    </Screen>
  );
}
