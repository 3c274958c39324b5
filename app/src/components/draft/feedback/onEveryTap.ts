/** In a browser, calls back within each tap or key, which is when it lets a page start to play. Returns how to stop. */
export function onEveryTap(listener: () => void): () => void {
  const listening = new AbortController();
  for (const type of ['touchend', 'mouseup', 'keydown'])
    addEventListener(type, listener, { capture: true, signal: listening.signal });
  return () => listening.abort();
}
