// Serves the browser's stand-in file system, so that images and videos can load a file by its URI.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', () => self.clients.claim());
self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/files/')) return;
  event.respondWith(
    self.caches
      .match(event.request.url)
      .then((response) => response ?? new Response(null, { status: 404 })),
  );
});
