/* eslint-env serviceworker */
/* global BUILD -- `{version, assets}`, put before this file by offlinePlugin.mjs */

const PAGE = '/';
// At a pitch a connection often hangs rather than fails.
const PATIENCE_MS = 3000;

const isAppAddress = path => path === PAGE || /^\/app(\/|$)/.test(path);
const stored = path => caches.match(path, { cacheName: BUILD.version });

async function storeBuild() {
  const cache = await caches.open(BUILD.version);
  await cache.addAll([PAGE, ...BUILD.assets]);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter(name => name !== BUILD.version);
  await Promise.all(older.map(name => caches.delete(name)));
  await self.clients.claim();
}

/** The server's page whenever it answers, so that a new release shows on the next start. */
async function page(request) {
  const fetched = fetch(request);
  const reply = await Promise.race([
    fetched.catch(() => undefined),
    new Promise(resolve => setTimeout(resolve, PATIENCE_MS)),
  ]);
  return reply?.status < 500 ? reply : ((await stored(PAGE)) ?? fetched);
}

self.addEventListener('install', event => event.waitUntil(storeBuild()));
self.addEventListener('activate', event => event.waitUntil(dropOlderBuilds()));

// Everything else, such as the API, match links and invites, goes to the server untouched.
self.addEventListener('fetch', event => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && isAppAddress(pathname)) {
    event.respondWith(page(request));
  } else if (BUILD.assets.includes(pathname)) {
    event.respondWith(stored(pathname).then(file => file ?? fetch(request)));
  }
});
