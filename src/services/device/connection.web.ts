// NetInfo misses the browser's online and offline events in Chromium.
export function watchConnection(listener: (isConnected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
