import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useReference } from '@/stores/reference';
import { Skeleton } from '../ui/Skeleton';
import { StateMessage } from '../ui/StateMessage';
import { RetryRoad } from './RetryRoad';

/** Stands in for a screen's content until the road's data has been downloaded once. */
export function ReferenceMissing({ title }: { title?: string }): ReactElement {
  const { t } = useFormat();
  const failure = useReference((state) => state.failure);
  if (!failure) return <Skeleton label={t('common.loading')} />;
  return (
    <StateMessage
      icon="cloud-offline-outline"
      title={title ?? t('road.missing')}
      detail={t(failure === 'signal' ? 'road.missingDetail' : 'tolls.serverTrouble')}
    >
      <RetryRoad kind="primary" />
    </StateMessage>
  );
}
