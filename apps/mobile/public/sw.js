// Keeps the web build's own files, so that the app opens with no connection. It never touches the API.
// The build writes its file list and their fingerprint in place of the empty values.
const BUILD = { id: '', files: [] };
const CACHE = `app-${BUILD.id}`;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches.open(CACHE).then((cache) => cache.addAll(BUILD.files))
  );
});

async function takeOver() {
  const older = (await caches.keys()).filter(
    (name) => name.startsWith('app-') && name !== CACHE
  );
  await Promise.all(older.map((name) => caches.delete(name)));
  await clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

const kept = (path) =>
  caches.match(path, { cacheName: CACHE, ignoreVary: true });

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== location.origin || pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') {
    event.respondWith(fetch(request).catch(() => kept('/index.html')));
  } else if (BUILD.files.includes(pathname)) {
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  }
});
