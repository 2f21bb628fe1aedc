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
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [peeking, setPeeking] = useState(false);

  const ranked = rank(answers, (id) => levelAt(id, place, month));
  const question = nextQuestion(answers);
  const asking = peeking ? undefined : question;
  const anySure = answers.some(({ choice }) => choice !== null);

  function show(next: Answer[], peek = false): void {
    setAnswers(next);
    setPeeking(peek);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title="Bird in hand"
      scrollRef={scroller}
      onBack={peeking ? () => show(answers) : undefined}
      bar={asking && anySure && <RemainingBirds ranked={ranked} onPress={() => show(answers, true)} />}
      actions={
        <>
          <RoundButton
            icon="arrow-undo"
            label="Undo last answer"
            disabled={answers.length === 0}
            onPress={() => show(answers.slice(0, -1))}
          />
          {asking ? (
            <Button
              grow
              look="plain"
              label="Not sure"
              onPress={() => show([...answers, { question: asking, choice: null }])}
            />
          ) : question ? (
            <Button grow label="Keep going" onPress={() => show(answers)} />
          ) : (
            <Button grow label="Next bird" onPress={() => show([])} />
          )}
        </>
      }
    >
      {asking ? (
        <QuestionGrid question={asking} onAnswer={(choice) => show([...answers, { question: asking, choice }])} />
      ) : (
        <ShortList birds={anySure ? shortList(ranked) : []} place={place} month={month} />
      )}
      <NotInGuide />
      {answers.length > 0 && (
        <AnswerList answers={answers} onUndo={(undone) => show(answers.filter((answer) => answer !== undone))} />
      )}
    </Screen>
  );
}
