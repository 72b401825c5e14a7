/**
 * Keeps the app's files in the browser, so that it starts with no connection.
 * A new version downloads in the background and takes over at the next start,
 * so that a running page never loses the chunks that it loads lazily.
 */
export async function registerServiceWorker() {
  const { serviceWorker } = navigator;
  const registration = await serviceWorker?.register('/app/sw.js');
  if (registration?.waiting) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  }
}
