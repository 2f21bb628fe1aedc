import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { ROSTER } from "./rules";
import {
  button,
  choices,
  heading,
  openChallenge,
  play,
  stopClock,
  studyOne,
  tickThenPress,
  tickUntilEnabled,
  wrongChoice,
} from "./table";

const setHidden = (page: Page, hidden: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    hidden ? "hidden" : "visible",
  );

test.beforeEach(({ page }) => stopClock(page));

test("a challenge is dealt from its address, scored and reviewed, and its miss leads Study", async ({ page }) => {
  const questions = await openChallenge(page, { seed: 7, filter: ["pacific"] });
  const [first] = questions;
  for (const [index, question] of questions.entries()) {
    await expect(heading(page, `${index + 1} of 20`)).toBeVisible();
    await expect(choices(page)).toHaveText(question.choices.map((id) => ROSTER[id].name));
    await play(page, index === 0 ? wrongChoice(question) : question.card.id, index < 19 ? "Next" : "See score");
  }
  await expect(page.getByRole("group", { name: "Right 19/20" })).toBeVisible();
  await expect(page.getByText(`You picked ${ROSTER[wrongChoice(first)].name}`)).toBeVisible();
  const score = (await page.getByRole("group", { name: /^Out of 40/ }).innerText()).split("\n")[0];
  expect(Number(score)).toBeGreaterThan(35);
  expect(Number(score)).toBeLessThanOrEqual(38);

  await page.clock.resume();
  await button(page, "Back").click();
  await expect(page.getByRole("group", { name: `Best score ${score}` })).toBeVisible();
  await expect(page.getByRole("group", { name: "Streak 19", exact: true })).toBeVisible();
  await expect(page.getByRole("radio", { name: "All species" })).toBeChecked();
  await expect(page.getByRole("button", { name: `${ROSTER[first.card.id].name} or ` })).toBeVisible();
  await button(page, "Study").click();
  expect(await studyOne(page, "Knew it")).toBe(ROSTER[first.card.id].name);
});

test("failure case 4: a press held across the timeout answers nothing", async ({ page }) => {
  const [{ card }, second] = await openChallenge(page, { seed: 7, filter: [] });
  await tickUntilEnabled(page, ROSTER[card.id].name);
  await button(page, ROSTER[card.id].name).hover();
  await page.mouse.down();
  await page.clock.runFor(10_500);
  await expect(page.getByText(/^Out of time/)).toBeVisible();
  await tickUntilEnabled(page, "Next");
  await button(page, "Next").press("Enter");
  await tickUntilEnabled(page, ROSTER[second.card.id].name);
  await page.mouse.up();
  await page.clock.runFor(500);
  await expect(heading(page, "2 of 20")).toBeVisible();
  await expect(choices(page)).toHaveCount(4);
  await expect(page.getByText("Score 0.0")).toBeVisible();
});

test("leaving the app stops the clock and hides the picture; a right answer moves on by itself", async ({ page }) => {
  const [{ card }] = await openChallenge(page, { seed: 7, filter: [] });
  const picture = page.getByRole("img", { name: /bird to name/ });
  await tickUntilEnabled(page, ROSTER[card.id].name);
  await page.clock.runFor(3000);
  await setHidden(page, true);
  await expect(picture).toBeHidden();
  await page.clock.runFor(60_000);
  await setHidden(page, false);
  await expect(picture).toBeVisible();
  await tickThenPress(page, ROSTER[card.id].name);
  await expect(page.getByText(/^Score 1\.[67]$/)).toBeVisible();
  await page.clock.runFor(1500);
  await expect(heading(page, "2 of 20")).toBeVisible();
});

test("a challenge from another version asks for an update", async ({ page }) => {
  await page.goto("/challenge?seed=7&flyways=all&version=999");
  await expect(heading(page, "Update to play")).toBeVisible();
});
