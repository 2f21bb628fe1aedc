import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

type Props = { label: string; missing?: string; children: ReactNode };

/** A picture's rounded frame. With `missing`, it holds the column's place and says what is not there. */
export default function Frame({ label, missing, children }: Props): ReactElement {
  const tw = useTw();
  if (missing !== undefined) {
    return (
      <View style={tw`w-full aspect-3/2 items-center justify-center p-2 rounded-xl bg-fill`}>
        <Text kind="small" tone="muted" style={tw`text-center`}>
          {missing}
        </Text>
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={tw`rounded-xl overflow-hidden`}>
      {children}
    </View>
  );
}
