import type { ReactElement } from "react";
import { useTw } from "@/hooks/useTheme";
import Icon from "./Icon";
import Tap, { type TapProps } from "./Tap";
import Text from "./Text";

type Props = Omit<TapProps, "children"> & { text?: string };

/** A pill that is on or off. A tick marks it on, so that color is not the only signal. */
export default function Chip({ text, role = "checkbox", style, ...tap }: Props): ReactElement {
  const tw = useTw();
  const ground = tap.selected ? "bg-accent" : "bg-fill";
  return (
    <Tap {...tap} role={role} style={[tw`flex-row items-center justify-center gap-1 px-4 rounded-7 ${ground}`, style]}>
      {tap.selected && <Icon name="checkmark" size={18} tone="on-accent" />}
      <Text kind="label" tone={tap.selected ? "on-accent" : "ink"} style={tw`shrink`}>
        {text ?? tap.label}
      </Text>
    </Tap>
  );
}
