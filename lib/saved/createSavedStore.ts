import { create, type StoreApi, type UseBoundStore } from "zustand";
import { decodeSaved, encodeSaved, type Migrations } from "./format";
import type { KeyValue } from "./keyValue";

export type SavedState<T> = { phase: "loading" | "ready" | "failed"; value: T };

export type SavedStore<T> = {
  useStore: UseBoundStore<StoreApi<SavedState<T>>>;
  /**
   * Shows the change at once and resolves to whether it reached the disk. A change that did not is kept and goes with
   * the next one. `change` must be pure: it runs again over what the disk holds.
   */
  update(change: (value: T) => T): Promise<boolean>;
  /** Reads the disk again and writes any kept changes. Resolves to whether both worked. */
  settle(): Promise<boolean>;
};

type Options<T> = { disk: KeyValue; key: string; initial: T; migrations?: Migrations };

/**
 * One value under one key. Every write is a change applied to a fresh read, so a slow or failed read, or a second
 * browser tab, can never replace what was saved with the initial value.
 */
export function createSavedStore<T>({ disk, key, initial, migrations = [] }: Options<T>): SavedStore<T> {
  const useStore = create<SavedState<T>>(() => ({ phase: "loading", value: initial }));
  const unsaved: ((value: T) => T)[] = [];
  const withUnsaved = (base: T): T => unsaved.reduce((value, change) => change(value), base);
  /** The disk's text that the shown value was built on; undefined until the first read. */
  let known: string | null | undefined;
  let queue = Promise.resolve(true);

  async function readThenWrite(): Promise<boolean> {
    try {
      const text = await disk.get(key);
      if (text !== known) {
        useStore.setState({ value: withUnsaved(text === null ? initial : decodeSaved<T>(text, migrations)) });
        known = text;
      }
      const count = unsaved.length;
      if (count > 0) {
        const next = encodeSaved(useStore.getState().value, migrations);
        await disk.set(key, next);
        known = next;
        unsaved.splice(0, count);
      }
      useStore.setState({ phase: "ready" });
      return true;
    } catch {
      useStore.setState({ phase: "failed" });
      return false;
    }
  }

  const settle = (): Promise<boolean> => (queue = queue.then(readThenWrite));
  void settle();

  return {
    useStore,
    settle,
    update(change) {
      unsaved.push(change);
      useStore.setState(({ value }) => ({ value: change(value) }));
      return settle();
    },
  };
}
