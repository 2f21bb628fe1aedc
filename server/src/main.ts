import { serve } from "@hono/node-server";
import { createApp } from "./app";
import { readSettings } from "./settings";

const settings = readSettings(process.env);

serve({ fetch: createApp(settings).fetch, port: settings.PORT, hostname: settings.HOST }, ({ port }) => {
  console.log(`Duck ID & Hunt Log is at ${settings.PUBLIC_URL ?? `http://${settings.HOST}:${port}`}`);
});
