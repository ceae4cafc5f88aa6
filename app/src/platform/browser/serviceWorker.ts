/** Caches the app's own files, so that it starts while the server is unreachable. */
export function registerServiceWorker(): void {
  // The API exists only in secure contexts.
  if (!('serviceWorker' in navigator)) return;
  // The room list's path is `/app`, which the default scope `/app/` excludes.
  navigator.serviceWorker
    .register('/app/service-worker.js', { scope: '/app' })
    .catch((error: unknown) => {
      console.warn('Service worker registration failed; the app cannot start offline.', error);
    });
}
