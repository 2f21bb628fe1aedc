import type { ReactElement } from "react";
import Text from "@/components/ui/Text";

export default function StudyOnlyLine(): ReactElement {
  return (
    <Text kind="small" tone="muted">
      For study only. Never hunt with a recording.
    </Text>
  );
}
