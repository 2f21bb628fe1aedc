import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTw } from "@/hooks/useTheme";
import { TILES } from "@/lib/theme/palette";
import Icon, { type IconName } from "./Icon";
import Tap, { type TapProps } from "./Tap";
import Text from "./Text";

export type RowProps = Pick<TapProps, "onPress" | "role" | "selected" | "disabled"> & {
  title: string;
  detail?: string;
  /** What a screen reader says, where the title and detail are not enough. */
  label?: string;
  icon?: IconName;
  tile?: keyof typeof TILES;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  danger?: boolean;
};

export default function Row(props: RowProps): ReactElement {
  const { title, detail, label, icon, tile = "green", leading, trailing, danger, ...tap } = props;
  const tw = useTw();
  const style = tw`flex-row items-center gap-3 px-4 py-2.5 min-h-15`;
  const body = (
    <>
      {icon && (
        <View style={[tw`w-9 h-9 rounded-lg items-center justify-center`, { backgroundColor: TILES[tile] }]}>
          <Icon name={icon} size={20} color="white" />
        </View>
      )}
      {leading}
      <View style={tw`flex-1`}>
        <Text kind="label" tone={danger ? "danger" : "ink"}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined && tap.onPress ? <Icon name="chevron-forward" size={20} tone="edge" /> : trailing}
    </>
  );
  if (!tap.onPress) return <View style={style}>{body}</View>;
  return (
    <Tap {...tap} label={label ?? (detail ? `${title}, ${detail}` : title)} style={style}>
      {body}
    </Tap>
  );
}
