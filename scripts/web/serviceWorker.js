import { clientsClaim } from "workbox-core";
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { RangeRequestsPlugin } from "workbox-range-requests";
import { NavigationRoute, registerRoute } from "workbox-routing";

// A release is cached whole or not at all, and there is no skipWaiting: it takes over only once every page of the
// last release has closed, so an open page never meets another release's files.
clientsClaim();

// Without this a Range request gets the whole file, and audio restarts when it is sought.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(self.PRECACHE);

const SERVER_PAGES = /^\/(api|oauth|h|b|admin)([/?]|$)/;
registerRoute(new NavigationRoute(createHandlerBoundToURL("/index.html"), { denylist: [SERVER_PAGES] }));
