import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import BirdDrawing from "@/components/drawings/BirdDrawing";
import type { SpeciesId, View as BirdView } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";
import { photoOf } from "@/lib/media/bundled";
import PictureLabel from "./PictureLabel";

type Props = { id: SpeciesId; view: BirdView; thumb?: boolean };

/** The photo, or our drawing where this build has none. It never names the bird: whatever holds it does. */
export default function BirdPicture({ id, view, thumb }: Props): ReactElement {
  const tw = useTw();
  const photo = photoOf(id, view);
  return (
    <View style={tw`w-full aspect-3/2 overflow-hidden ${photo ? "bg-fill" : "bg-plate"}`}>
      {photo ? (
        <Image
          source={thumb ? photo.thumb : photo.asset}
          recyclingKey={`${id}/${view}`}
          accessibilityLabel=""
          style={tw`w-full h-full`}
        />
      ) : (
        <>
          <BirdDrawing id={id} view={view} />
          <PictureLabel text="Drawing" small={thumb} />
        </>
      )}
    </View>
  );
}
