// Runs in the browser. `buildWeb.js` bundles it, and writes the list of files in.
import { clientsClaim } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** The first segments of the server's own routes, which are no screens of the app. */
const API_PATHS =
  /^\/(auth|sync|templates|events|athletes|search|support|privacy|me|health|openapi\.json)([/?]|$)/;

clientsClaim();
// Safari asks for a sound by byte range, and plays nothing when it is sent the whole.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(self.PRECACHED_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [API_PATHS] }),
);
