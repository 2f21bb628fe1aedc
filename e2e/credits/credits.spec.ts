import { expect } from "../support/fixtures";
import { gloveWalk } from "../support/glove";

gloveWalk("the credits name the range data, base map, typeface and icons", async ({ page, check }) => {
  await page.goto("/credits");
  for (const name of [/Powered by BirdNET/, /^Natural Earth/, /^Inter typeface/, /^Ionicons/]) {
    await expect(page.getByText(name)).toBeVisible();
  }
  await expect(page.getByRole("link", { name: /^Credit: Cornell Lab.* CC BY-SA 4\.0$/ })).toBeVisible();
  await check("credits");
});
