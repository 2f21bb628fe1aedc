import { expect, test } from "../support/fixtures";
import { gloveWalk } from "../support/glove";

gloveWalk("the range map, by month and where I hunt", async ({ page, check }) => {
  const map = page.getByRole("img", { name: /^Range map/ });
  const toTop = () => map.evaluate((element) => element.scrollIntoView());
  await page.goto("/species/northern-pintail");
  await toTop();
  await check("range-year");
  await page.getByRole("button", { name: /^Where I hunt, Pick your state/ }).click();
  await page.getByRole("button", { name: /^State or province/ }).click();
  await page.getByRole("radio", { name: /^Arkansas/ }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("button", { name: /^In Arkansas, (Common|Regular), \w+ to \w+/ })).toBeVisible();
  await page.getByRole("radio", { name: /^December, (common|regular) where I hunt/ }).click();
  await expect(map).toHaveAccessibleName("Range map of the Northern Pintail in December");
  await toTop();
  await check("range-month");
});

test("a month changes the map and its words, and Whole year brings the seasons back", async ({ page }) => {
  await page.goto("/species/blue-winged-teal");
  const map = page.getByRole("img", { name: /^Range map/ });
  await expect(page.getByText(/^Breeding: Much of .*the Prairie Provinces/)).toBeVisible();
  await expect(page.getByText(/Powered by BirdNET/)).toBeVisible();

  await page.getByRole("radio", { name: "June" }).click();
  await expect(page.getByText(/^June: /)).toContainText("the Prairie Provinces");
  const june = await map.screenshot();
  await page.getByRole("radio", { name: "January" }).click();
  await expect(page.getByText(/^January: /)).not.toContainText("the Prairie Provinces");
  expect((await map.screenshot()).equals(june)).toBe(false);

  await page.getByRole("radio", { name: "Whole year" }).click();
  await expect(page.getByText(/^Winter: /)).toBeVisible();
});
