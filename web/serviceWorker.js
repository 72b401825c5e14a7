// The service worker keeps the app's files, so that it starts with no connection.
// A new version downloads in the background and takes over at the next start, so
// that a running page keeps the chunks that it loads lazily.

const ACTIVATION_TIMEOUT_MS = 3000;

const { serviceWorker } = navigator;

export const registerServiceWorker = () =>
  serviceWorker?.register('/app/sw.js');

/** Reloads into a downloaded version. Call it before there is any input to lose. */
export async function applyWaitingUpdate() {
  const registration = await serviceWorker?.getRegistration();
  if (registration?.waiting) {
    const signal = AbortSignal.timeout(ACTIVATION_TIMEOUT_MS);
    serviceWorker.addEventListener(
      'controllerchange',
      () => location.reload(),
      { signal },
    );
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    await new Promise(resolve => signal.addEventListener('abort', resolve));
  }
}
