import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { usePalette, useTw } from "@/hooks/useTheme";
import Icon, { type IconName } from "./Icon";
import Tap, { type TapProps } from "./Tap";
import Text from "./Text";

const LOOKS = {
  primary: { ground: "bg-accent", tone: "on-accent" },
  plain: { ground: "bg-fill", tone: "ink" },
  danger: { ground: "bg-danger-soft", tone: "danger" },
} as const;

type Props = Omit<TapProps, "children"> & {
  /** The words shown, where they are shorter than the label. */
  text?: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
};

export default function Button({ text, icon, look = "primary", busy, grow, style, ...tap }: Props): ReactElement {
  const tw = useTw();
  const palette = usePalette();
  const { ground, tone } = LOOKS[look];
  return (
    <Tap
      {...tap}
      disabled={tap.disabled || busy}
      style={[tw`flex-row items-center justify-center gap-2 px-4 py-2 rounded-7 ${ground}`, grow && tw`flex-1`, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={22} tone={tone} />
      )}
      <Text kind="label" tone={tone} style={tw`shrink text-center`}>
        {text ?? tap.label}
      </Text>
    </Tap>
  );
}
