import type { ReactElement } from "react";
import { useTw } from "@/hooks/useTheme";
import Icon, { type IconName } from "./Icon";
import Tap, { type TapProps } from "./Tap";

type Props = Omit<TapProps, "children"> & { icon: IconName; primary?: boolean };

export default function RoundButton({ icon, primary, style, ...tap }: Props): ReactElement {
  const tw = useTw();
  return (
    <Tap {...tap} style={[tw`items-center justify-center rounded-full ${primary ? "bg-accent" : "bg-fill"}`, style]}>
      <Icon name={icon} size={26} tone={primary ? "on-accent" : "ink"} />
    </Tap>
  );
}
