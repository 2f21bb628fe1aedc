import { useEffect, useRef, useState } from "react";
import { QUESTION_MS } from "@duck/core/cards/scoring";
import { useLatestCallback } from "./useLatestCallback";

const TICK_MS = 100;

type QuestionClock = { leftMs: number; usedMs(): number };

/** One question's time, which passes only while `running`. */
export function useQuestionClock(running: boolean, onTimeout: () => void): QuestionClock {
  const [leftMs, setLeftMs] = useState(QUESTION_MS);
  const clock = useRef<{ bankedMs: number; since?: number }>({ bankedMs: 0 });
  const timeOut = useLatestCallback(onTimeout);

  useEffect(() => {
    if (!running) return;
    const { bankedMs } = clock.current;
    const since = performance.now();
    const used = (): number => bankedMs + performance.now() - since;
    clock.current = { bankedMs, since };
    const timer = setInterval(() => {
      setLeftMs(Math.max(0, QUESTION_MS - used()));
      if (used() < QUESTION_MS) return;
      clearInterval(timer);
      timeOut();
    }, TICK_MS);
    return () => {
      clearInterval(timer);
      clock.current = { bankedMs: used() };
    };
  }, [running, timeOut]);

  function usedMs(): number {
    const { bankedMs, since } = clock.current;
    return since === undefined ? bankedMs : bankedMs + performance.now() - since;
  }

  return { leftMs, usedMs };
}
