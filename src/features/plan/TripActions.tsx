import type { ReactElement } from 'react';
import { share } from '@/components/share';
import { showToast } from '@/components/toasts';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/layout';
import { hasLostInterchange, isSameTrip, MAX_SAVED_TRIPS } from '@/domain/road/trip';
import { useFormat } from '@/hooks/useFormat';
import { changeTrips, useTrips } from '@/stores/trips';
import type { PlannedJourney } from './PlannedJourney';
import { tripMessage } from './planWords';

export function TripActions({ result }: { result: PlannedJourney }): ReactElement {
  const format = useFormat();
  const { t } = format;
  const { trip, reference } = result;
  const saved = useTrips((state) => state.saved);
  const others = saved.filter((other) => !isSameTrip(other, trip));
  const isSaved = others.length < saved.length;

  async function toggleSaved(): Promise<void> {
    // A trip whose interchange has left the road is not on show, so it must not use up a place.
    const shown = others.filter((other) => !hasLostInterchange(other, reference.interchanges));
    if (!isSaved && shown.length >= MAX_SAVED_TRIPS)
      return showToast(t('plan.tooManySaved', { max: MAX_SAVED_TRIPS }));
    if (!(await changeTrips({ saved: isSaved ? others : [...others, trip] })))
      showToast(t('common.saveFailed'));
  }

  return (
    <Columns>
      <Button
        kind="raised"
        icon={isSaved ? 'star' : 'star-outline'}
        label={t(isSaved ? 'plan.unsave' : 'plan.save')}
        onPress={toggleSaved}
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
