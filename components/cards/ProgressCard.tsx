import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { cardsOf, keyOf } from "@duck/core/cards/card";
import type { Schedules } from "@duck/core/cards/round";
import { standingOf, STANDINGS } from "@duck/core/cards/schedule";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import type { SpeciesId } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";

const BANDS = { drake: "Drakes", hen: "Hens", adult: "Geese, swans and whistling-ducks" };
const GROUNDS = { known: "bg-accent", learning: "bg-warn", new: "bg-line" };

type Props = { species: SpeciesId[]; schedules: Schedules };

export default function ProgressCard({ species, schedules }: Props): ReactElement {
  const tw = useTw();
  const cards = species.flatMap(cardsOf);
  return (
    <Card title="Progress">
      {Object.entries(BANDS).map(([view, name]) => {
        const standings = cards.filter((card) => card.view === view).map((card) => standingOf(schedules[keyOf(card)]));
        const parts = STANDINGS.map((standing) => ({
          standing,
          count: standings.filter((one) => one === standing).length,
        }));
        return (
          <View key={view} style={tw`gap-1`}>
            <Text kind="label">{name}</Text>
            <View aria-hidden style={tw`flex-row h-3 gap-0.5 rounded-full overflow-hidden`}>
              {parts.map(
                ({ standing, count }) =>
                  count > 0 && <View key={standing} style={[tw`${GROUNDS[standing]}`, { flex: count }]} />,
              )}
            </View>
            <Text kind="small" tone="muted">
              {parts.map(({ standing, count }) => `${count} ${standing}`).join(", ")}
            </Text>
          </View>
        );
      })}
      <Button label="See every bird" look="plain" onPress={() => router.push("/study-progress")} />
    </Card>
  );
}
