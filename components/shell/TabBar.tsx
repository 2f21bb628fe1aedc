import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import Icon, { type IconName } from "@/components/ui/Icon";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";

const TABS: { route: string; label: string; icon: IconName; idleIcon: IconName }[] = [
  { route: "index", label: "Guide", icon: "book", idleIcon: "book-outline" },
  { route: "cards", label: "Cards", icon: "albums", idleIcon: "albums-outline" },
  { route: "log", label: "Log", icon: "clipboard", idleIcon: "clipboard-outline" },
  { route: "calls", label: "Calls", icon: "volume-high", idleIcon: "volume-high-outline" },
  { route: "more", label: "More", icon: "grid", idleIcon: "grid-outline" },
];

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const tw = useTw();
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[tw`bg-card border-t border-line`, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={tw`flex-row w-full max-w-160 self-center`}>
        {TABS.map(({ route, label, icon, idleIcon }) => {
          const selected = route === current;
          const tone = selected ? "accent" : "muted";
          return (
            <Tap
              key={route}
              role="tab"
              label={label}
              selected={selected}
              onPress={() => navigation.navigate(route)}
              style={tw`flex-1 items-center justify-center gap-0.5 py-1.5`}
            >
              <View style={tw.style("w-14 h-8 items-center justify-center rounded-full", selected && "bg-accent-soft")}>
                <Icon name={selected ? icon : idleIcon} size={22} tone={tone} />
              </View>
              <Text kind="tab" tone={tone}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
