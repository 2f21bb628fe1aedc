import { Stack } from "expo-router";
import type { ReactElement } from "react";
import QuestionSheet from "@/components/shell/QuestionSheet";
import Themed from "@/components/shell/Themed";
import Toasts from "@/components/shell/Toasts";

export { default as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function RootLayout(): ReactElement {
  return (
    <Themed>
      <Stack screenOptions={{ headerShown: false }} />
      <QuestionSheet />
      <Toasts />
    </Themed>
  );
}
