import { create } from "zustand";

export type Question = {
  title: string;
  message?: string;
  /** The words on the button that goes ahead, such as "Delete hunt". */
  yes: string;
  no?: string;
  destructive?: boolean;
};

export const useQuestion = create<{ open?: Question & { answer(yes: boolean): void } }>(() => ({}));

/** Asks in a bottom sheet, and resolves to whether the hunter went ahead. */
export function ask(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ open: undefined });
      resolve(yes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}
