import * as Haptics from "expo-haptics";

/** Some devices have no motor, and the screen gives the same signal anyway. */
const doWithout = (): void => {};

export function feelFlip(): void {
  Haptics.selectionAsync().catch(doWithout);
}

export function feelAnswer(right: boolean): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(right ? Success : Error).catch(doWithout);
}
