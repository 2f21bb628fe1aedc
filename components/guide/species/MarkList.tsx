import type { ReactElement } from "react";
import { View } from "react-native";
import Text from "@/components/ui/Text";
import type { FieldMark } from "@/content/species/types";
import { useTw } from "@/hooks/useTheme";

/** Numbered as the drawing's pointers are. The first mark is the one that decides. */
export default function MarkList({ marks }: { marks: readonly FieldMark[] }): ReactElement {
  const tw = useTw();
  return (
    <View testID="species-page" role="list" style={tw`gap-2.5`}>
      {marks.map(({ text }, index) => (
        <View key={text} role="listitem" style={tw`flex-row gap-3`}>
          <View style={tw`w-6 h-6 items-center justify-center rounded-full ${index === 0 ? "bg-accent" : "bg-fill"}`}>
            <Text kind="tab" tone={index === 0 ? "on-accent" : "ink"}>
              {index + 1}
            </Text>
          </View>
          <Text style={tw.style("flex-1", index === 0 && "font-semibold")}>{text}</Text>
        </View>
      ))}
    </View>
  );
}
