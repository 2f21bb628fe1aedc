import { Hono } from "hono";
import path from "node:path";
import { deckRoutes } from "./deck/routes";
import type { Settings } from "./settings";
import { webRoutes } from "./web/routes";

export function createApp(settings: Settings): Hono {
  return new Hono()
    .get("/api/health", (c) => c.json({ ok: true }))
    .route("/api/deck", deckRoutes(path.join(settings.BUILD_DIR, "deck")))
    .all("/api/*", (c) => c.json({ error: "There is no such call." }, 404))
    .route("/", webRoutes(path.join(settings.BUILD_DIR, "web")));
}
