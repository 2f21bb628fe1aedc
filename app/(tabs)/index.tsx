import type { ReactElement } from "react";
import EmptyState from "@/components/ui/EmptyState";
import Screen from "@/components/ui/Screen";

export default function GuideRoute(): ReactElement {
  return (
    <Screen tab title="Guide">
      <EmptyState icon="construct-outline" title="Not available yet" />
    </Screen>
  );
}
