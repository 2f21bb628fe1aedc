import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";

const FLIP_MS = 260;

/** Turns its children into view from edge-on when it mounts, unless the reader has asked for less motion. */
export default function Flip({ children }: { children: ReactNode }): ReactElement {
  const [turned] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(turned, {
        toValue: 1,
        duration: reduced ? 0 : FLIP_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== "web",
      }).start(),
    );
  }, [turned]);

  const rotateY = turned.interpolate({ inputRange: [0, 1], outputRange: ["-90deg", "0deg"] });
  return <Animated.View style={{ transform: [{ perspective: 1200 }, { rotateY }] }}>{children}</Animated.View>;
}
