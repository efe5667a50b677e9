import type { ReactElement } from 'react';
import { isOutdated } from '@/domain/road/referenceAge';
import { hasLostInterchange, type Trip } from '@/domain/road/trip';
import { dateInIndia } from '@/domain/time';
import { useClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { refreshReference } from '@/core/road/referenceRefresh';
import { useReference } from '@/stores/reference';
import { Banner } from '../ui/Banner';
import { RetryButton } from '../RetryButton';

/** What stands above the pickers when the road's data is old, or has changed under the user's choice. */
export function TripWarnings({ trip }: { trip: Trip }): ReactElement {
  const { t, date } = useFormat();
  const { interchanges } = useRoad();
  const syncedAt = useReference((state) => state.syncedAt);
  const isChecking = useReference((state) => state.download === 'running');
  const isOld = useClock((now) => syncedAt !== undefined && isOutdated(syncedAt, now));
  return (
    <>
      {isOld && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('tolls.outdated')}
          detail={t('tolls.lastChecked', { when: date(dateInIndia(syncedAt!)) })}
        >
          <RetryButton kind="raised" isBusy={isChecking} onPress={refreshReference} />
        </Banner>
      )}
      {hasLostInterchange(trip, interchanges) && <Banner tone="warning" title={t('road.interchangeGone')} />}
    </>
  );
}
