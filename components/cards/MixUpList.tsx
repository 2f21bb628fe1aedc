import { router } from "expo-router";
import type { ReactElement } from "react";
import type { MixUp } from "@duck/core/cards/mixUps";
import { VIEW_LABELS } from "@duck/core/guide/views";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { ROSTER, type SpeciesId } from "@/content/roster";

const SHOWN = 6;

type Props = { mixUps: readonly MixUp[]; species: SpeciesId[] };

export default function MixUpList({ mixUps, species }: Props): ReactElement | null {
  const worst = mixUps.filter(({ pair }) => pair.every((id) => species.includes(id))).slice(0, SHOWN);
  if (worst.length === 0) return null;
  return (
    <RowGroup title="Pairs you confuse" note="A pair leaves this list as you tell the two apart in Challenge.">
      {worst.map(({ pair: [a, b], view }) => (
        <Row
          key={`${a} ${b} ${view}`}
          title={`${ROSTER[a].name} or ${ROSTER[b].name}`}
          detail={`Compare the ${VIEW_LABELS[view].toLowerCase()}s`}
          onPress={() => router.push(`/compare/${a}/${b}?view=${view}`)}
        />
      ))}
    </RowGroup>
  );
}
