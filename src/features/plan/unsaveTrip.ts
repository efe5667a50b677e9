import { showToast } from '@/components/toasts/showToast';
import { isSameTrip, type Trip } from '@/domain/road/trip';
import type { Format } from '@/helpers/format';
import { changeTrips, useTrips } from '@/stores/trips';

const savedBut = (trip: Trip): Trip[] =>
  useTrips.getState().saved.filter((other) => !isSameTrip(other, trip));

/** Removes a saved trip, and offers to put it back in its place. */
export async function unsaveTrip(trip: Trip, { t }: Format): Promise<void> {
  const place = useTrips.getState().saved.findIndex((other) => isSameTrip(other, trip));

  async function undo(): Promise<void> {
    const saved = savedBut(trip);
    saved.splice(place, 0, trip);
    if (!(await changeTrips({ saved }))) showToast(t('common.saveFailed'));
  }

  const isStored = await changeTrips({ saved: savedBut(trip) });
  showToast(t(isStored ? 'plan.unsaved' : 'common.saveFailed'), { label: t('common.undo'), onPress: undo });
}
