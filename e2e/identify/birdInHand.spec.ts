import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { expectGloveReady, gloveWalk } from "../support/glove";
import { installThenGoOffline } from "../support/offline";

// prettier-ignore
const HEN_MALLARD: [asked: RegExp, answer: string][] = [
  [/patch like/, "Blue, two white bars"], [/front of the wing/, "Brown or gray-brown"], [/outer feathers/, "No white"],
  [/shape is the bill/, "Ordinary duck bill"], [/bill's main color/, "Orange, all or part"], [/corner/, "No spot"],
  [/feet/, "Orange"], [/How big/, "Mallard, 2 to 3 lb"], [/head's main color/, "Buff or gray-brown"],
  [/on the face/, "Dark line through the eye"], [/shape is the head/, "Rounded"], [/breast/, "Mottled or spotted"],
];

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const heading = (page: Page) => page.getByRole("heading", { level: 2 }).first();

async function answerForHenMallard(page: Page) {
  const asked = await heading(page).innerText();
  await button(page, HEN_MALLARD.find(([pattern]) => pattern.test(asked))![1]).click();
  await expect(heading(page)).not.toHaveText(asked);
}

async function finishHenMallard(page: Page) {
  while ((await heading(page).innerText()) !== "Closest matches") await answerForHenMallard(page);
  await expect(page.getByTestId("candidate").first()).toHaveAccessibleName("Mallard, Hen");
}

gloveWalk("picture answers lead to a short list", async ({ page, check }) => {
  await page.goto("/identify");
  await expect(page.getByTestId("answer").first()).toBeVisible();
  await check("identify-first");
  await answerForHenMallard(page);
  await expect(button(page, /fits? best/)).toBeVisible();
  await check("identify-second");
  await finishHenMallard(page);
  await check("identify-short-list");
  await button(page, /may not be a duck/).click();
  await page.getByText("Hybrids").scrollIntoViewIfNeeded();
  await check("identify-not-a-duck");
});

test("any answer can be taken back, and the short list can be seen early", async ({ page }) => {
  await page.goto("/identify");
  const first = await heading(page).innerText();
  await button(page, "Not sure").click();
  await button(page, "Undo").click();
  await expect(heading(page)).toHaveText(first);

  await answerForHenMallard(page);
  await answerForHenMallard(page);
  const given = button(page, /^Undo .+:/);
  const second = await given.last().getAttribute("aria-label");
  await given.first().click();
  await expect(given).toHaveAccessibleName(second!);

  await button(page, /Show the short list/).click();
  await expect(heading(page)).toHaveText("Closest matches");
  await button(page, "Keep going").click();
  await finishHenMallard(page);
  await button(page, "Next bird").click();
  await expect(heading(page)).toHaveText(first);
  await expect(given).toHaveCount(0);
  await button(page, "Undo").click();
  await expect(page.getByTestId("candidate").first()).toHaveAccessibleName("Mallard, Hen");
});

test("with no sure answer it names no bird", async ({ page }) => {
  await page.goto("/identify");
  await expect(button(page, "Not sure")).toBeVisible();
  while (await button(page, "Not sure").isVisible()) await button(page, "Not sure").click();
  await expect(page.getByText("Nothing to go on yet")).toBeVisible();
  await expect(page.getByTestId("candidate")).toHaveCount(0);
});

test.describe("with no signal", () => {
  test.use({ serviceWorkers: "allow" });

  test("a bird is named, and Compare opens and comes back to the list", async ({ page }) => {
    await installThenGoOffline(page);
    await page.reload();
    await button(page, /Bird in hand/).click();
    await expect(page.getByTestId("answer").first()).toBeVisible();
    await finishHenMallard(page);
    await expectGloveReady(page);
    await button(page, /^Compare Mallard with/).click();
    await expect(page).toHaveURL(/\/compare\/mallard\/[a-z-]+\?view=hen/);
    await expect(page.getByTestId("compare-page")).toBeVisible();
    await page.goBack();
    await expect(page.getByTestId("candidate").first()).toHaveAccessibleName("Mallard, Hen");
  });
});
