import { router } from "expo-router";
import type { ReactElement } from "react";
import RoundButton from "./RoundButton";

/** Goes to the Guide when the screen was opened by its address and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export default function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactElement {
  return <RoundButton icon="arrow-back" label="Back" onPress={onPress} />;
}
