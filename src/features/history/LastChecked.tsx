import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import type { Refresh } from './useRefresh';

/** Pulling down does not work in a browser or with a screen reader, so there is a button too. */
export function LastChecked({ at, isRefreshing, refresh }: Refresh & { at?: number }): ReactElement {
  const { t, when } = useFormat();
  const now = useNow();
  const lastChecked = at ? t('history.lastChecked', { when: when(at, now) }) : t('history.neverChecked');
  return (
    <Inline>
      <Text variant="caption" color="secondary" fills testID="history-checked">
        {isRefreshing ? t('history.checking') : lastChecked}
      </Text>
      <IconButton
        icon="refresh"
        color="accent"
        label={t('history.refresh')}
        onPress={refresh}
        testID="history-refresh"
      />
    </Inline>
  );
}
