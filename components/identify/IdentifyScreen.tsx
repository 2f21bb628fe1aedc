import { useRef, useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { levelAt } from "@duck/core/guide/places";
import type { Answer } from "@duck/core/identify/questions";
import { nextQuestion, rank, shortList } from "@duck/core/identify/ranking";
import Button from "@/components/ui/Button";
import RoundButton from "@/components/ui/RoundButton";
import Screen from "@/components/ui/Screen";
import { useHome } from "@/stores/home";
import AnswerList from "./AnswerList";
import NotInGuide from "./NotInGuide";
import QuestionGrid from "./QuestionGrid";
import RemainingBirds from "./RemainingBirds";
import ShortList from "./ShortList";

export default function IdentifyScreen(): ReactElement {
  const place = useHome((state) => state.value);
  const scroller = useRef<ScrollView>(null);
  const [month] = useState(() => new Date().getMonth());
  // Every set of answers so far, newest first, so that Undo also brings back a bird cleared by a stray tap.
  const [history, setHistory] = useState<Answer[][]>([]);
  const [peeking, setPeeking] = useState(false);

  const answers = history[0] ?? [];
  const ranked = rank(answers, (id) => levelAt(id, place, month));
  const question = nextQuestion(answers);
  const asking = peeking ? undefined : question;
  const anySure = answers.some(({ choice }) => choice !== null);

  function peek(on: boolean): void {
    setPeeking(on);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  function change(next: Answer[]): void {
    setHistory([next, ...history]);
    peek(false);
  }

  function undo(): void {
    setHistory(history.slice(1));
    peek(false);
  }

  return (
    <Screen
      title="Bird in hand"
      scrollRef={scroller}
      onBack={peeking ? () => peek(false) : undefined}
      bar={asking && anySure && <RemainingBirds ranked={ranked} onPress={() => peek(true)} />}
      actions={
        <>
          <RoundButton icon="arrow-undo" label="Undo" disabled={history.length === 0} onPress={undo} />
          {asking ? (
            <Button
              grow
              look="plain"
              label="Not sure"
              onPress={() => change([...answers, { question: asking, choice: null }])}
            />
          ) : question ? (
            <Button grow label="Keep going" onPress={() => peek(false)} />
          ) : (
            <Button grow label="Next bird" onPress={() => change([])} />
          )}
        </>
      }
    >
      {asking ? (
        <QuestionGrid question={asking} onAnswer={(choice) => change([...answers, { question: asking, choice }])} />
      ) : (
        <ShortList birds={anySure ? shortList(ranked) : []} place={place} month={month} />
      )}
      <NotInGuide />
      {answers.length > 0 && (
        <AnswerList answers={answers} onUndo={(undone) => change(answers.filter((answer) => answer !== undone))} />
      )}
    </Screen>
  );
}
