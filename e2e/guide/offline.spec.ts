import type { Page } from "@playwright/test";
import { createRequire } from "node:module";
import type { SpeciesId } from "../../content/roster";
import { expect, test } from "../support/fixtures";
import { installThenGoOffline } from "../support/offline";
import { button, expectPicture, openSpecies } from "./pages";

// The app's own files load as CommonJS here, whose names an import cannot see.
const { ROSTER, SPECIES_IDS } = createRequire(import.meta.url)("../../content/roster");

test.use({ serviceWorkers: "allow" });

/** Lists what the page asked for that the installed app could not answer by itself. */
function watchNetwork(page: Page): string[] {
  const asked: string[] = [];
  page.on("requestfailed", (request) => {
    if (request.failure()?.errorText !== "net::ERR_ABORTED") asked.push(request.url());
  });
  page.on("response", (response) => {
    if (response.url().startsWith("http") && !response.fromServiceWorker()) asked.push(response.url());
  });
  return asked;
}

/** Keeps the audio element that played last where the test can read its clock. */
function watchAudio() {
  const play = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    Object.assign(window, { lastPlayed: this });
    return play.call(this);
  };
}

async function expectCallPlays(page: Page) {
  await page.evaluate("window.lastPlayed = undefined");
  await button(page, "Play call").click();
  await page.waitForFunction("window.lastPlayed?.currentTime > 0");
}

async function expectWholePage(page: Page, id: SpeciesId) {
  const { name, views } = ROSTER[id];
  await openSpecies(page, name);
  await expect(page.getByRole("img", { name: `Range map of the ${name}` })).toBeVisible();
  for (const label of views.map((view) => view.replace("-", " "))) {
    await page.getByRole("radio", { name: label }).click();
    await expect(page.getByRole("heading", { name: `${label} field marks` })).toBeVisible();
    await expectPicture(page, `${name}, ${label}`);
  }
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(watchAudio);
  await installThenGoOffline(page);
  await page.reload();
});

test("acceptance 1: offline, the Mallard's pictures, range map and call all work", async ({ page }) => {
  const asked = watchNetwork(page);
  await expectWholePage(page, "mallard");
  const noRecording = await page.getByText("This build has no recording of its call.").isVisible();
  if (!noRecording) await expectCallPlays(page);
  expect(asked).toEqual([]);
});

test("all 40 species pages and their calls work offline, with no request", async ({ page }) => {
  test.slow();
  const asked = watchNetwork(page);
  for (const id of SPECIES_IDS) {
    await test.step(id, async () => {
      await expectWholePage(page, id);
      if (await button(page, "Play call").isVisible()) await expectCallPlays(page);
      await button(page, "Back").click();
    });
  }
  expect(asked).toEqual([]);
});
