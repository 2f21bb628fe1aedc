import { DarkTheme, DefaultTheme, ThemeProvider } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { SchemeContext } from "@/hooks/useTheme";
import { applyAppearance, earlyScheme } from "@/lib/platform/appearance";
import { PALETTES } from "@/lib/theme/palette";
import { useSettings } from "@/stores/settings";

/** The splash waits this long for a forced theme to be read, and no longer. */
const LONGEST_SPLASH_MS = 1000;

void SplashScreen.preventAutoHideAsync();

export default function Themed({ children }: { children: ReactNode }): ReactElement {
  const loading = useSettings((state) => state.phase === "loading");
  const forced = useSettings((state) => (state.phase === "loading" ? earlyScheme() : state.value.scheme));
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = forced ?? system;
  const { ground, card, ink, line, accent } = PALETTES[scheme];

  useEffect(() => applyAppearance(forced, ground), [forced, ground]);
  useEffect(() => {
    const timer = setTimeout(SplashScreen.hide, loading ? LONGEST_SPLASH_MS : 0);
    return () => clearTimeout(timer);
  }, [loading]);

  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: ground, card, text: ink, border: line, primary: accent };
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={{ ...base, colors }}>{children}</ThemeProvider>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
    </SchemeContext>
  );
}
