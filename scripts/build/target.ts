/** `app` is what hunters get. `test` never downloads, and makes up pictures and tones where there is no media mirror. */
export type Target = "app" | "test";

export const buildDir = (target: Target): string => `build/${target}`;
