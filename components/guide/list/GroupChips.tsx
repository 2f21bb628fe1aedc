import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { GROUPS, type Group } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";
import { GROUP_NAMES } from "./groups";

type Props = { value?: Group; onChange(group?: Group): void };

/** Narrower than the kit's chips, so that all five fit a usual phone. A second tap turns one off. */
export default function GroupChips({ value, onChange }: Props): ReactElement {
  const tw = useTw();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow gap-1.5`}
    >
      {GROUPS.map((group) => {
        const selected = group === value;
        return (
          <Tap
            key={group}
            role="checkbox"
            label={GROUP_NAMES[group].one}
            selected={selected}
            onPress={() => onChange(selected ? undefined : group)}
            style={tw`grow items-center justify-center px-2 rounded-7 ${selected ? "bg-ink" : "bg-fill"}`}
          >
            <Text kind="small" tone={selected ? "card" : "ink"} style={tw`font-semibold`}>
              {GROUP_NAMES[group].one}
            </Text>
          </Tap>
        );
      })}
    </ScrollView>
  );
}
