import type { ReactElement } from "react";
import WingDrawing from "@/components/drawings/WingDrawing";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { ROSTER, type SpeciesId, type View } from "@/content/roster";
import { SPECIES } from "@/content/species";
import Plate from "./Plate";

export default function WingCard({ id, view }: { id: SpeciesId; view: View }): ReactElement {
  const { name, group } = ROSTER[id];
  const isDuck = group !== "goose" && group !== "swan";
  return (
    <Card title="The wing">
      {isDuck && (
        <Plate title={`Drawing of the spread wing: ${name}`}>
          <WingDrawing id={id} view={view} />
        </Plate>
      )}
      <Text>{SPECIES[id].wing}</Text>
    </Card>
  );
}
