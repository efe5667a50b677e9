import type { StoreApi } from 'zustand';
import { logError } from './logger';

/** Ends a subscription or a piece of long-running work. */
export type Stop = () => void;

export const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());

/** The work's result, or the fallback if it fails. The error is logged. */
export const orElse = <Result, const Fallback>(
  work: Promise<Result>,
  fallback: Fallback,
): Promise<Result | Fallback> =>
  work.catch((error: unknown) => {
    logError(error);
    return fallback;
  });

/** Whether the work went through, for callers that carry on either way. The error is logged. */
export const succeeds = (work: Promise<unknown>): Promise<boolean> =>
  orElse(
    work.then(() => true),
    false,
  );

/** Resolves when the work ends or the time is up, whichever is first. The work itself goes on. */
export function atMost(ms: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    void succeeds(work).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Resolves as soon as the store's state passes the test. */
export function whenStore<State>(store: StoreApi<State>, test: (state: State) => boolean): Promise<void> {
  return new Promise((resolve) => {
    if (test(store.getState())) return resolve();
    const stop = store.subscribe((state) => {
      if (!test(state)) return;
      stop();
      resolve();
    });
  });
}
