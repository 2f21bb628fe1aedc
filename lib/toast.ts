import Toast from "react-native-toast-message";

export type ToastKind = "success" | "error" | "info";

export function toast(kind: ToastKind, text: string): void {
  Toast.show({ type: kind, text1: text });
}
