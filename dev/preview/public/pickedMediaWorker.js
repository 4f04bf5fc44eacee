// Serves the files that the fake media picker stored.
self.addEventListener('activate', event =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener('fetch', event => {
  if (event.request.url.includes('/picked-media/')) {
    event.respondWith(caches.match(event.request.url));
  }
});
