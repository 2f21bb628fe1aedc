import { useRef, useState, type ReactElement } from "react";
import { dealChallenge, type Challenge } from "@duck/core/cards/challenge";
import { isRight, scoreOf, type Answer } from "@duck/core/cards/scoring";
import { feelAnswer } from "@/lib/cards/haptics";
import { saveChallengeAnswer, saveChallengeScore, useCardProgress } from "@/stores/cardProgress";
import ChallengeQuestion from "./ChallengeQuestion";
import PictureAhead from "./PictureAhead";
import ScoreScreen from "./ScoreScreen";

type Props = { challenge: Challenge; onReplay(): void };

export default function ChallengeRun({ challenge, onReplay }: Props): ReactElement {
  const [questions] = useState(() => dealChallenge(challenge));
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [index, setIndex] = useState(0);
  const [newBest, setNewBest] = useState(false);
  const best = useCardProgress(({ value }) => value.bestChallengeScore);
  /** Two fingers, or a tap and the timeout, can both arrive before the next render. */
  const answered = useRef(0);

  function record(answer: Answer): void {
    if (answered.current > index) return;
    answered.current = index + 1;
    const all = [...answers, answer];
    setAnswers(all);
    feelAnswer(isRight(answer));
    saveChallengeAnswer(answer);
    if (all.length < questions.length) return;
    setNewBest(scoreOf(all) > best);
    saveChallengeScore(scoreOf(all));
  }

  const [question, next] = questions.slice(index);
  if (!question) {
    return <ScoreScreen challenge={challenge} answers={answers} best={best} newBest={newBest} onReplay={onReplay} />;
  }
  return (
    <>
      <ChallengeQuestion
        key={index}
        question={question}
        number={index + 1}
        turn={challenge.seed}
        score={scoreOf(answers)}
        answer={answers[index]}
        onAnswer={record}
        onNext={() => setIndex(index + 1)}
      />
      {next && <PictureAhead card={next.card} turn={challenge.seed} />}
    </>
  );
}
