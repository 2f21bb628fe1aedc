import { router } from "expo-router";
import type { ReactElement } from "react";
import Icon from "@/components/ui/Icon";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

export default function WhereIHuntButton(): ReactElement {
  const tw = useTw();
  return (
    <Tap
      label="Where I hunt"
      onPress={() => router.push("/where-i-hunt")}
      style={tw`flex-row items-center gap-1.5 px-4 rounded-7 bg-accent-soft`}
    >
      <Icon name="location" size={18} tone="accent" />
      <Text kind="tab" tone="accent">
        Where I hunt
      </Text>
    </Tap>
  );
}
