import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTw } from "@/hooks/useTheme";
import PictureLabel from "../PictureLabel";

/** The frame of one of our drawings. It keeps its size while empty, so nothing moves when the drawing arrives. */
export default function Plate({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const tw = useTw();
  return (
    <View role="img" accessible aria-label={title} style={tw`w-full aspect-3/2 rounded-2xl overflow-hidden bg-plate`}>
      {children}
      <PictureLabel text="Drawing" />
    </View>
  );
}
