import type { ReactElement } from "react";
import { View } from "react-native";
import { useTw } from "@/hooks/useTheme";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

export type Mood = "accent" | "danger" | "warn" | "info" | "muted";

export const softGround = (mood: Mood): string => (mood === "muted" ? "bg-fill" : `bg-${mood}-soft`);

type Props = { text: string; mood?: Mood; icon?: IconName };

export default function Badge({ text, mood = "muted", icon }: Props): ReactElement {
  const tw = useTw();
  return (
    <View style={tw`flex-row items-center max-w-full gap-1 px-2.5 py-1 rounded-2xl ${softGround(mood)}`}>
      {icon && <Icon name={icon} size={15} tone={mood} />}
      <Text kind="caption" tone={mood} style={tw`shrink`}>
        {text}
      </Text>
    </View>
  );
}
