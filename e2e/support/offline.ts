import type { Page } from "@playwright/test";

/** One visit, then no signal. The test must allow service workers. */
export async function installThenGoOffline(page: Page) {
  await page.goto("/");
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 120_000 });
  await page.context().setOffline(true);
}
