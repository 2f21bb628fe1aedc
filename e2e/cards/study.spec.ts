import { readFile } from "node:fs/promises";
import { expect, test } from "../support/fixtures";
import { installThenGoOffline } from "../support/offline";
import { ROSTER, SPECIES_IDS, taggedFlyways } from "./rules";
import { button, choices, heading, stopClock, studyOne, tickUntilEnabled } from "./table";

test.describe("with the app installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("acceptance 2: offline with the deck, one flyway's cards show only its species", async ({ page }) => {
    const central = SPECIES_IDS.filter((id) => taggedFlyways(id).includes("central")).map((id) => ROSTER[id].name);
    await page.goto("/cards");
    await page.getByRole("button", { name: /^Download/ }).click();
    await expect(page.getByRole("button", { name: /^Remove/ })).toBeVisible();
    await installThenGoOffline(page);

    await page.goto("/cards");
    await page.getByRole("radio", { name: "My flyways" }).click();
    await expect(page.getByText("Pick the flyways where you hunt.")).toBeVisible();
    await expect(button(page, "Study")).toBeDisabled();
    await page.getByRole("checkbox", { name: "Central" }).click();
    await expect(page.getByText(`${central.length} of 40 species`)).toBeVisible();

    await button(page, "Study").click();
    const seen = new Set<string>();
    let deckPhotos = 0;
    for (let round = 0; round < 3; round++) {
      for (let card = 0; card < 20; card++) {
        await expect(page.getByText(`${card} of 20 done`)).toBeVisible();
        deckPhotos += await button(page, "Flip the card").locator("img[src^='blob:']").count();
        seen.add(await studyOne(page, "Knew it"));
      }
      await button(page, round < 2 ? "Next round" : "Back").click();
    }
    expect([...seen].sort()).toEqual([...central].sort());
    // A build made with no media has an empty deck.
    const { photos } = JSON.parse(await readFile("build/test/deck/deck.json", "utf8"));
    expect(deckPhotos > 0).toBe(photos.some(({ species }) => central.includes(ROSTER[species].name)));

    await button(page, "Challenge").click();
    await expect(choices(page)).toHaveCount(4);
    expect(central).toEqual(expect.arrayContaining(await choices(page).allInnerTexts()));
  });
});

test("the front of a card does not give the bird away", async ({ page }) => {
  await page.goto("/study");
  for (let card = 0; card < 8; card++) {
    await expect(page.getByText(`${card} of 20 done`)).toBeVisible();
    const front = (await page.getByRole("main").innerHTML()).toLowerCase();
    const name = await studyOne(page, "Knew it");
    const id = SPECIES_IDS.find((one) => ROSTER[one].name === name)!;
    expect([id, name.toLowerCase(), "drake", "©", "cc by"].filter((word) => front.includes(word))).toEqual([]);
  }
});

test("a miss comes back, undo takes an answer back, and the round survives a restart", async ({ page }) => {
  await page.goto("/study");
  const missed = await studyOne(page, "Missed");
  await studyOne(page, "Knew it");
  const undone = await studyOne(page, "Missed");
  await expect(page.getByText("Streak 0")).toBeVisible();
  await button(page, "Undo last answer").click();
  await expect(page.getByText("Streak 1")).toBeVisible();
  expect(await studyOne(page, "Knew it")).toBe(undone);
  await expect(button(page, "Flip")).toBeEnabled();

  await page.reload();
  await expect(page.getByText("2 of 20 done")).toBeVisible();
  await expect(page.getByText("Streak 2")).toBeVisible();
  await studyOne(page, "Knew it");
  expect(await studyOne(page, "Knew it")).toBe(missed);
});

test("failure case 4: two taps 100 ms apart flip a card without grading it", async ({ page }) => {
  await stopClock(page);
  await page.goto("/study");
  await tickUntilEnabled(page, "Flip");
  const { x, y, width, height } = (await button(page, "Flip").boundingBox())!;
  const tap = () => page.touchscreen.tap(x + width - 20, y + height / 2);
  await tap();
  await expect(button(page, "Knew it")).toBeVisible();
  await page.clock.runFor(100);
  await tap();
  await tickUntilEnabled(page, "Knew it");
  await expect(page.getByText("0 of 20 done")).toBeVisible();

  await tap();
  await expect(page.getByText("1 of 20 done")).toBeVisible();
});

test("a full phone says that answers are not saved, and saves them once there is room", async ({ page }) => {
  await page.goto("/study");
  await expect(heading(page, "Study")).toBeVisible();
  await expect(button(page, "Flip")).toBeEnabled();
  const put = await page.evaluateHandle(() => {
    const working = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
    return working;
  });
  await studyOne(page, "Knew it");
  await expect(page.getByRole("alert")).toContainText("not saved");
  await put.evaluate((working) => void (IDBObjectStore.prototype.put = working));
  await button(page, "Try saving again").click();
  await expect(page.getByRole("alert")).toBeHidden();
  await page.reload();
  await expect(page.getByText("1 of 20 done")).toBeVisible();
});
