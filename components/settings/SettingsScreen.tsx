import type { ReactElement } from "react";
import Card from "@/components/ui/Card";
import Notice from "@/components/ui/Notice";
import Screen from "@/components/ui/Screen";
import Segments from "@/components/ui/Segments";
import Text from "@/components/ui/Text";
import { settings, useSettings } from "@/stores/settings";

const THEMES = [
  { value: undefined, label: "Automatic" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export default function SettingsScreen(): ReactElement {
  const scheme = useSettings((state) => state.value.scheme);
  const failed = useSettings((state) => state.phase === "failed");
  return (
    <Screen title="Settings">
      <Card title="Theme">
        <Text tone="muted">Dark spares your night vision in the blind. Automatic follows the phone.</Text>
        <Segments
          label="Theme"
          options={THEMES}
          value={scheme}
          onChange={(chosen) => settings.update((saved) => ({ ...saved, scheme: chosen }))}
        />
      </Card>
      {failed && <Notice mood="danger" text="Settings could not be saved. Free some space, then choose again." />}
    </Screen>
  );
}
