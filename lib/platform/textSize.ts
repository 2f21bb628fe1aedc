import { useWindowDimensions } from "react-native";

/** A font size or line height that follows the reader's text setting. Phones scale points themselves. */
export function scalable(points: number, _maxScale: number): number {
  return points;
}

/** The reader's text setting: 1 is usual, 2 is 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
