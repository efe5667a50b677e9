import type { News } from '@/domain/drive/hazards';
import { HOUR_MS } from '@/domain/time';
import { stopAll, type Stop } from '@/lib/async';
import { now } from '@/services/clock';
import { allReports } from '@/stores/myReports';
import { feedQuery, knownFeed, noticesQuery, RECENT_MS, weekAskedEvery } from '../following/queries';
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

/** By the query's own schedule. One that is under way is due too, so that a task waits for it. */
function isDue<Data>({ queryKey, refetchInterval }: Question<Data>): boolean {
  const query = queryClient.getQueryCache().find<Data, Error>({ queryKey });
  if (!query || query.state.fetchStatus === 'fetching') return true;
  const everyMs =
    typeof refetchInterval === 'function'
      ? refetchInterval(query as Parameters<typeof refetchInterval>[0])
      : refetchInterval;
  const { dataUpdatedAt, errorUpdatedAt } = query.state;
  return !!everyMs && Math.abs(Date.now() - Math.max(dataUpdatedAt, errorUpdatedAt)) >= everyMs;
}

const awaited = new Set<object>();

/** One batch of fixes at a time waits for each answer, so a slow one holds up no other. */
async function askIfDue<Data>(query: Question<Data>): Promise<void> {
  if (awaited.has(query) || !isDue(query)) return;
  awaited.add(query);
  await bringUpToDate(query);
  awaited.delete(query);
}

/** Behind other apps a query runs no timer of its own. */
export const askForNewsIfDue = (): Promise<unknown> =>
  Promise.all([askIfDue(feedQuery), askIfDue(noticesQuery), askIfDue(weekQuery)]);
