import type { News } from '@/domain/drive/hazards';
import { HOUR_MS } from '@/domain/time';
import { stopAll, type Stop } from '@/lib/async';
import { now } from '@/services/clock';
import { allReports } from '@/stores/myReports';
import {
  feedQuery,
  knownFeed,
  noticesEveryMs,
  noticesQuery,
  RECENT_EVERY_MS,
  RECENT_MS,
  WEEK_EVERY_MS,
  weekAskedEvery,
} from '../following/queries';
import { bringUpToDate, keepCurrent, queryClient, type Question } from '../following/queryClient';

const NONE = [] as const;

/** The week costs as much as twenty other requests, so it is asked for only before its last answer is too old to trust. */
const RENEW_WEEK_MS = RECENT_MS - HOUR_MS;
const weekQuery = weekAskedEvery(RENEW_WEEK_MS);

const known = <Data>({ queryKey }: Question<Data>): Data | undefined => queryClient.getQueryData(queryKey);

/** An older incident may have been resolved since the week was last checked. */
function trustedSince(): number {
  const isLately = (checkedAt = -Infinity): boolean => now() - checkedAt < RECENT_MS;
  if (isLately(known(weekQuery)?.checkedAt)) return -Infinity;
  const checkedAt = knownFeed()?.checkedAt;
  return isLately(checkedAt) ? checkedAt! - RECENT_MS : Infinity;
}

export const currentNews = (): News => ({
  incidents: knownFeed()?.rows ?? NONE,
  trustedSince: trustedSince(),
  ownIds: new Set(allReports().flatMap(({ receipt }) => receipt?.id ?? [])),
  notices: known(noticesQuery)?.rows ?? NONE,
});

/** The same addresses as every other phone asks for, so no request says where this one is. */
export const followNews = (onChange: () => void): Stop =>
  stopAll(
    keepCurrent(feedQuery, onChange),
    keepCurrent(noticesQuery, onChange),
    keepCurrent(weekQuery, onChange),
  );

async function askIfDue<Data>(query: Question<Data>, everyMs: number): Promise<void> {
  const {
    dataUpdatedAt = 0,
    errorUpdatedAt = 0,
    fetchStatus,
  } = queryClient.getQueryState(query.queryKey) ?? {};
  const sinceMs = Math.abs(Date.now() - Math.max(dataUpdatedAt, errorUpdatedAt));
  if (fetchStatus === 'fetching' || sinceMs >= everyMs) await bringUpToDate(query);
}

let asking: Promise<unknown> | undefined;

/** Behind other apps a query keeps no schedule of its own. One batch of fixes at a time waits for the answer. */
export async function askForNewsIfDue(): Promise<void> {
  if (asking) return;
  const hasWeekFailed = queryClient.getQueryState(weekQuery.queryKey)?.status === 'error';
  asking = Promise.all([
    askIfDue(feedQuery, RECENT_EVERY_MS),
    askIfDue(noticesQuery, noticesEveryMs(known(noticesQuery))),
    askIfDue(weekQuery, hasWeekFailed ? WEEK_EVERY_MS : RENEW_WEEK_MS),
  ]);
  await asking;
  asking = undefined;
}
