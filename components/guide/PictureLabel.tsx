import type { ReactElement } from "react";
import { View } from "react-native";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

/** A word in the corner of a picture. */
export default function PictureLabel({ text, small }: { text: string; small?: boolean }): ReactElement {
  const tw = useTw();
  const place = small ? "left-0 bottom-0 px-1 rounded-tr-md" : "left-2 bottom-2 px-2 py-1 rounded-lg";
  return (
    <View style={tw`absolute bg-card ${place}`}>
      <Text kind="tab" tone="muted" style={small && tw`text-[10px] leading-[13px]`}>
        {text}
      </Text>
    </View>
  );
}
