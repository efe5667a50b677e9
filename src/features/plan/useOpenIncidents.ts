import { useMemo } from 'react';
import type { Journey } from '@/domain/road/journey';
import { filterFeed, type FeedRow } from '@/domain/timeline/feed';
import { useFeed } from '@/hooks/useAnswer';

/** More would bury the plazas. The rest are in History, under "On my trip". */
const MAX_SHOWN = 10;

export function useOpenIncidents(journey: Journey): {
  feed: ReturnType<typeof useFeed>;
  shown: FeedRow[];
  count: number;
} {
  const feed = useFeed();
  const rows = feed.data?.rows;
  const open = useMemo(() => filterFeed(rows ?? [], { isOpenOnly: true, journey }), [rows, journey]);
  return { feed, shown: open.slice(0, MAX_SHOWN), count: open.length };
}
