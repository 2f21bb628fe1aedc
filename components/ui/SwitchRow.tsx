import type { ReactElement } from "react";
import { View } from "react-native";
import { useTw } from "@/hooks/useTheme";
import Row, { type RowProps } from "./Row";

type Props = Pick<RowProps, "title" | "detail" | "icon" | "tile" | "disabled"> & {
  value: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch, since the system's own is too small for a glove. */
export default function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const tw = useTw();
  const track = (
    <View style={tw`w-14 h-8 p-1 rounded-full ${value ? "items-end bg-accent" : "items-start bg-edge"}`}>
      <View style={tw`w-6 h-6 rounded-full bg-card`} />
    </View>
  );
  return <Row {...row} role="switch" selected={value} onPress={() => onChange(!value)} trailing={track} />;
}
