import type { ReactElement } from 'react';
import { hasLostInterchange, type Trip } from '@/domain/road/trip';
import { dateInIndia } from '@/domain/time';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { useReference } from '@/stores/reference';
import { Banner } from '../ui/Banner';
import { RetryRoad } from './RetryRoad';
import { useIsRoadOutdated } from './useIsRoadOutdated';

/** What stands above the pickers when the road's data is old, or has changed under the user's choice. */
export function TripWarnings({ trip }: { trip: Trip }): ReactElement {
  const { t, date } = useFormat();
  const { interchanges } = useRoad();
  const syncedAt = useReference((state) => state.syncedAt);
  const isOld = useIsRoadOutdated();
  return (
    <>
      {isOld && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('tolls.outdated')}
          detail={t('tolls.lastChecked', { when: date(dateInIndia(syncedAt!)) })}
        >
          <RetryRoad kind="raised" />
        </Banner>
      )}
      {hasLostInterchange(trip, interchanges) && <Banner tone="warning" title={t('road.interchangeGone')} />}
    </>
  );
}
