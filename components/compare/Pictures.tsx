import { hasWingDrawing } from "@duck/core/drawings/wing";
import type { Bird, Pair } from "@duck/core/guide/compareRows";
import type { ReactElement } from "react";
import { View } from "react-native";
import BirdDrawing from "@/components/drawings/BirdDrawing";
import WingDrawing from "@/components/drawings/WingDrawing";
import BirdPicture from "@/components/guide/BirdPicture";
import CreditLine from "@/components/guide/CreditLine";
import { useTw } from "@/hooks/useTheme";
import { photoOf } from "@/lib/media/bundled";
import { birdLabel } from "./birdLabel";
import Frame from "./Frame";
import SideBySide from "./SideBySide";

function photoCell(bird: Bird): ReactElement {
  const photo = photoOf(bird.id, bird.view);
  return (
    <>
      <Frame label={`Photo of ${birdLabel(bird)}`} missing={photo ? undefined : "No photo"}>
        <BirdPicture {...bird} />
      </Frame>
      {photo && <CreditLine credit={photo.credit} />}
    </>
  );
}

function drawingCell(bird: Bird): ReactElement {
  return (
    <Frame label={`Drawing of ${birdLabel(bird)}`}>
      <BirdDrawing {...bird} />
    </Frame>
  );
}

function wingCell(bird: Bird): ReactElement {
  return (
    <Frame label={`Wing of ${birdLabel(bird)}`} missing={hasWingDrawing(bird.id) ? undefined : "No wing drawing"}>
      <WingDrawing {...bird} />
    </Frame>
  );
}

type Props = { birds: Pair<Bird>; withDrawings: boolean };

/** A row is left out where neither bird has its picture. */
export default function Pictures({ birds, withDrawings }: Props): ReactElement {
  const tw = useTw();
  return (
    <View style={tw`gap-3 pb-2`}>
      {birds.some(({ id, view }) => photoOf(id, view)) && <SideBySide title="Photo" birds={birds} cell={photoCell} />}
      {withDrawings && <SideBySide title="Drawing" birds={birds} cell={drawingCell} />}
      {withDrawings && birds.some(({ id }) => hasWingDrawing(id)) && (
        <SideBySide title="Wing drawing" birds={birds} cell={wingCell} />
      )}
    </View>
  );
}
