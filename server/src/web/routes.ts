import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

/** Metro names a file after its contents, so such a file never changes. */
const NAMED_BY_HASH = /[.-][0-9a-f]{32}[.@]/;
const LOOKS_LIKE_A_FILE = /\.\w+$/;

/** The web app's files, and its one page at every other address. Mount it last. */
export function webRoutes(webDir: string): Hono {
  const page = serveStatic({ root: webDir, path: "index.html", precompressed: true });
  return new Hono()
    .use(async (c, next) => {
      await next();
      const forever = c.res.ok && NAMED_BY_HASH.test(c.req.path);
      c.header("Cache-Control", forever ? "public, max-age=31536000, immutable" : "no-cache");
    })
    .use(serveStatic({ root: webDir, precompressed: true }))
    .get("*", (c, next) => (LOOKS_LIKE_A_FILE.test(c.req.path) ? next() : page(c, next)));
}
