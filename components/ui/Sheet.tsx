import { TrueSheet } from "@lodev09/react-native-true-sheet";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { usePalette, useTw } from "@/hooks/useTheme";
import Heading from "./Heading";
import RoundButton from "./RoundButton";

type Props = { title: string; onClose(): void; children: ReactNode };

/** A bottom sheet that is open while it is mounted. It has a Close button, so that it needs no swipe. */
export default function Sheet({ title, onClose, children }: Props): ReactElement {
  const tw = useTw();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  return (
    <TrueSheet
      detents={["auto"]}
      initialDetentIndex={0}
      grabber={false}
      draggable={false}
      cornerRadius={24}
      backgroundColor={palette.ground}
      onDidDismiss={onClose}
    >
      <View style={{ maxHeight: height * 0.86 }}>
        <View style={tw`flex-row items-center gap-3 pl-5 pr-3 pt-3`}>
          <Heading style={tw`flex-1`}>{title}</Heading>
          <RoundButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-3 p-4`}>
          {children}
        </ScrollView>
      </View>
    </TrueSheet>
  );
}
