import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { levelAt, placeName } from "@duck/core/guide/places";
import Card from "@/components/ui/Card";
import Row from "@/components/ui/Row";
import Text from "@/components/ui/Text";
import { ROSTER, type SpeciesId } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";
import { monthPicture, yearPicture } from "@/lib/maps/layers";
import { MONTHS, timingInWords } from "@/lib/maps/words";
import { useHome } from "@/stores/home";
import Legend from "./Legend";
import MonthStrip from "./MonthStrip";
import RangeMap from "./RangeMap";

const CREDIT =
  "Ranges derived, with changes, from the BirdNET Geomodel (Cornell Lab K. Lisa Yang Center, Chemnitz University of " +
  "Technology, Museum für Naturkunde Berlin), CC BY-SA 4.0. Powered by BirdNET. Not to be used for poaching or " +
  "military purposes. Base map: Natural Earth.";

export default function RangeCard({ id }: { id: SpeciesId }): ReactElement {
  const tw = useTw();
  const place = useHome((state) => state.value);
  const [month, setMonth] = useState<number>();
  const { name, group } = ROSTER[id];
  const { layers, legend, words } = month === undefined ? yearPicture(id) : monthPicture(id, month);
  const when = month === undefined ? "" : ` in ${MONTHS[month]}`;
  const here = placeName(place);
  const levels = here ? MONTHS.map((_, index) => levelAt(id, place, index)) : undefined;
  return (
    <Card title="Range">
      <View style={tw`-mx-4`}>
        <RangeMap
          label={`Range map of the ${name}${when}`}
          layers={layers}
          offshore={group === "sea-duck" || id === "brant"}
          region={place.region}
        />
        <View aria-hidden style={tw`absolute left-4 bottom-2.5`}>
          <Text kind="tab">{month === undefined ? "Whole year" : MONTHS[month]}</Text>
          <Text kind="tab" tone="muted">
            Approximate
          </Text>
        </View>
      </View>
      <Legend shades={legend} region={place.region} />
      <MonthStrip month={month} onChange={setMonth} levels={levels} />
      <View style={tw`-mx-4 border-t border-b border-line`}>
        <Row
          title={here ? `In ${here}` : "Where I hunt"}
          detail={
            levels
              ? `${timingInWords(levels)} The bars show each month.`
              : "Pick your state, province or flyway to see when this bird is there."
          }
          onPress={() => router.push("/where-i-hunt")}
        />
      </View>
      <View aria-live="polite" style={tw`gap-2`}>
        {words.map(({ title, where }) => (
          <Text key={title} kind="small">
            <Text kind="small" style={tw`font-semibold`}>
              {title}:
            </Text>{" "}
            {where}
          </Text>
        ))}
      </View>
      <Text kind="caption" tone="muted" style={tw`font-normal`}>
        Modeled from birders’ reports, so a blank in the far north may only mean that nobody looked. Flyway lines are
        not legal boundaries. {CREDIT}
      </Text>
    </Card>
  );
}
