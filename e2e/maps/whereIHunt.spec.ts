import { expect, test } from "../support/fixtures";
import { gloveWalk } from "../support/glove";

gloveWalk("a state gives its flyways", async ({ page, check }) => {
  await page.goto("/where-i-hunt");
  await expect(page.getByRole("checkbox", { name: "Pacific" })).not.toBeChecked();
  await check("where-empty");
  await page.getByRole("button", { name: /^State or province/ }).click();
  await check("where-regions");
  await page.getByRole("searchbox").fill("zz");
  await expect(page.getByText("No such state or province")).toBeVisible();
  await check("where-no-match");
  await page.getByRole("searchbox").fill("colo");
  await page.getByRole("radio", { name: /^Colorado/ }).click();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/Pacific/, /Central/]);
  await check("where-colorado");
});

test("the choice outlasts a reload, and the state goes with its flyway", async ({ page }) => {
  await page.goto("/where-i-hunt");
  await page.getByRole("button", { name: /^State or province/ }).click();
  await page.getByRole("radio", { name: /^Arkansas/ }).click();
  await expect(page.getByRole("checkbox", { name: "Mississippi" })).toBeChecked();
  await page.reload();
  await expect(page.getByRole("button", { name: "State or province, Arkansas" })).toBeVisible();
  await page.getByRole("checkbox", { name: "Mississippi" }).click();
  await expect(page.getByRole("button", { name: "State or province, None picked" })).toBeVisible();
});
