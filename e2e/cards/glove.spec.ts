import { expect } from "../support/fixtures";
import { gloveWalk } from "../support/glove";
import { dealChallenge, ROSTER } from "./rules";
import { button, heading, openChallenge, wrongChoice } from "./table";

gloveWalk("Cards home, Study and progress", async ({ page, check }) => {
  await page.goto("/cards");
  await expect(button(page, "Study")).toBeEnabled();
  await check("cards-home");
  await page.getByRole("radio", { name: "My flyways" }).click();
  await page.getByRole("checkbox", { name: "Mississippi" }).click();
  await check("cards-flyways");
  await button(page, "Study").click();
  await expect(button(page, "Flip")).toBeEnabled();
  await check("study-front");
  await button(page, "Flip").click();
  await expect(button(page, "Knew it")).toBeEnabled();
  await check("study-back");
  await button(page, "Knew it").click();
  await button(page, "Back").click();
  await button(page, "See every bird").scrollIntoViewIfNeeded();
  await check("cards-progress");
  await button(page, "See every bird").click();
  await expect(page.getByText(/: known$/)).toBeVisible();
  await check("study-progress");
});

gloveWalk("failure case 3: the longest name and all four choices are whole", async ({ page, check }) => {
  let seed = 0;
  while (dealChallenge({ seed, filter: [] })[0].card.id !== "black-bellied-whistling-duck") seed++;
  // The question's clock reads performance.now; the checks need timers to go on running.
  await page.addInitScript(() => (performance.now = () => 0));
  const questions = await openChallenge(page, { seed, filter: [] });
  await expect(button(page, "Black-bellied Whistling-Duck")).toBeEnabled();
  await check("challenge-question");
  for (const id of questions[0].choices) {
    await button(page, ROSTER[id].name).scrollIntoViewIfNeeded();
    await expect(button(page, ROSTER[id].name)).toBeInViewport({ ratio: 0.99 });
  }
  for (const [index, question] of questions.entries()) {
    await expect(heading(page, `${index + 1} of 20`)).toBeVisible();
    await button(page, ROSTER[wrongChoice(question)].name).click();
    const next = button(page, index < 19 ? "Next" : "See score");
    await expect(next).toBeEnabled();
    if (index === 0) await check("challenge-miss");
    await next.click();
  }
  await expect(button(page, "New challenge")).toBeEnabled();
  await check("challenge-score");
});
