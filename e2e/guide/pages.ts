import type { Locator, Page } from "@playwright/test";
import { expect } from "../support/fixtures";

export const rows = (page: Page): Locator => page.getByTestId("species-row");
export const searchBox = (page: Page): Locator => page.getByRole("searchbox", { name: "Search birds" });
export const button = (page: Page, name: string): Locator => page.getByRole("button", { name, exact: true });

export async function openSpecies(page: Page, name: string) {
  await searchBox(page).fill(name);
  await page.getByRole("button", { name: new RegExp(`^${name},`) }).click();
  await expect(page.getByRole("heading", { level: 1, name })).toBeVisible();
}

/** The photo has really decoded. A build with no photo of this view must show the drawing in its place. */
export async function expectPicture(page: Page, title: string) {
  await expect(page.getByRole("img", { name: `Drawing: ${title}` }).locator("svg")).toBeVisible();
  const photo = button(page, `${title}. Open full screen`);
  if ((await photo.count()) === 0) return;
  await expect
    .poll(() => photo.locator("img").evaluateAll((all: HTMLImageElement[]) => all.at(-1)?.naturalWidth ?? 0))
    .toBeGreaterThan(200);
}
