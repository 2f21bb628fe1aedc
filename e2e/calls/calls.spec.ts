import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { gloveWalk } from "../support/glove";
import { installThenGoOffline } from "../support/offline";

/** expo-audio keeps its elements out of the document, so they are noted as they play, and slowed to outlast a test. */
async function listenIn(page: Page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.played = new Set();
    HTMLMediaElement.prototype.play = function () {
      window.played.add(this);
      this.playbackRate = 0.1;
      return play.call(this);
    };
  });
}

const sounding = (page: Page) =>
  page.evaluate(() => [...window.played].filter((one) => !one.paused && one.currentTime > 0).map((one) => one.src));

test.describe("with no signal", () => {
  test.use({ serviceWorkers: "allow" });

  test("every call plays, one at a time", async ({ page }) => {
    await listenIn(page);
    await installThenGoOffline(page);
    await page.goto("/calls");
    await expect(page.getByText(/^For study only/)).toBeVisible();
    const rows = await page.getByRole("button", { name: /^(Play|Pause) .* seconds$/ }).all();
    expect(rows.length).toBeGreaterThan(1);
    expect(await page.evaluate(() => window.played.size)).toBe(0);

    for (const [index, row] of rows.entries()) {
      await row.click();
      await page.waitForFunction((nth) => [...window.played][nth]?.currentTime > 0, index);
      expect((await sounding(page)).length).toBe(1);
    }
  });
});

test("failure case 2: a call pauses, resumes, ends, and plays again", async ({ page }) => {
  await listenIn(page);
  await page.goto("/calls");
  const play = page.getByRole("button", { name: /^Play Mallard/ });
  await play.click();
  await expect.poll(() => sounding(page)).toHaveLength(1);
  expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe("Mallard");

  await page.getByRole("button", { name: "Pause", exact: true }).click();
  expect(await sounding(page)).toEqual([]);
  await page.getByRole("button", { name: "Resume" }).click();
  await expect.poll(() => sounding(page)).toHaveLength(1);
  await page.evaluate(() => window.played.forEach((one) => (one.playbackRate = 4)));
  await expect(page.getByRole("progressbar")).toBeHidden();

  await play.click();
  await expect.poll(() => sounding(page)).toHaveLength(1);
});

test("a call that is paused while it loads stays quiet", async ({ page }) => {
  await listenIn(page);
  await page.route(/\.(mp3|m4a)/, () => {});
  await page.goto("/calls");
  await page.getByRole("button", { name: /^Play Mallard/ }).click();
  await page.getByRole("button", { name: /^Pause Mallard/ }).click();
  await expect(page.getByRole("button", { name: "Resume" })).toBeVisible();
  expect(await page.evaluate(() => [...window.played].map((one) => one.paused))).toEqual([true]);
});

gloveWalk("Calls", async ({ page, check }) => {
  await listenIn(page);
  await page.goto("/calls");
  const play = page.getByRole("button", { name: /^Play Mallard/ });
  await expect(play).toBeVisible();
  await check("calls");
  await play.click();
  await expect(page.getByRole("progressbar")).not.toHaveAttribute("aria-valuenow", "0");
  await page.getByRole("button", { name: "Pause", exact: true }).click();
  await check("calls-paused");
});
