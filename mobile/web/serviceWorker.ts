// Keeps the app's own files, and nothing from the API, so that the browser app starts offline.
declare const self: ServiceWorkerGlobalScope;
declare const BUILD: { id: string; files: string[] };

async function dropOtherBuilds() {
  const others = (await caches.keys()).filter((id) => id !== BUILD.id);
  await Promise.all(others.map((id) => caches.delete(id)));
  await self.clients.claim();
}

const SLOW_PAGE_MS = 4_000;

/** The network comes first, so that a new release is picked up at once. */
async function openPage(request: Request) {
  const saved = await caches.match('/index.html');
  if (!saved) return fetch(request);
  return fetch(request, { signal: AbortSignal.timeout(SLOW_PAGE_MS) }).then(
    (fresh) => (fresh.status < 500 ? fresh : saved),
    () => saved,
  );
}

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(BUILD.id).then((cache) => cache.addAll(BUILD.files)));
  void self.skipWaiting();
});

self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (/^\/(api|account)\//.test(pathname) || request.method !== 'GET') return;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (BUILD.files.includes(pathname)) {
    event.respondWith(caches.match(pathname).then((saved) => saved ?? fetch(request)));
  }
});

export {};
