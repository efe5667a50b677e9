import type { ReactElement } from 'react';
import { refreshReference } from '@/core/road/referenceRefresh';
import { useFormat } from '@/hooks/useFormat';
import { useReference } from '@/stores/reference';
import { RetryButton } from '../RetryButton';
import { Skeleton } from '../ui/Skeleton';
import { StateMessage } from '../ui/StateMessage';

/** Stands in for a screen's content until the road's data has been downloaded once. */
export function ReferenceMissing({ title }: { title?: string }): ReactElement {
  const { t } = useFormat();
  const isComing = useReference(
    ({ download, reference }) => download === 'running' || (download === 'idle' && !reference),
  );
  if (isComing) return <Skeleton label={t('common.loading')} />;
  return (
    <StateMessage
      icon="cloud-offline-outline"
      title={title ?? t('road.missing')}
      detail={t('road.missingDetail')}
    >
      <RetryButton kind="primary" onPress={refreshReference} />
    </StateMessage>
  );
}
