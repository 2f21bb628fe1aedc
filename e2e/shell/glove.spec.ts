import { expect } from "../support/fixtures";
import { gloveWalk } from "../support/glove";

gloveWalk("an unknown address leads back to the Guide", async ({ page, check }) => {
  await page.goto("/no-such-page");
  await expect(page.getByText("Nothing at this address")).toBeVisible();
  await check("not-found");
  await page.getByRole("button", { name: "Open the Guide" }).click();
  await expect(page.getByRole("tab", { name: "Guide" })).toHaveAttribute("aria-selected", "true");
});

gloveWalk("More, and a forced theme that survives a restart", async ({ page, check }) => {
  await page.goto("/log");
  await expect(page.getByText("Not available yet")).toBeVisible();
  await check("log");
  await page.getByRole("tab", { name: "More" }).click();
  await check("more");
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await check("settings");
  await page.reload();
  await expect(page.locator("html")).toHaveCSS("background-color", "rgb(11, 17, 24)");
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
});
