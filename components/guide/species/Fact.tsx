import type { ReactElement } from "react";
import { View } from "react-native";
import Heading from "@/components/ui/Heading";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

export default function Fact({ title, text }: { title: string; text: string }): ReactElement {
  const tw = useTw();
  return (
    <View style={tw`gap-0.5`}>
      <Heading level={3} kind="caption" tone="muted" style={tw`uppercase tracking-wide`}>
        {title}
      </Heading>
      <Text>{text}</Text>
    </View>
  );
}
