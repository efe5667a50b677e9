import { Fragment, memo, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/layout';
import { Divider, Row } from '@/components/ui/Row';
import { chooseRoute } from '@/domain/road/journey';
import { isSameTrip, type Trip } from '@/domain/road/trip';
import { shortName } from '@/helpers/placeWords';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { changeTrips, useTrips } from '@/stores/trips';
import { unsaveTrip } from './unsaveTrip';

const SavedTrip = memo(function SavedTrip(props: {
  trip: Trip;
  ends: string;
  isChosen: boolean;
}): ReactElement {
  const { trip, ends, isChosen } = props;
  const format = useFormat();
  const vehicle = format.t(`road.vehicle.${trip.vehicleClass}`);
  return (
    <Inline gap="xs">
      <Stack fills>
        <Row
          role="checkbox"
          aria-checked={isChosen}
          icon={isChosen ? 'star' : 'star-outline'}
          title={ends}
          detail={vehicle}
          onPress={() => changeTrips({ last: trip, hasCalculated: true })}
          testID="saved-trip"
        />
      </Stack>
      <IconButton
        icon="close"
        color="muted"
        label={format.t('plan.removeSaved', { ends, vehicle })}
        onPress={() => unsaveTrip(trip, format)}
        testID="saved-remove"
      />
    </Inline>
  );
});

export function SavedTrips({ current }: { current: Trip }): ReactElement | null {
  const format = useFormat();
  const { interchanges } = useRoad();
  const saved = useTrips((state) => state.saved);

  const shown = saved.flatMap((trip) => {
    const route = chooseRoute(interchanges, trip);
    if (route.state !== 'ready') return [];
    const [entry, exit] = [shortName(route.entry, format), shortName(route.exit, format)];
    return { trip, ends: format.t('plan.fromTo', { entry, exit }) };
  });
  if (shown.length === 0) return null;
  return (
    <Card holdsRows role="group" aria-label={format.t('plan.savedTrips')}>
      {shown.map(({ trip, ends }, index) => (
        <Fragment key={`${trip.entryId} ${trip.exitId} ${trip.vehicleClass}`}>
          {index > 0 && <Divider />}
          <SavedTrip trip={trip} ends={ends} isChosen={isSameTrip(trip, current)} />
        </Fragment>
      ))}
    </Card>
  );
}
