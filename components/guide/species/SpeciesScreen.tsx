import { sexesLookAlike, VIEW_LABELS } from "@duck/core/guide/views";
import { useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import PlayCallButton from "@/components/calls/PlayCallButton";
import StudyOnlyLine from "@/components/calls/StudyOnlyLine";
import BirdDrawing from "@/components/drawings/BirdDrawing";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import Segments from "@/components/ui/Segments";
import Text from "@/components/ui/Text";
import { ROSTER, type SpeciesId } from "@/content/roster";
import { SPECIES } from "@/content/species";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useTw } from "@/hooks/useTheme";
import { callOf, photoOf } from "@/lib/media/bundled";
import { useTextScale } from "@/lib/platform/textSize";
import Figure from "./Figure";
import MarkList from "./MarkList";
import Plate from "./Plate";
import SpeciesDetails from "./SpeciesDetails";

/** `firstView` comes from the address, so it may be anything. */
type Props = { id: SpeciesId; firstView?: string };

/** The least height, in points at the usual text size, that leaves the bar room for a line of text. */
const TALL = 660;

export default function SpeciesScreen({ id, firstView }: Props): ReactElement {
  const tw = useTw();
  const { name, scientific, views } = ROSTER[id];
  const [view, setView] = useState(views.find((one) => one === firstView) ?? views[0]);
  const painted = useAfterPaint();
  const tall = useWindowDimensions().height / useTextScale() >= TALL;
  const label = VIEW_LABELS[view];
  const title = `${name}, ${label.toLowerCase()}`;
  const photo = photoOf(id, view);
  const marks = SPECIES[id].marks[view] ?? [];
  const hasCall = callOf(id) !== undefined;

  const drawing = (
    <Plate title={`Drawing: ${title}`}>
      {(painted || !photo) && <BirdDrawing id={id} view={view} marks={marks} />}
    </Plate>
  );
  const toggle = (
    <Segments
      label="Plumage"
      options={views.map((value) => ({ value, label: VIEW_LABELS[value] }))}
      value={view}
      onChange={setView}
      style={!hasCall && tw`flex-1`}
    />
  );

  return (
    <Screen
      title={name}
      subtitle={scientific}
      bar={
        hasCall && (
          <>
            {tall && <StudyOnlyLine />}
            {toggle}
          </>
        )
      }
      actions={hasCall ? <PlayCallButton id={id} /> : toggle}
    >
      {photo ? <Figure picture={photo} title={title} label={label} /> : drawing}
      <Card title={`${label} field marks`}>
        {sexesLookAlike(id) && (
          <Text kind="small" tone="muted">
            Males and females look alike.
          </Text>
        )}
        <MarkList marks={marks} />
        {photo && drawing}
      </Card>
      {hasCall && !tall && <StudyOnlyLine />}
      {painted && <SpeciesDetails id={id} view={view} />}
    </Screen>
  );
}
