import { appendFile, cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, test } from "../support/fixtures";
import { installThenGoOffline } from "../support/offline";
import { startServer } from "../support/server";

test.use({ serviceWorkers: "allow" });

test("the server is healthy, and its files are compressed and cacheable", async ({ request }) => {
  expect(await (await request.get("/api/health")).json()).toEqual({ ok: true });
  const home = await request.get("/species/mallard");
  expect(home.headers()["cache-control"]).toBe("no-cache");
  const script = await request.get(/src="([^"]+entry[^"]+)"/.exec(await home.text())[1]);
  expect(script.headers()).toMatchObject({
    "content-encoding": "br",
    "cache-control": "public, max-age=31536000, immutable",
  });
  expect((await request.get("/missing.js")).status()).toBe(404);
  expect((await request.get("/api/missing")).status()).toBe(404);
});

test("after one visit, any address opens with no signal", async ({ page }) => {
  await installThenGoOffline(page);
  for (const title of ["Cards", "Calls", "More", "Settings"]) {
    await page.goto(`/${title.toLowerCase()}`);
    await expect(page.getByRole("heading", { name: title, level: 1 })).toBeVisible();
  }
});

test("an update waits until the open app has closed", async ({ page, context }) => {
  const build = await mkdtemp(path.join(tmpdir(), "duck-release-"));
  await cp("build/test/web", `${build}/web`, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = await startServer({ BUILD_DIR: build });
  try {
    await page.goto(`${server.url}/more`);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await appendFile(`${build}/web/index.html`, '<meta name="release" content="next">');
    const worker = await readFile(`${build}/web/sw.js`, "utf8");
    await writeFile(`${build}/web/sw.js`, worker.replace(/(url:"index\.html",revision:")/, "$1next"));
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
      .toBe(true);
    await page.reload();
    await expect(page.getByRole("heading", { name: "More", level: 1 })).toBeVisible();
    await expect(page.locator("meta[name=release]")).toHaveCount(0);

    await page.close();
    await expect(async () => {
      const next = await context.newPage();
      await next.goto(`${server.url}/more`);
      const updated = await next.locator("meta[name=release]").count();
      await next.close();
      expect(updated).toBe(1);
    }).toPass({ timeout: 30_000 });
  } finally {
    await server.stop();
    await rm(build, { recursive: true });
  }
});
