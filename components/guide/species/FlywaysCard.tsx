import { rareFlyways, taggedFlyways } from "@duck/core/guide/flywayTags";
import type { ReactElement } from "react";
import { View } from "react-native";
import Badge, { type Mood } from "@/components/ui/Badge";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { ABUNDANCE, FLYWAY_NAMES, type Abundance } from "@/content/flyways";
import type { SpeciesId } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";

const MOODS: Record<Abundance, Mood> = {
  staple: "accent",
  common: "accent",
  local: "info",
  uncommon: "muted",
  rare: "muted",
};

export default function FlywaysCard({ id }: { id: SpeciesId }): ReactElement {
  const tw = useTw();
  const rare = rareFlyways(id).map((flyway) => FLYWAY_NAMES[flyway]);
  return (
    <Card title="Flyways">
      <View style={tw`flex-row flex-wrap gap-2`}>
        {taggedFlyways(id).map((flyway) => {
          const abundance = ABUNDANCE[id][flyway] ?? "rare";
          return <Badge key={flyway} text={`${FLYWAY_NAMES[flyway]} · ${abundance}`} mood={MOODS[abundance]} />;
        })}
      </View>
      {rare.length > 0 && (
        <Text kind="small" tone="muted">
          Rare in the {rare.join(" and ")} {rare.length > 1 ? "flyways" : "Flyway"}.
        </Text>
      )}
    </Card>
  );
}
