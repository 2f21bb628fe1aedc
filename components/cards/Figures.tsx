import type { ReactElement } from "react";
import { View } from "react-native";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

type Props = { figures: Record<string, string | number> };

/** A few large numbers in a row, each over its name. */
export default function Figures({ figures }: Props): ReactElement {
  const tw = useTw();
  return (
    <Card style={tw`flex-row flex-wrap py-3`}>
      {Object.entries(figures).map(([name, figure]) => (
        <View key={name} accessible role="group" aria-label={`${name} ${figure}`} style={tw`grow items-center`}>
          <Text kind="title">{figure}</Text>
          <Text kind="caption" tone="muted">
            {name}
          </Text>
        </View>
      ))}
    </Card>
  );
}
