import { router } from "expo-router";

/** Back, or to Cards when the screen was opened by its address. */
export function leaveToCards(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/cards");
}
