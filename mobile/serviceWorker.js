// Keeps the web build on the device, so that it opens without its server. It leaves the market API alone.
import { clientsClaim } from 'workbox-core';
import { addRoute, matchPrecache, precache } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

const SERVERS_OWN_PAGES = [/^\/(v1|privacy)(\/|\?|$)/];
const server = new NetworkOnly({ networkTimeoutSeconds: 2 });

/** The server is asked first, so a start with it in reach never runs an old build. A proxy answers 5xx for one that is down. */
async function appPage(request) {
  const reply = await server.handle(request).catch(() => undefined);
  return reply?.status < 500 ? reply : matchPrecache('/index.html');
}

// scripts/build.js lists the files.
precache(BUILD_FILES);
registerRoute(new NavigationRoute(appPage, { denylist: SERVERS_OWN_PAGES }));
addRoute();
self.skipWaiting();
clientsClaim();
