import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTw } from "@/hooks/useTheme";
import Heading from "./Heading";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

type Props = { icon: IconName; title: string; message?: string; children?: ReactNode };

/** Fills the room where there is nothing to show: empty, offline or failed. */
export default function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const tw = useTw();
  return (
    <View style={tw`grow items-center justify-center gap-3 px-4 py-6`}>
      <View style={tw`w-18 h-18 rounded-full items-center justify-center bg-accent-soft`}>
        <Icon name={icon} size={34} tone="accent" />
      </View>
      <Heading style={tw`text-center`}>{title}</Heading>
      {message !== undefined && (
        <Text tone="muted" style={tw`text-center`}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}
