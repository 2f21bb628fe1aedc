import { Image } from "expo-image";
import { useRef, useState, type ReactElement } from "react";
import { Modal, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "@/components/ui/Button";
import Heading from "@/components/ui/Heading";
import { useTw } from "@/hooks/useTheme";
import type { Photo } from "@/lib/media/bundled";

export type Picture = Pick<Photo, "asset" | "width" | "height" | "credit">;

type Props = { picture: Picture; title: string; onClose(): void };

const ZOOM = 2;

/** A picture on the whole screen. It zooms by a button, since gloves cannot pinch. */
export default function PictureViewer({ picture, title, onClose }: Props): ReactElement {
  const tw = useTw();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const scroller = useRef<ScrollView>(null);
  return (
    <Modal aria-label={title} statusBarTranslucent onRequestClose={onClose}>
      <View style={[tw`flex-1 bg-card`, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Heading style={tw`px-4 py-3`}>{title}</Heading>
        <ScrollView
          ref={scroller}
          horizontal
          tabIndex={0}
          style={tw`flex-1 bg-black`}
          onContentSizeChange={(full) => scroller.current?.scrollTo({ x: (full - width) / 2, animated: false })}
        >
          <Image
            source={picture.asset}
            contentFit="contain"
            accessibilityLabel={title}
            style={{ width: zoomed ? width * ZOOM : width, height: "100%" }}
          />
        </ScrollView>
        <View style={tw`flex-row gap-2 px-3 py-2`}>
          <Button grow look="plain" label="Close" onPress={onClose} />
          <Button grow label={zoomed ? "Zoom out" : "Zoom in"} onPress={() => setZoomed(!zoomed)} />
        </View>
      </View>
    </Modal>
  );
}
