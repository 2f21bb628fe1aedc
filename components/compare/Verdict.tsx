import type { Comparison } from "@duck/core/guide/compare";
import type { ReactElement } from "react";
import { View } from "react-native";
import { softGround } from "@/components/ui/Badge";
import Heading from "@/components/ui/Heading";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

export default function Verdict({ title, lines, inseparable }: Comparison["verdict"]): ReactElement {
  const tw = useTw();
  const mood = inseparable ? "warn" : "accent";
  return (
    <View testID="compare-page" style={tw`gap-1.5 p-4 rounded-2xl ${softGround(mood)}`}>
      <View style={tw`flex-row items-center gap-2`}>
        <Icon name={inseparable ? "warning" : "eye"} size={20} tone={mood} />
        <Heading kind="label" tone={mood} style={tw`flex-1`}>
          {title}
        </Heading>
      </View>
      {lines.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </View>
  );
}
