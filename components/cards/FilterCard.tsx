import type { ReactElement } from "react";
import { speciesIn } from "@duck/core/cards/filter";
import FlywayPicker from "@/components/maps/FlywayPicker";
import Card from "@/components/ui/Card";
import Notice from "@/components/ui/Notice";
import Segments from "@/components/ui/Segments";
import Text from "@/components/ui/Text";
import { SPECIES_IDS } from "@/content/roster";
import { useStudyChoice } from "@/hooks/useStudyChoice";
import { chooseCards } from "@/stores/cardChoices";

const OPTIONS = [
  { value: false, label: "All species" },
  { value: true, label: "My flyways" },
];

export default function FilterCard(): ReactElement {
  const { choice, myFlyways, needsFlyway } = useStudyChoice();
  return (
    <Card>
      <Segments label="Birds" options={OPTIONS} value={myFlyways} onChange={(on) => chooseCards({ myFlyways: on })} />
      {needsFlyway ? (
        <Notice mood="info" text="Pick the flyways where you hunt." />
      ) : (
        <Text aria-live="polite" kind="small" tone="muted">
          {speciesIn(choice.filter).length} of {SPECIES_IDS.length} species. The common ones come up most.
        </Text>
      )}
      {myFlyways && <FlywayPicker />}
    </Card>
  );
}
