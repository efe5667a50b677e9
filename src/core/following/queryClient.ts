import {
  CancelledError,
  focusManager,
  onlineManager,
  QueryClient,
  QueryObserver,
  type Query,
  type QueryObserverOptions,
} from '@tanstack/query-core';
import { FEED_DAYS } from '@contract/limits';
import { DAY_MS } from '@/domain/time';
import { stopAll, type Stop } from '@/lib/async';
import { logError } from '@/lib/logger';
import { RequestFailure } from '@/services/api/RequestFailure';
import { isInFront, onFrontChange } from '@/services/device/foreground';
import { useConnection } from '@/stores/connection';

export const KEPT_FOR_MS = FEED_DAYS * DAY_MS;

/** A query whose data is `Data`. */
export type Question<Data> = QueryObserverOptions<Data, Error, Data, Data, readonly string[]>;

/** A stale time of 0 is not enough: after the clock is set back, a reply would stay fresh until it caught up. */
const STALE = -Infinity;

export const freshFor =
  (ms: number) =>
  ({ state }: { state: Query['state'] }): number =>
    state.dataUpdatedAt > Date.now() ? STALE : ms;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEPT_FOR_MS,
      // The phone's word that it is offline is only a hint, and a real failure should show at once.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE,
      // Rows keep their identity by id. The default compares by index, and one new row shifts them all.
      structuralSharing: false,
    },
    hydrate: { queries: { gcTime: KEPT_FOR_MS } },
  },
});

let asking = new AbortController();

/** For every request of a query. A query's own signal would end a long download at each change of tab. */
export const untilCalledOff = (): AbortSignal => asking.signal;

export function callOffQueries(): Promise<void> {
  const cancelling = queryClient.cancelQueries();
  asking.abort();
  asking = new AbortController();
  return cancelling;
}

/** Has queries refresh on return to the app and on reconnecting, and rest behind other apps. */
export function startQueryClient(): Stop {
  focusManager.setEventListener((setFocused) => {
    setFocused(isInFront());
    return onFrontChange(setFocused);
  });
  onlineManager.setEventListener((setOnline) => {
    setOnline(useConnection.getState().isConnected);
    return useConnection.subscribe(({ isConnected }) => setOnline(isConnected));
  });
  queryClient.mount();
  return stopAll(() => queryClient.unmount(), callOffQueries);
}

/** Keeps it current on its own schedule, as a screen that shows it would. */
export const keepCurrent = <Data>(query: Question<Data>, onChange = (): void => undefined): Stop =>
  new QueryObserver(queryClient, query).subscribe(onChange);

/** Being overtaken by a newer refresh is not a failure. */
function isOvertaken(error: unknown): boolean {
  if (error instanceof RequestFailure) return error.kind === 'cancelled';
  if (!(error instanceof CancelledError)) logError(error);
  return error instanceof CancelledError;
}

/** Asks unless its answer is fresh, and joins a request that is under way. False on failure. */
export const bringUpToDate = <Data>(query: Question<Data>): Promise<boolean> =>
  queryClient.fetchQuery(query).then(() => true, isOvertaken);

/** Asks afresh, since a reply already on its way may predate what the user wants to see. False on failure. */
export async function refresh<Data>(query: Question<Data>): Promise<boolean> {
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  return bringUpToDate({ ...query, staleTime: STALE });
}
