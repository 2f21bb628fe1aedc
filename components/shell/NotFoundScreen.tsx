import { router } from "expo-router";
import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import Screen from "@/components/ui/Screen";

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found" actions={<Button grow label="Open the Guide" onPress={() => router.dismissTo("/")} />}>
      <EmptyState icon="compass-outline" title="Nothing at this address" message="The link may be mistyped or old." />
    </Screen>
  );
}
