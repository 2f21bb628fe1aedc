import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useQuestion } from "@/stores/question";

export default function QuestionSheet(): ReactElement | null {
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  const { title, message, yes, no = "Cancel", destructive, answer } = question;
  return (
    <Sheet key={title} title={title} onClose={() => answer(false)}>
      {message !== undefined && <Text>{message}</Text>}
      <Button label={yes} look={destructive ? "danger" : "primary"} onPress={() => answer(true)} />
      <Button label={no} look="plain" onPress={() => answer(false)} />
    </Sheet>
  );
}
