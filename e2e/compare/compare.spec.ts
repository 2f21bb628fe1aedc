import { expect, test } from "../support/fixtures";
import { gloveWalk } from "../support/glove";
import { installThenGoOffline } from "../support/offline";

gloveWalk("comparing two hens, then changing the second bird", async ({ page, check }) => {
  await page.goto("/compare/mallard/american-black-duck?view=hen");
  await expect(page.getByTestId("compare-page")).toContainText("white bar on both sides");
  await check("compare");
  await page.getByRole("group", { name: "Bill", exact: true }).scrollIntoViewIfNeeded();
  await check("compare-rows");

  await page.getByRole("button", { name: "Change bird" }).click();
  await expect(page.getByRole("button", { name: "American Black Duck, Lookalike" })).toBeVisible();
  await check("compare-pick");
  await page.getByRole("searchbox").fill("zzzzzz");
  await expect(page.getByText("No bird by that name")).toBeVisible();
  await check("compare-pick-none");
  await page.getByRole("searchbox").fill("specklebelly");
  await page.getByRole("button", { name: "Greater White-fronted Goose" }).click();
  await expect(page).toHaveURL("/compare/mallard/greater-white-fronted-goose?view=hen");
  await expect(page.getByRole("radio", { name: "Hen / Juvenile" })).toBeChecked();
  await check("compare-any");
});

gloveWalk("a pair that cannot be told apart says so, for hens only", async ({ page, check }) => {
  await page.goto("/compare/blue-winged-teal/cinnamon-teal?view=hen");
  await expect(page.getByRole("heading", { name: "Often cannot be told apart" })).toBeVisible();
  await check("compare-inseparable");
  await page.getByRole("radio", { name: "Drake" }).click();
  await expect(page.getByRole("heading", { name: "Deciding mark" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Drawing of Cinnamon Teal drake" })).toBeVisible();
});

test("one tap on a lookalike opens the comparison, and Back returns even after changing the bird", async ({ page }) => {
  await page.goto("/species/lesser-scaup?view=hen");
  await page.getByRole("button", { name: "Compare with Redhead" }).click();
  await expect(page.getByRole("img", { name: "Wing of Redhead hen", exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Change bird" }).click();
  await page.getByRole("button", { name: "Ring-necked Duck, Lookalike" }).click();
  await expect(page.getByRole("img", { name: "Wing of Ring-necked Duck hen", exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL("/species/lesser-scaup?view=hen");
});

test("an address with an unknown bird leads back to the Guide", async ({ page }) => {
  for (const address of ["/compare/mallard/coot", "/compare/coot"]) {
    await page.goto(address);
    await expect(page.getByText("Nothing at this address")).toBeVisible();
  }
});

test.describe("with no signal", () => {
  test.use({ serviceWorkers: "allow" });

  test("a comparison opens from its address, with drawings and wings", async ({ page }) => {
    await installThenGoOffline(page);
    await page.goto("/compare/greater-scaup/lesser-scaup?view=hen");
    await expect(page.getByTestId("compare-page")).toContainText("outer flight feathers");
    await expect(page.getByRole("img", { name: /^(Drawing|Wing) of/ })).toHaveCount(4);
  });
});
