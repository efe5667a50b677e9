import { RequestFailure } from './RequestFailure';

export interface Watchdog {
  signal: AbortSignal;
  /** Replaces the time allowed until the next sign of life. */
  allow(ms: number): void;
  /** Why the request ended with no reply. Expo rejects an abort with a plain Error, so only the signals tell. */
  failure(): RequestFailure;
  end(): void;
}

/** Aborts a request that falls silent, or that its caller gives up. While `isExcused`, silence is allowed again. */
export function startWatchdog(firstMs: number, caller?: AbortSignal, isExcused?: () => boolean): Watchdog {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout>;
  function allow(ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => (isExcused?.() ? allow(firstMs) : abort()), ms);
  }

  allow(firstMs);
  caller?.addEventListener('abort', abort);
  if (caller?.aborted) abort();
  return {
    signal: controller.signal,
    allow,
    failure: () =>
      new RequestFailure(caller?.aborted ? 'cancelled' : controller.signal.aborted ? 'timeout' : 'network'),
    end() {
      clearTimeout(timer);
      caller?.removeEventListener('abort', abort);
      // Frees the connection of a reply that was not read to its end.
      abort();
    },
  };
}
