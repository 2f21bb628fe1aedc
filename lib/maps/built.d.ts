/** Written by scripts/maps/buildMaps.ts. */
declare module "@built/maps" {
  export const BASE_MAP: import("@/lib/maps/atlas").BaseMap;
  export const RANGES: import("@/lib/maps/atlas").Ranges;
}
