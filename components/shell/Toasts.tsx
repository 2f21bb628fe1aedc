import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import type { Mood } from "@/components/ui/Badge";
import Icon from "@/components/ui/Icon";
import { MOOD_ICONS } from "@/components/ui/Notice";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

function Pill({ text, mood }: { text: string | undefined; mood: Mood }): ReactElement | null {
  const tw = useTw();
  if (!text) return null;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={tw`flex-row items-center gap-2 mx-4 px-4 py-3 rounded-7 bg-card border border-line shadow-lg`}
    >
      <Icon name={MOOD_ICONS[mood]} size={22} tone={mood} />
      <Text kind="label" style={tw`shrink`}>
        {text}
      </Text>
    </View>
  );
}

const PILLS: ToastConfig = {
  success: ({ text1 }) => <Pill text={text1} mood="accent" />,
  error: ({ text1 }) => <Pill text={text1} mood="danger" />,
  info: ({ text1 }) => <Pill text={text1} mood="info" />,
};

export default function Toasts(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={PILLS} topOffset={insets.top + 12} />;
}
