import type { ReactElement } from 'react';
import type { Notice } from '@contract/notices';
import { RetryButton } from '@/components/RetryButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { noticesInForce } from '@/domain/road/notices';
import { noticeScope } from '@/helpers/placeWords';
import { useAnswer } from '@/hooks/useAnswer';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { noticesQuery } from '@/core/following/queries';

function NoticeCard({ notice, now }: { notice: Notice; now: number }): ReactElement {
  const format = useFormat();
  const { inLanguage } = format;
  return (
    <Card testID="notice-row">
      <Stack gap="xs">
        <Text isMedium>{inLanguage(notice.title, notice.titleHi)}</Text>
        <Text variant="label">{inLanguage(notice.body, notice.bodyHi)}</Text>
        <Text variant="caption" color="muted">
          {noticeScope(notice, now, format)}
        </Text>
      </Stack>
    </Card>
  );
}

export function Notices(): ReactElement {
  const { t, when } = useFormat();
  const now = useNow();
  const { data, isError, isFetching, refetch } = useAnswer(noticesQuery);
  const inForce = data && noticesInForce(data.rows, now);

  return (
    <Stack gap="md">
      <Text variant="heading" role="heading" aria-level={2}>
        {t('alerts.notices.title')}
      </Text>
      {data === undefined && !isError && <Skeleton label={t('common.loading')} />}
      {data?.isOffered === false && (
        <StateMessage icon="megaphone-outline" title={t('alerts.notices.unavailable')} />
      )}
      {data?.isOffered && inForce?.length === 0 && data.unreadable === 0 && !isError && (
        <StateMessage icon="checkmark-done-outline" title={t('alerts.notices.none')} />
      )}
      {inForce?.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} now={now} />
      ))}
      {!!data?.unreadable && (
        <Banner tone="warning" title={t('alerts.notices.unreadable', { count: data.unreadable })} />
      )}
      {isError && (
        <>
          <Text variant="label" color="secondary" role="status">
            {t('alerts.notices.failed')}{' '}
            {data && t('history.lastChecked', { when: when(data.checkedAt, now) })}
          </Text>
          <RetryButton kind="raised" isBusy={isFetching} onPress={() => refetch()} />
        </>
      )}
    </Stack>
  );
}
