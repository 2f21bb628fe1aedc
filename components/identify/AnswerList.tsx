import type { ReactElement } from "react";
import { QUESTIONS, wordsFor, type Answer } from "@duck/core/identify/questions";
import Icon from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";

type Props = { answers: Answer[]; onUndo(answer: Answer): void };

export default function AnswerList({ answers, onUndo }: Props): ReactElement {
  return (
    <RowGroup title="Your answers" note="Tap an answer to take it back.">
      {answers.map((answer) => (
        <Row
          key={answer.question}
          title={wordsFor(answer)}
          detail={QUESTIONS[answer.question].topic}
          label={`Undo ${QUESTIONS[answer.question].topic}: ${wordsFor(answer)}`}
          trailing={<Icon name="close-circle" tone="edge" />}
          onPress={() => onUndo(answer)}
        />
      ))}
    </RowGroup>
  );
}
