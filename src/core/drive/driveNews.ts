import type { News } from '@/domain/drive/hazards';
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
  weekQuery,
} from '../following/queries';
import { bringUpToDate, keepCurrent, queryClient, type Question } from '../following/queryClient';

const NONE = [] as const;

const known = <Data>({ queryKey }: Question<Data>): Data | undefined => queryClient.getQueryData(queryKey);

/** A drive never asks for the week, so it believes in an older incident only if another screen lately did. */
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

/** The same two addresses as every other phone asks for, so no request says where this one is. */
export const followNews = (onChange: () => void): Stop =>
  stopAll(keepCurrent(feedQuery, onChange), keepCurrent(noticesQuery, onChange));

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
  asking = Promise.all([
    askIfDue(feedQuery, RECENT_EVERY_MS),
    askIfDue(noticesQuery, noticesEveryMs(known(noticesQuery))),
  ]);
  await asking;
  asking = undefined;
}
