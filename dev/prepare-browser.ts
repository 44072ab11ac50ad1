const startFileServer = async () => {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const claimed = new Promise(resolve => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
  });
  await serviceWorker.register('/file-server.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await claimed;
};

/** Rejects, with the reason and the remedy, where the browser withholds its file system. */
export const prepareFiles = async () => {
  if (!isSecureContext) {
    throw new Error(
      `Browsers give a private file system only to localhost and HTTPS pages. Open this page at http://localhost:${location.port}, forwarding the port if the server runs elsewhere.`
    );
  }
  try {
    await Promise.all([navigator.storage.getDirectory(), startFileServer()]);
  } catch (cause) {
    throw new Error(
      'This browser withholds its private file system or service workers, as it may in a private window or with site data blocked. Open this page in an ordinary Chromium window and allow site data.',
      { cause }
    );
  }
};

/** A phone has its fonts before the first frame, so no text is measured in another face. */
export const loadFonts = () => Promise.all([...document.fonts].map(font => font.load()));

/**
 * A touch browser emulates a click after `touchend`. On the photo, that click would hit the sheet
 * that the tap has just opened.
 */
export const suppressEmulatedPhotoClicks = () =>
  addEventListener(
    'touchend',
    event => {
      const isOnPhoto =
        event.target instanceof Element &&
        event.target.closest(':has(> [aria-label^="Photo of "])');
      if (isOnPhoto && event.cancelable) event.preventDefault();
    },
    { capture: true }
  );
