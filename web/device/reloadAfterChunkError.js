let hasChunkError = false;

window.addEventListener('vite:preloadError', () => {
  hasChunkError = true;
});

/** React and the browser both remember a failed `import()` until the page reloads. */
export function reloadAfterChunkError() {
  if (hasChunkError && navigator.onLine) {
    window.location.reload();
  }
}
