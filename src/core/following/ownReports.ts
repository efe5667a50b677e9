import { inListOrder, isFollowed, type OwnReport } from '@/domain/outbox/ownReport';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import type { Stop } from '@/lib/async';
import { isNotFound, type RequestFailure } from '@/services/api/RequestFailure';
import { now } from '@/services/clock';
import { allReports, updateReport, useMyReports } from '@/stores/myReports';
import { askAbout } from './queries';
import { bringUpToDate, freshFor, keepCurrent, queryClient, refresh, type Question } from './queryClient';

const FOLLOW_EVERY_MS = 30 * SECOND_MS;
const CALLS_AT_ONCE = 4;
/** After a 404, the time between questions is this share of how long the report has been missing. */
const SLOWING = 1 / 4;

const KEY = ['ownReports'];
const askedAt = new Map<string, number>();

export interface OwnCheck {
  /** When the backend last answered about own reports. */
  checkedAt?: number;
}

export const followedReports = (): OwnReport[] => allReports().filter((report) => isFollowed(report, now()));

function isDue({ key, missingSince }: OwnReport): boolean {
  if (missingSince === undefined) return true;
  return (
    Math.abs(now() - (askedAt.get(key) ?? -Infinity)) >= Math.min((now() - missingSince) * SLOWING, HOUR_MS)
  );
}

/** A report that the backend has dropped keeps its last status. A proxy's 404, in HTML, is no answer. */
async function ask({ key, receipt }: OwnReport): Promise<void> {
  askedAt.set(key, now());
  try {
    await askAbout(receipt!.id);
  } catch (error) {
    if (!isNotFound(error)) throw error;
    await updateReport(key, (report) => (report.missingSince ? report : { ...report, missingSince: now() }));
    if ((error as RequestFailure).detail.serverMessage === undefined) throw error;
  }
}

/** What it learns goes into the reports themselves; the query holds only when that was last done. */
async function askAll(reports: OwnReport[]): Promise<OwnCheck> {
  if (reports.length === 0) return queryClient.getQueryData(KEY) ?? {};
  const failures: unknown[] = [];
  const work = async (): Promise<void> => {
    for (let report = reports.pop(); report; report = reports.pop())
      await ask(report).catch((error) => failures.push(error));
  };
  await Promise.all(Array.from({ length: CALLS_AT_ONCE }, work));
  if (failures.length > 0) throw failures[0];
  return { checkedAt: now() };
}

export const ownReportsQuery: Question<OwnCheck> = {
  queryKey: KEY,
  queryFn: () => askAll(followedReports().filter(isDue)),
  refetchInterval: FOLLOW_EVERY_MS,
};

/** For the user's own refresh, which always asks: about the newest report, if none is open. */
export function refreshOwnReports(): Promise<boolean> {
  const newest = (): OwnReport[] => inListOrder(allReports().filter(({ receipt }) => receipt)).slice(0, 1);
  return refresh({
    queryKey: KEY,
    queryFn: () => askAll(followedReports().length > 0 ? followedReports() : newest()),
  });
}

/** For a background task, which may come every second. After a failure too, it waits its turn. */
export async function followIfDue(): Promise<void> {
  const failedAgoMs = Math.abs(Date.now() - (queryClient.getQueryState(KEY)?.errorUpdatedAt ?? 0));
  if (followedReports().length > 0 && failedAgoMs >= FOLLOW_EVERY_MS)
    await bringUpToDate({ ...ownReportsQuery, staleTime: freshFor(FOLLOW_EVERY_MS) });
}

/** Every 30 s while the app is in front and an own report is open, and not at all otherwise. */
export function startFollowingReports(): Stop {
  let stopAsking: Stop | undefined;
  function letGo(): void {
    stopAsking?.();
    stopAsking = undefined;
  }
  function reconcile(): void {
    if (followedReports().length > 0) stopAsking ??= keepCurrent(ownReportsQuery);
    else letGo();
  }
  reconcile();
  const stopListening = useMyReports.subscribe((next, before) => next.byKey !== before.byKey && reconcile());
  return () => {
    stopListening();
    letGo();
  };
}
