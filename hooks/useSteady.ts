import { useEffect, useState } from "react";

const SECOND_TAP_MS = 300;

/** False for a moment after `step` changes, so that the second half of a double tap misses the controls that appeared. */
export function useSteady(step: string): boolean {
  const [steadyStep, setSteadyStep] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSteadyStep(step), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return steadyStep === step;
}
