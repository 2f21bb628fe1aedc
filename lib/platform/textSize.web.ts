const USUAL_REM = 16;

export function scalable(points: number, maxScale: number): number {
  // react-native-web passes CSS lengths through, though React Native's types know only numbers.
  return `min(${points / USUAL_REM}rem, ${points * maxScale}px)` as unknown as number;
}

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

export function useTextScale(): number {
  return scale;
}
