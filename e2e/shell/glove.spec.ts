import { expect } from "../support/fixtures";
import { gloveWalk } from "../support/glove";

gloveWalk("an unknown address leads back to the Guide", async ({ page, check }) => {
  await page.goto("/no-such-page");
  await expect(page.getByText("Nothing at this address")).toBeVisible();
  await check("not-found");
  await page.getByRole("button", { name: "Open the Guide" }).click();
  await expect(page.getByRole("tab", { name: "Guide" })).toHaveAttribute("aria-selected", "true");
});
