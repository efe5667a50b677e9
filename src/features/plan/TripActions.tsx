import type { ReactElement } from 'react';
import { share } from '@/components/share';
import { showToast } from '@/components/toasts/showToast';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/layout';
import { hasLostInterchange, isSameTrip, MAX_SAVED_TRIPS } from '@/domain/road/trip';
import { useFormat } from '@/hooks/useFormat';
import { changeTrips, useTrips } from '@/stores/trips';
import type { PlannedJourney } from './PlannedJourney';
import { tripMessage } from './planWords';
import { unsaveTrip } from './unsaveTrip';

export function TripActions({ result }: { result: PlannedJourney }): ReactElement {
  const format = useFormat();
  const { t } = format;
  const { trip, reference } = result;
  const saved = useTrips((state) => state.saved);
  const isSaved = saved.some((other) => isSameTrip(other, trip));

  async function save(): Promise<void> {
    // A trip whose interchange has left the road is not on show, so it must not use up a place.
    const shown = saved.filter((other) => !hasLostInterchange(other, reference.interchanges));
    if (shown.length >= MAX_SAVED_TRIPS) return showToast(t('plan.tooManySaved', { max: MAX_SAVED_TRIPS }));
    if (!(await changeTrips({ saved: [...saved, trip] }))) showToast(t('common.saveFailed'));
  }

  return (
    <Columns>
      <Button
        kind="raised"
        icon={isSaved ? 'star' : 'star-outline'}
        label={t(isSaved ? 'plan.unsave' : 'plan.save')}
        onPress={isSaved ? () => unsaveTrip(trip, format) : save}
        testID="plan-save"
      />
      <Button
        kind="raised"
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => share(tripMessage(result, format))}
        testID="plan-share"
      />
    </Columns>
  );
}
