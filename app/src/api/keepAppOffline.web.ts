/** Has the browser keep the app's files, so that it opens with no network. Plain http cannot. */
export function keepAppOffline(): void {
  if (location.protocol !== 'https:' || !('serviceWorker' in navigator)) return;
  // A private window may refuse, and then works online only.
  navigator.serviceWorker.register('/serviceWorker.js').catch(() => undefined);
}
