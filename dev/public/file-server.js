// A service worker that answers the addresses from `files.uri`, as a phone answers file:// ones.

const PREFIX = `${location.origin}/private/`;

const serve = async url => {
  const names = ['app', ...url.slice(PREFIX.length).split('/').map(decodeURIComponent)];
  const fileName = names.pop();
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name);
  const file = await (await folder.getFileHandle(fileName)).getFile();
  return new Response(await file.arrayBuffer(), { headers: { 'Content-Type': file.type } });
};

addEventListener('fetch', event => {
  if (!event.request.url.startsWith(PREFIX)) return;
  // An empty answer fails the image as on a phone. A 404 would also log an error to the console.
  event.respondWith(serve(event.request.url).catch(() => new Response(null, { status: 204 })));
});

addEventListener('install', () => self.skipWaiting());

// A first visit and a hard reload both leave the page uncontrolled, so it asks to be claimed.
addEventListener('message', event => event.waitUntil(self.clients.claim()));
addEventListener('activate', event => event.waitUntil(self.clients.claim()));
