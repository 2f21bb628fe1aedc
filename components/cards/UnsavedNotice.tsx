import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import { cardProgress, useCardProgress } from "@/stores/cardProgress";

export default function UnsavedNotice(): ReactElement | null {
  const failed = useCardProgress(({ phase }) => phase === "failed");
  if (!failed) return null;
  return (
    <Notice
      mood="danger"
      text="Your latest answers are not saved. Free some space on this phone before you close the app."
    >
      <Button label="Try saving again" look="plain" onPress={() => void cardProgress.settle()} />
    </Notice>
  );
}
