import type { ReactElement } from "react";
import { Linking } from "react-native";
import Icon from "@/components/ui/Icon";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";
import type { Credit } from "@/lib/media/types";

type Props = { credit: Credit };

/** Who made a photo, painting or call. It opens the license, or the source where there is no license to read. */
export default function CreditLine({ credit }: Props): ReactElement {
  const tw = useTw();
  const words = [credit.author, credit.licence, credit.changed].filter(Boolean).join(" · ");
  return (
    <Tap
      role="link"
      label={`Credit: ${words}`}
      onPress={() => Linking.openURL(credit.licenceUrl ?? credit.source)}
      style={tw`flex-row items-center gap-1.5`}
    >
      <Text kind="caption" tone="muted" style={tw`shrink min-w-0 font-normal`}>
        {words}
      </Text>
      <Icon name="open-outline" size={14} tone="muted" />
    </Tap>
  );
}
