import { useCallback, useLayoutEffect, useRef } from "react";

/** Keeps one identity and runs the latest `callback`, so that a timer need not restart on every render. */
export function useLatestCallback<T>(callback: () => T): () => T {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback(() => latest.current(), []);
}
