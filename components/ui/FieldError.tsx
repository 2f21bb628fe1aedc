import type { ReactElement } from "react";
import { View } from "react-native";
import { useTw } from "@/hooks/useTheme";
import Icon from "./Icon";
import Text from "./Text";

export default function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  const tw = useTw();
  if (!error) return null;
  return (
    <View role="alert" aria-live="polite" style={tw`flex-row gap-1.5`}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text kind="small" tone="danger" style={tw`flex-1`}>
        {error}
      </Text>
    </View>
  );
}
