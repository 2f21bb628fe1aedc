import type { ReactElement } from "react";
import EmptyState from "@/components/ui/EmptyState";
import Screen from "@/components/ui/Screen";

export default function CallsRoute(): ReactElement {
  return (
    <Screen tab title="Calls">
      <EmptyState icon="construct-outline" title="Not available yet" />
    </Screen>
  );
}
