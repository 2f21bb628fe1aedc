import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTw } from "@/hooks/useTheme";
import { softGround, type Mood } from "./Badge";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

export const MOOD_ICONS: Record<Mood, IconName> = {
  accent: "checkmark-circle",
  danger: "alert-circle",
  warn: "warning",
  info: "information-circle",
  muted: "information-circle-outline",
};

type Props = { text: string; mood?: Mood; icon?: IconName; children?: ReactNode };

/** A sentence that must be seen, with room under it for what to do next. */
export default function Notice({ text, mood = "muted", icon, children }: Props): ReactElement {
  const tw = useTw();
  return (
    <View role={mood === "danger" ? "alert" : undefined} style={tw`gap-3 p-3 rounded-2xl ${softGround(mood)}`}>
      <View style={tw`flex-row gap-2`}>
        <Icon name={icon ?? MOOD_ICONS[mood]} size={20} tone={mood} />
        <Text kind="small" style={tw`flex-1`}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
