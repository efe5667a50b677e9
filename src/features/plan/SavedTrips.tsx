import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipBar } from '@/components/ui/ChipBar';
import { Stack } from '@/components/ui/layout';
import { chooseRoute } from '@/domain/road/journey';
import { isSameTrip, type Trip } from '@/domain/road/trip';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { changeTrips, useTrips } from '@/stores/trips';
import { useTheme } from '@/theme';
import { shortName } from './planWords';

export function SavedTrips({ current }: { current: Trip }): ReactElement | null {
  const format = useFormat();
  const { interchanges } = useRoad();
  const { isLargeText } = useTheme();
  const saved = useTrips((state) => state.saved);

  const chips = saved.flatMap((trip) => {
    const route = chooseRoute(interchanges, trip);
    if (route.state !== 'ready') return [];
    const ends = format.t('plan.fromTo', {
      entry: shortName(route.entry, format),
      exit: shortName(route.exit, format),
    });
    return (
      <Chip
        key={`${trip.entryId} ${trip.exitId} ${trip.vehicleClass}`}
        icon="star-outline"
        label={`${ends} · ${format.t(`road.vehicle.${trip.vehicleClass}`)}`}
        isOn={isSameTrip(trip, current)}
        onPress={() => changeTrips({ last: trip, hasCalculated: true })}
        testID="saved-trip"
      />
    );
  });
  if (chips.length === 0) return null;
  // With large text one trip is wider than the screen.
  return isLargeText ? <Stack gap="sm">{chips}</Stack> : <ChipBar>{chips}</ChipBar>;
}
