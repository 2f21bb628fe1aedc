import type { ReactElement } from "react";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import { CORE_CALLS } from "@/content/calls";
import { SPECIES_IDS } from "@/content/roster";
import { callOf } from "@/lib/media/bundled";
import { usePlayback } from "@/stores/calls";
import CallRow from "./CallRow";
import NowPlaying from "./NowPlaying";
import StudyOnlyLine from "./StudyOnlyLine";

const GROUPS = [
  { title: "Ducks to know", ids: CORE_CALLS },
  { title: "More birds", ids: SPECIES_IDS.filter((id) => !CORE_CALLS.includes(id) && callOf(id)) },
].filter(({ ids }) => ids.length > 0);

export default function CallsScreen(): ReactElement {
  const current = usePlayback((state) => state.id);
  return (
    <Screen tab title="Calls" bar={current && <NowPlaying id={current} />}>
      <StudyOnlyLine />
      {GROUPS.map(({ title, ids }) => (
        <RowGroup key={title} title={title}>
          {ids.map((id) => (
            <CallRow key={id} id={id} />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
