import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { GLOVE } from "@/lib/theme/palette";

export type TapProps = Pick<PressableProps, "onPress" | "onPressIn" | "onLayout" | "testID"> & {
  label: string;
  role?: "button" | "link" | "tab" | "radio" | "checkbox" | "switch";
  /** For a tab, radio, checkbox or switch. */
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const styles = StyleSheet.create({
  glove: { minWidth: GLOVE, minHeight: GLOVE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** The one pressable: every control gets a glove's size, a role and a label from it. */
export default function Tap({ label, role = "button", selected, disabled, style, ...rest }: TapProps): ReactElement {
  const checkable = role === "radio" || role === "checkbox" || role === "switch";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={role === "tab" ? selected : undefined}
      aria-checked={checkable ? Boolean(selected) : undefined}
      disabled={disabled}
      style={({ pressed }) => [style, styles.glove, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}
