import type { FetchQueryOptions, QueryKey } from '@tanstack/query-core';
import { isFollowed } from '@/domain/outbox/ownReport';
import { SECOND_MS } from '@/domain/time';
import { RequestFailure } from '@/services/api/RequestFailure';
import { stopAll, type Stop } from '@/lib/async';
import { isInFront, onFrontChange } from '@/services/device/foreground';
import { onReconnect } from '@/stores/connection';
import { allReports, useMyReports } from '@/stores/myReports';
import { ALWAYS_STALE, feedQuery, ownReportsQuery, queryClient } from './queries';

const FOLLOW_EVERY_MS = 30 * SECOND_MS;

/** Asks afresh, since a reply already on its way may predate what the user wants to see. False on failure. */
export async function refresh<Data, Key extends QueryKey>(
  query: FetchQueryOptions<Data, Error, Data, Key>,
): Promise<boolean> {
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  try {
    await queryClient.fetchQuery({ ...query, staleTime: ALWAYS_STALE });
    return true;
  } catch (error) {
    // Being overtaken by a newer refresh is not a failure.
    return !(error instanceof RequestFailure) || error.kind === 'cancelled';
  }
}

export const refreshOwnReports = (): Promise<boolean> => refresh(ownReportsQuery);

let feedViewers = 0;

/** While it is held, the public list is refreshed along with the own reports. */
export function viewFeed(): Stop {
  feedViewers += 1;
  return () => void (feedViewers -= 1);
}

const hasReportToFollow = (): boolean => isInFront() && allReports().some(isFollowed);

function check(): void {
  if (!hasReportToFollow()) return;
  void queryClient.prefetchQuery(ownReportsQuery);
  if (feedViewers > 0) void queryClient.prefetchQuery({ ...feedQuery, staleTime: ALWAYS_STALE });
}

/** Every 30 s while the app is in front and an own report is open, and not at all otherwise. */
export function startFollowingReports(): Stop {
  let timer: ReturnType<typeof setInterval> | undefined;
  function stopTimer(): void {
    clearInterval(timer);
    timer = undefined;
  }
  function reconcile(): void {
    if (hasReportToFollow()) timer ??= setInterval(check, FOLLOW_EVERY_MS);
    else stopTimer();
  }
  function resume(): void {
    reconcile();
    check();
  }
  resume();
  return stopAll(useMyReports.subscribe(reconcile), onFrontChange(resume), onReconnect(check), stopTimer);
}

/** Brings the incidents or notices that are on show up to date, on return to the app and on reconnecting. */
export function startRefreshOnReturn(): Stop {
  const refreshShown = (): void => void queryClient.refetchQueries({ type: 'active', stale: true });
  return stopAll(
    onFrontChange((inFront) => inFront && refreshShown()),
    onReconnect(refreshShown),
  );
}
