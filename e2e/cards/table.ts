import type { Page } from "@playwright/test";
import type { Challenge, Question } from "@duck/core/cards/challenge";
import type { SpeciesId } from "@/content/roster";
import { expect } from "../support/fixtures";
import { challengeParams, dealChallenge, ROSTER } from "./rules";

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
export const choices = (page: Page) => page.getByRole("group", { name: "Choices" }).getByRole("button");
export const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
export const wrongChoice = ({ card, choices }: Question) => choices.find((id) => id !== card.id)!;

export async function openChallenge(page: Page, challenge: Challenge) {
  await page.goto(`/challenge?${new URLSearchParams(challengeParams(challenge))}`);
  await expect(heading(page, "1 of 20")).toBeVisible();
  return dealChallenge(challenge);
}

/** Stops the page's clock, so that a slow machine cannot run a question out of time. Call it before opening the page. */
export async function stopClock(page: Page) {
  await page.clock.install({ time: new Date("2026-11-01T05:00:00") });
  await page.clock.pauseAt(new Date("2026-11-01T06:00:00"));
}

/** With the clock stopped: moves it in small steps until the control is past its double-tap guard. */
export async function tickUntilEnabled(page: Page, name: string) {
  await expect(button(page, name)).toBeVisible();
  await expect
    .poll(async () => (await button(page, name).isEnabled()) || page.clock.runFor(150), { intervals: [50] })
    .toBe(true);
}

export async function tickThenPress(page: Page, name: string) {
  await tickUntilEnabled(page, name);
  await button(page, name).click();
}

/** With the clock stopped: answers the question and goes on. */
export async function play(page: Page, id: SpeciesId, next = "Next") {
  await tickThenPress(page, ROSTER[id].name);
  await tickThenPress(page, next);
}

/** Flips the card, grades it, and returns the bird's name. */
export async function studyOne(page: Page, grade: "Knew it" | "Missed") {
  await button(page, "Flip the card").click();
  const name = await page.getByRole("heading", { level: 2 }).innerText();
  await button(page, grade).click();
  return name;
}
