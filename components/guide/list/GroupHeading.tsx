import type { ReactElement } from "react";
import { View } from "react-native";
import Heading from "@/components/ui/Heading";
import Text from "@/components/ui/Text";
import type { Group } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";
import { useTextScale } from "@/lib/platform/textSize";
import { GROUP_NAMES } from "./groups";

export default function GroupHeading({ group }: { group: Group }): ReactElement {
  const tw = useTw();
  const roomForHint = useTextScale() <= 1.3;
  return (
    <View style={tw`px-4 pt-2 pb-2.5`}>
      <Heading>{GROUP_NAMES[group].many}</Heading>
      {roomForHint && (
        <Text kind="small" tone="muted">
          {GROUP_NAMES[group].hint}
        </Text>
      )}
    </View>
  );
}
