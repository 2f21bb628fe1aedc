import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useTw } from "@/hooks/useTheme";
import Heading from "./Heading";

type Props = { title?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

export default function Card({ title, style, children }: Props): ReactElement {
  const tw = useTw();
  return (
    <View style={[tw`gap-3 p-4 rounded-2xl bg-card border border-line`, style]}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}
