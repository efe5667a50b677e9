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

/** For a screen that mentions incidents: says so when what it knows of them is old, or not whole. */
export function FeedAge({ data, isError }: Props): ReactElement | null {
  const { t, agoExactly } = useFormat();
  const words = useClock((now) => {
    if (!data) return isError ? t('history.notChecked') : undefined;
    if (isError || now - data.checkedAt >= OLD_AFTER_MS)
      return t('history.checkedAgo', { age: agoExactly(data.checkedAt, now) });
    return data.unreadable > 0 ? t('history.unreadable', { count: data.unreadable }) : undefined;
  });
  if (!words) return null;
  return (
    <Text variant="label" color="warning" testID="feed-age">
      {words}
    </Text>
  );
}
