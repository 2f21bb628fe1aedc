import { router } from "expo-router";
import type { ReactElement } from "react";
import Icon from "@/components/ui/Icon";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

export default function BirdInHandButton(): ReactElement {
  const tw = useTw();
  return (
    <Tap
      label="Bird in hand"
      onPress={() => router.push("/identify")}
      style={tw`items-center justify-center gap-0.5 px-4 rounded-7 bg-accent`}
    >
      <Icon name="hand-left" size={20} tone="on-accent" />
      <Text kind="tab" tone="on-accent">
        Bird in hand
      </Text>
    </Tap>
  );
}
