import { askedView, compare, viewChoices } from "@duck/core/guide/compare";
import { isSpeciesId } from "@duck/core/guide/views";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import NotFoundScreen from "@/components/shell/NotFoundScreen";
import Button from "@/components/ui/Button";
import Screen from "@/components/ui/Screen";
import Segments from "@/components/ui/Segments";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useTw } from "@/hooks/useTheme";
import BirdNames from "./BirdNames";
import Differences from "./Differences";
import Pictures from "./Pictures";
import { useLargeText } from "@/hooks/useLargeText";
import Verdict from "./Verdict";

const NAMES_INDEX = 1;

export default function CompareScreen(): ReactElement {
  const tw = useTw();
  const stacked = useLargeText();
  const painted = useAfterPaint();
  const { a, b, view: asked } = useLocalSearchParams();
  if (!isSpeciesId(a) || !isSpeciesId(b)) return <NotFoundScreen />;

  const view = askedView(a, asked);
  const { birds, verdict, differences } = compare(a, b, view);
  return (
    <Screen
      title="Compare"
      scroll={false}
      bar={
        a !== b && (
          <Segments
            label="Plumage"
            options={viewChoices(a, b)}
            value={view}
            onChange={(next) => router.setParams({ view: next })}
          />
        )
      }
      actions={
        <Button
          grow
          look="plain"
          icon={stacked ? undefined : "swap-horizontal"}
          label="Change bird"
          text={stacked ? "Change" : undefined}
          onPress={() => router.push(`/compare/${a}?view=${view}`)}
        />
      }
    >
      <ScrollView
        key={b}
        tabIndex={0}
        stickyHeaderIndices={stacked ? [] : [NAMES_INDEX]}
        contentContainerStyle={tw`gap-2 px-4 pt-1 pb-6`}
      >
        <Verdict {...verdict} />
        <BirdNames birds={birds} />
        <Pictures birds={birds} withDrawings={painted} />
        {painted && <Differences birds={birds} differences={differences} />}
      </ScrollView>
    </Screen>
  );
}
