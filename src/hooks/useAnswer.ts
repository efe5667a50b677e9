import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { feedQuery, weekQuery } from '@/core/following/queries';
import { queryClient, type Question } from '@/core/following/queryClient';
import type { Feed } from '@/domain/timeline/feed';

/** What the phone holds of it, kept current for as long as the screen is on show. */
export function useAnswer<Data>(question: Question<Data>, isWanted = true): UseQueryResult<Data> {
  return useQuery({ ...question, enabled: useIsFocused() && isWanted }, queryClient);
}

/** The public incidents of the whole week, the newest first. */
export function useFeed(): UseQueryResult<Feed> {
  useAnswer(weekQuery);
  return useAnswer(feedQuery);
}
