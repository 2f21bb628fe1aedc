import * as SystemUI from "expo-system-ui";
import { Appearance } from "react-native";
import type { Scheme } from "@/lib/theme/palette";

/** The forced scheme, if it can be known before the settings are read. On a phone the splash covers that moment. */
export function earlyScheme(): Scheme | undefined {
  return undefined;
}

/** Gives the system's own parts (keyboard, pickers, the window behind the app) the same theme as the screens. */
export function applyAppearance(forced: Scheme | undefined, ground: string): void {
  Appearance.setColorScheme(forced ?? "unspecified");
  void SystemUI.setBackgroundColorAsync(ground);
}
