import { lengthText, middleOf, sizeAgainstMallard, weightText } from "@duck/core/guide/size";
import type { ReactElement } from "react";
import { View } from "react-native";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { ROSTER, type SpeciesId } from "@/content/roster";
import { SPECIES } from "@/content/species";
import { useTw } from "@/hooks/useTheme";
import SizeBar from "./SizeBar";

export default function SizeCard({ id }: { id: SpeciesId }): ReactElement {
  const tw = useTw();
  const { lengthCm, wingspanCm, weightG } = SPECIES[id].size;
  const own = middleOf(lengthCm);
  const mallard = middleOf(SPECIES.mallard.size.lengthCm);
  const longer = Math.max(own, mallard);
  const measures = { Length: lengthText(lengthCm), Wingspan: lengthText(wingspanCm), Weight: weightText(weightG) };
  return (
    <Card title="Size">
      <Text>{sizeAgainstMallard(id)}</Text>
      {id !== "mallard" && (
        <View style={tw`gap-2`}>
          <SizeBar name={`${ROSTER[id].name}, about ${Math.round(own)}\u00a0cm`} share={own / longer} tone="accent" />
          <SizeBar name={`Mallard, about ${Math.round(mallard)}\u00a0cm`} share={mallard / longer} tone="edge" />
        </View>
      )}
      {Object.entries(measures).map(([measure, text]) => (
        <View key={measure} style={tw`flex-row flex-wrap justify-between gap-x-3 pt-3 border-t border-line`}>
          <Text tone="muted">{measure}</Text>
          <Text style={tw`shrink`}>{text}</Text>
        </View>
      ))}
    </Card>
  );
}
