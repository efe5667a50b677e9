import type { ReactElement } from 'react';
import type { Feed } from '@/domain/timeline/feed';
import { MINUTE_MS } from '@/domain/time';
import { useClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '../ui/Text';

const OLD_AFTER_MS = 2 * MINUTE_MS;

interface Props {
  data?: Feed;
  isError: boolean;
}

/** Undefined unless what is known of the incidents is old, or not whole. */
export function useFeedAge({ data, isError }: Props): string | undefined {
  const { t, agoExactly } = useFormat();
  return useClock((now) => {
    if (!data) return isError ? t('history.notChecked') : undefined;
    if (isError || now - data.checkedAt >= OLD_AFTER_MS)
      return t('history.checkedAgo', { age: agoExactly(data.checkedAt, now) });
    return data.unreadable > 0 ? t('history.unreadable', { count: data.unreadable }) : undefined;
  });
}

/** For a screen that mentions incidents. */
export function FeedAge(props: Props): ReactElement | null {
  const words = useFeedAge(props);
  if (!words) return null;
  return (
    <Text variant="label" color="warning" testID="feed-age">
      {words}
    </Text>
  );
}
