import { expect, test } from "../support/fixtures";
import { button, rows, searchBox } from "./pages";

test.beforeEach(({ page }) => page.goto("/"));

test("a nickname finds its birds and says why, and a chip says what it hides", async ({ page }) => {
  await searchBox(page).fill("Blue bills");
  await expect(page.getByRole("button", { name: /Scaup, Also called “bluebill”/ })).toHaveCount(2);
  await page.getByRole("checkbox", { name: "Goose" }).click();
  await expect(page.getByText("The Goose filter hides 2 matches.")).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  await button(page, "Show all groups").click();
  await expect(rows(page)).toHaveCount(2);
});

test("a mistyped hen opens on the hen, and Back keeps the search", async ({ page }) => {
  await searchBox(page).pressSequentially("hen gadwell");
  await expect(rows(page)).toHaveCount(1);
  await rows(page).click();
  await expect(page.getByRole("heading", { name: "Hen field marks" })).toBeVisible();
  await button(page, "Back").click();
  await expect(searchBox(page)).toHaveValue("hen gadwell");
});

test("results start from the top of a list that was scrolled", async ({ page }) => {
  await rows(page).first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole("heading", { name: "Dabblers" })).not.toBeInViewport();
  await searchBox(page).fill("m");
  await expect(page.getByRole("button", { name: /^Mallard,/ })).toBeInViewport();
});

test("the birds of my flyway come first until I turn that off", async ({ page }) => {
  await button(page, "Where I hunt").click();
  await page.getByRole("checkbox", { name: "Pacific" }).click();
  await button(page, "Back").click();
  const blackDuck = page.getByRole("button", { name: /^American Black Duck,/ });
  const likely = page.getByRole("switch", { name: /Likely birds first/ });
  await expect(likely).toBeChecked();
  await expect(page.getByRole("button", { name: /^Northern Pintail,/ })).toBeInViewport();
  await expect(blackDuck).not.toBeInViewport();
  await likely.click();
  await expect(blackDuck).toBeInViewport();
});

test("an address with no such bird or plumage is survived", async ({ page }) => {
  await page.goto("/species/constructor");
  await expect(page.getByText("Nothing at this address")).toBeVisible();
  await page.goto("/species/brant?view=hen");
  await expect(page.getByRole("heading", { name: "Adult field marks" })).toBeVisible();
});

test("one tap on a lookalike compares the two hens", async ({ page }) => {
  await page.goto("/species/gadwall?view=hen");
  await page.getByRole("button", { name: /^Compare with Mallard/ }).click();
  await expect(page).toHaveURL("/compare/gadwall/mallard?view=hen");
});
