import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Tap from "@/components/ui/Tap";
import { useTw } from "@/hooks/useTheme";
import PictureLabel from "../PictureLabel";
import PictureViewer, { type Picture } from "./PictureViewer";

type Props = { picture: Picture; title: string; label: string };

/** A photo or painting, uncropped, that opens on the whole screen. */
export default function Figure({ picture, title, label }: Props): ReactElement {
  const tw = useTw();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap
        label={`${title}. Open full screen`}
        onPress={() => setOpen(true)}
        style={[tw`w-full rounded-2xl overflow-hidden bg-fill`, { aspectRatio: picture.width / picture.height }]}
      >
        <Image source={picture.asset} accessibilityLabel="" priority="high" style={tw`absolute inset-0`} />
        <PictureLabel text={label} />
        <View style={tw`absolute right-2 bottom-2 p-1.5 rounded-full bg-card`}>
          <Icon name="expand" size={16} tone="muted" />
        </View>
      </Tap>
      {open && <PictureViewer picture={picture} title={title} onClose={() => setOpen(false)} />}
    </>
  );
}
