import type { Page } from "@playwright/test";
import { startServerWithDeck } from "../support/deckServer";
import { expect, test } from "../support/fixtures";
import { gloveWalk } from "../support/glove";
import { installThenGoOffline } from "../support/offline";

const ZIP = "**/api/deck/*.zip";
const press = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click();
const expectReady = (page: Page) =>
  expect(page.getByText(/extra photos on this device/)).toBeVisible({ timeout: 90_000 });

let server: Awaited<ReturnType<typeof startServerWithDeck>>;
test.beforeAll(async () => void (server = await startServerWithDeck(20)));
test.afterAll(() => server.stop());
// eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to learn what a fixture needs
test.use({ baseURL: ({}, use) => use(server?.url) });

test("failure case 5: a cut download survives a reload, and only the rest is fetched", async ({ page }) => {
  let cut = true;
  let stoppedAt: number;
  const resumedFrom: number[] = [];
  await page.route(ZIP, (route) => {
    const [start, end] = route.request().headers().range.match(/\d+/g).map(Number);
    if (cut && end > server.deckBytes * 0.5) {
      stoppedAt = start;
      return route.abort();
    }
    if (!cut) resumedFrom.push(start);
    return route.continue();
  });

  await page.goto("/cards");
  await press(page, "Download deck");
  await expect(page.getByText(/^Waiting for signal at/)).toBeVisible();
  await page.goto("about:blank");
  cut = false;
  await page.goto("/cards");
  await expectReady(page);
  expect(stoppedAt).toBeGreaterThan(0);
  expect(Math.min(...resumedFrom)).toBe(stoppedAt);
});

test.describe("ready for no signal", () => {
  test.use({ serviceWorkers: "allow" });

  test("says what is missing until all of it is on the device", async ({ page, context }) => {
    await installThenGoOffline(page);
    await page.goto("/more");
    await expect(page.getByText("Missing: the photo deck.")).toBeVisible();

    await page.evaluate(async () => {
      const cache = await caches.open((await caches.keys())[0]);
      await cache.delete((await cache.keys()).find(({ url }) => /\.(mp3|m4a)$/.test(url)));
    });
    await page.reload();
    await expect(page.getByText("Missing: the calls, the photo deck.")).toBeVisible();

    await context.setOffline(false);
    await page.getByRole("button", { name: /^Ready for no signal/ }).click();
    await page.getByRole("button", { name: /Missing: the photo deck\./ }).click();
    await press(page, "Download deck");
    await expectReady(page);

    await context.setOffline(true);
    await page.goto("/more");
    await expect(page.getByText("Yes. The guide, calls and photo deck are on this device.")).toBeVisible();
  });
});

gloveWalk("the deck download", async ({ page, check }) => {
  await page.route(ZIP, (route) => route.fulfill({ contentType: "text/html", body: "<h1>Sign in to Wi-Fi</h1>" }));
  await page.goto("/cards");
  await press(page, "Download deck");
  await page.getByText("Download failed").scrollIntoViewIfNeeded();
  await check("deck-failed");

  await page.route(ZIP, (route) => route.abort());
  await press(page, "Try again");
  await expect(page.getByText("Waiting for signal at 0%")).toBeVisible();
  await check("deck-waiting");
  await press(page, "Pause download");
  await expect(page.getByText("Paused at 0%")).toBeVisible();
  await check("deck-paused");

  await page.unroute(ZIP);
  await press(page, "Resume download");
  await expectReady(page);
  await check("deck-ready");

  await press(page, "Remove deck");
  await press(page, "Remove");
  await expect(page.getByText("Not downloaded")).toBeVisible();
});
