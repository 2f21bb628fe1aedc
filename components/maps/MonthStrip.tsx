import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useTw } from "@/hooks/useTheme";
import { MONTHS } from "@/lib/maps/words";
import MonthTile from "./MonthTile";

type Props = {
  /** Undefined is the whole year. */
  month?: number;
  onChange(month?: number): void;
  /** The bird's twelve levels where the hunter hunts. */
  levels?: number[];
};

/** Six glove-sized months need 336 pt, so narrower screens give them some of the card's padding, or show four. */
function fit(screenWidth: number): { margin: string; tile: `${number}%` } {
  if (screenWidth < 375) return { margin: "-mx-0.5", tile: "25%" };
  return { margin: screenWidth < 390 ? "-mx-3.5" : screenWidth < 400 ? "-mx-2" : "-mx-0.5", tile: "16.66%" };
}

export default function MonthStrip({ month, onChange, levels }: Props): ReactElement {
  const tw = useTw();
  const { margin, tile } = fit(useWindowDimensions().width);
  return (
    <View role="radiogroup" aria-label="Month on the map" style={tw`flex-row flex-wrap ${margin}`}>
      {MONTHS.map((name, index) => (
        <MonthTile
          key={name}
          name={name}
          text={name.slice(0, 3)}
          width={tile}
          level={levels?.[index]}
          selected={index === month}
          onPress={() => onChange(index)}
        />
      ))}
      <MonthTile
        name="Whole year"
        text="Whole year"
        width="100%"
        selected={month === undefined}
        onPress={() => onChange(undefined)}
      />
    </View>
  );
}
