import type { ReactElement } from "react";
import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";
import { useTextScale } from "@/lib/platform/textSize";
import { GLOVE } from "@/lib/theme/palette";

const LOOKS = {
  right: { ground: "bg-accent-soft border-accent", tone: "accent", icon: "checkmark-circle", says: "right answer" },
  wrong: { ground: "bg-danger-soft border-danger", tone: "danger", icon: "close-circle", says: "your answer" },
  other: { ground: "bg-ground border-line", tone: "muted", icon: undefined, says: "not picked" },
} as const;

export type Verdict = keyof typeof LOOKS;

type Props = { name: string; verdict?: Verdict; disabled: boolean; onPress(): void };

/** With a verdict it is no longer a control, which also ends any press that was being held on it. */
export default function Choice({ name, verdict, disabled, onPress }: Props): ReactElement {
  const tw = useTw();
  const frame = [
    tw`grow max-w-full items-center justify-center px-2 py-3 rounded-2xl border-2`,
    { flexBasis: 130 * useTextScale(), minHeight: GLOVE },
  ];
  const look = verdict && LOOKS[verdict];
  const text = (
    <Text kind="label" tone={look?.tone} style={tw`text-center`}>
      {name}
    </Text>
  );
  if (!look) {
    return (
      <Tap label={name} disabled={disabled} onPress={onPress} style={[frame, tw`bg-card border-edge`]}>
        {text}
      </Tap>
    );
  }
  return (
    <View accessible role="img" aria-label={`${name}, ${look.says}`} style={[frame, tw`${look.ground}`]}>
      {text}
      {look.icon && (
        <View style={tw`absolute -top-2 -right-1.5 rounded-full bg-ground`}>
          <Icon name={look.icon} size={22} tone={look.tone} />
        </View>
      )}
    </View>
  );
}
