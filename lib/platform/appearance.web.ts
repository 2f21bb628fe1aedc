import type { Scheme } from "@/lib/theme/palette";

// public/index.html reads the same key before the first paint.
const KEY = "scheme";

export function earlyScheme(): Scheme | undefined {
  return (document.documentElement.dataset.scheme || undefined) as Scheme | undefined;
}

export function applyAppearance(forced: Scheme | undefined, ground: string): void {
  document.documentElement.dataset.scheme = forced ?? "";
  document.querySelector("meta[name=theme-color]")?.setAttribute("content", ground);
  localStorage.setItem(KEY, forced ?? "");
}
