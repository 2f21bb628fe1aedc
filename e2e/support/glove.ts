import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect, test } from "./fixtures";

/** Runs in the page. Lists controls that are too small or unnamed, and text that runs off the side or is cut short. */
function findFaults() {
  const faults: string[] = [];
  const shown = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true], [inert]");
  const name = (element) => element.getAttribute("aria-label") ?? element.labels?.[0]?.textContent ?? "";
  const roles = ["button", "link", "tab", "radio", "checkbox", "switch", "slider"].map((role) => `[role=${role}]`);
  const controls = `a[href], button, input:not([type=hidden]), select, textarea, ${roles}`;
  for (const control of [...document.querySelectorAll(controls)].filter(shown)) {
    const { width, height } = control.getBoundingClientRect();
    const called = name(control) || control.textContent;
    if (!called.trim()) faults.push(`no label: ${control.outerHTML.slice(0, 120)}`);
    if (Math.min(width, height) < 55.5) faults.push(`${Math.round(width)} x ${Math.round(height)} pt: ${called}`);
  }

  const scrollsSideways = (element) =>
    element &&
    (["auto", "scroll"].includes(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  for (const text of [...document.querySelectorAll("#root [dir=auto], [role=dialog] [dir=auto]")].filter(shown)) {
    const { left, right } = text.getBoundingClientRect();
    const offScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
    if (offScreen || text.scrollWidth > text.clientWidth + 1) faults.push(`cut off: ${text.textContent}`);
  }
  return faults;
}

export async function expectGloveReady(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(() => page.evaluate(findFaults)).toEqual([]);
  await page.evaluate(() =>
    Promise.allSettled(
      document.getAnimations().flatMap((one) => (one.effect?.getTiming().iterations === Infinity ? [] : one.finished)),
    ),
  );
  const axe = new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"]);
  const { violations } = await axe.analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`))).toEqual([]);
}

/** Sets the browser's own text size, as its settings page would. */
export async function setTextScale(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send("Page.setFontSizes", { fontSizes: { standard: 16 * scale } });
}

const PHONES = [
  { name: "390-light", viewport: { width: 390, height: 844 }, colorScheme: "light", textScale: 1 },
  { name: "320-dark", viewport: { width: 320, height: 568 }, colorScheme: "dark", textScale: 1 },
  { name: "320-large", viewport: { width: 320, height: 568 }, colorScheme: "light", textScale: 2 },
] as const;

/**
 * Walks a feature's screens on three phones. The walk calls `check(name)` at each screen or state, which holds it to
 * the glove rules. With `SHOTS` set to a folder, it also saves a picture of each.
 */
export function gloveWalk(
  feature: string,
  walk: (tools: { page: Page; check(name: string): Promise<void>; baseURL: string }) => Promise<void>,
) {
  for (const { name: phone, textScale, ...options } of PHONES) {
    test.describe(phone, () => {
      test.use(options);
      test(`in gloves: ${feature}`, async ({ page, baseURL }) => {
        await setTextScale(page, textScale);
        const check = (name: string) =>
          test.step(name, async () => {
            try {
              await expectGloveReady(page);
            } finally {
              if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${name}.${phone}.png` });
            }
          });
        await walk({ page, check, baseURL });
      });
    });
  }
}
