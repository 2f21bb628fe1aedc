import { expect, test } from "../support/fixtures";
import { expectGloveReady, gloveWalk, setTextScale } from "../support/glove";
import { button, expectPicture, rows, searchBox } from "./pages";

gloveWalk("the Guide list", async ({ page, check }) => {
  await page.goto("/");
  await expect(rows(page).first()).toBeVisible();
  await check("guide");
  await searchBox(page).fill("coot");
  await page.getByRole("checkbox", { name: "Sea duck" }).click();
  await expect(page.getByText("American Coot is no duck")).toBeVisible();
  await check("guide-search");
  await searchBox(page).fill("turkey");
  await expect(page.getByText("No bird by that name")).toBeVisible();
  await check("guide-no-match");
});

gloveWalk("a species page", async ({ page, check }) => {
  await page.goto("/species/gadwall?view=hen");
  await expect(page.getByRole("heading", { name: "Credits" })).toBeVisible();
  await expectPicture(page, "Gadwall, hen");
  await check("species");
  await page.getByRole("heading", { name: "Size" }).evaluate((heading) => heading.scrollIntoView());
  await check("species-size");

  await page.getByRole("heading", { name: "Mistaken for" }).evaluate((heading) => heading.scrollIntoView());
  await check("species-lookalikes");
  await page.getByRole("radio", { name: "Drake" }).click();
  await page.getByTestId("species-page").evaluate((marks) => marks.scrollIntoView({ block: "end" }));
  await expectPicture(page, "Gadwall, drake");
  await check("species-drake");

  // A build with an empty media mirror has no picture to open.
  const picture = page.getByRole("button", { name: /Open full screen$/ }).first();
  if ((await picture.count()) === 0) return;
  await picture.click();
  await button(page, "Zoom in").click();
  await check("species-full-screen");
  await button(page, "Close").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("failure case 3: the longest name is whole at 320 pt and 200% text", async ({ page }) => {
  const name = "Black-bellied Whistling-Duck";
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 2);
  await page.goto("/");
  await searchBox(page).fill("black-b");
  await expect(rows(page).getByText(name)).toBeVisible();
  await expectGloveReady(page);
  await rows(page).getByText(name).click();
  await expect(page.getByRole("heading", { level: 1, name })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("heading", { name: "Credits" })).toBeAttached();
  await expectGloveReady(page);
});
