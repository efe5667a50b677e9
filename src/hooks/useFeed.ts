import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { FeedRow } from '@/domain/timeline/feed';
import { feedQuery, queryClient } from '@/core/following/queries';

const NONE: FeedRow[] = [];

/** Public incidents from the cache, brought up to date quietly when the screen comes on show. */
export function useFeed(): FeedRow[] {
  return useQuery({ ...feedQuery, enabled: useIsFocused() }, queryClient).data ?? NONE;
}
