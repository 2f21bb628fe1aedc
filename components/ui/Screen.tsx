import type { ReactElement, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTw } from "@/hooks/useTheme";
import BackButton from "./BackButton";
import Heading from "./Heading";
import Text from "./Text";

type Props = {
  title: string;
  subtitle?: string;
  /** One of the five tabs: no Back button, and the tab bar clears the home bar. */
  tab?: boolean;
  /** Beside the title, for what is seldom pressed. */
  corner?: ReactNode;
  /** The bottom bar's last row, beside Back: the main action. */
  actions?: ReactNode;
  /** Full-width rows of the bottom bar, above `actions`. */
  bar?: ReactNode;
  onBack?: () => void;
  /** False where the content is a list that scrolls itself, or must fill the room. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** Every screen's frame: the title on top, and Back and the main actions at the bottom, under the thumb. */
export default function Screen(props: Props): ReactElement {
  const { title, subtitle, tab, corner, actions, bar, onBack, scroll = true, scrollRef, children } = props;
  const tw = useTw();
  const insets = useSafeAreaInsets();
  const column = tw`w-full max-w-160 self-center`;
  const hasLastRow = !tab || Boolean(actions);
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-ground`}>
      <View role="main" style={[tw`flex-1`, { paddingTop: insets.top }]}>
        <View style={[column, tw`flex-row items-center gap-3 px-4 py-2 min-h-14`]}>
          <View style={tw`flex-1`}>
            <Heading level={1} kind={tab ? "title" : "heading"}>
              {title}
            </Heading>
            {subtitle !== undefined && (
              <Text kind="small" tone="muted">
                {subtitle}
              </Text>
            )}
          </View>
          {corner}
        </View>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, tw`grow gap-3 px-4 pt-1 pb-6`]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, tw`flex-1`]}>{children}</View>
        )}
        {(hasLastRow || Boolean(bar)) && (
          <View style={[tw`bg-card border-t border-line`, { paddingBottom: tab ? 0 : insets.bottom }]}>
            <View style={[column, tw`gap-2 px-3 py-2`]}>
              {bar}
              {hasLastRow && (
                <View style={tw`flex-row items-center gap-2`}>
                  {!tab && <BackButton onPress={onBack} />}
                  {actions}
                </View>
              )}
            </View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
