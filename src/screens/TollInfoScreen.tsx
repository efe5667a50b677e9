import { useState, type ReactElement } from 'react';
import { TripPickers } from '@/components/pickers/TripPickers';
import { DemoNote } from '@/components/road/DemoNote';
import { ReferenceMissing } from '@/components/road/ReferenceMissing';
import { TripWarnings } from '@/components/road/TripWarnings';
import { Banner } from '@/components/ui/Banner';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { TRIP_TYPES, type TripType } from '@/domain/tolls/quote';
import { CheapestFare } from '@/features/tolls/CheapestFare';
import { TollBreakdown } from '@/features/tolls/TollBreakdown';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { usePlannedTrip, useRouteChoice } from '@/hooks/usePlannedTrip';
import { useReference } from '@/stores/reference';
import { changePlannedTrip } from '@/stores/trips';

export function TollInfoScreen(): ReactElement {
  const { t } = useFormat();
  const reference = useReference((state) => state.reference);
  const trip = usePlannedTrip();
  const [tripType, setTripType] = useState<TripType>('single');
  const route = useRouteChoice(trip);
  const date = useToday();

  if (!reference) {
    return (
      <Page>
        <ReferenceMissing title={t('tolls.unavailableOffline')} />
      </Page>
    );
  }

  const question = route.state === 'ready' && { ...route, vehicleClass: trip.vehicleClass, date };
  return (
    <Page>
      <TripWarnings trip={trip} />
      <TripPickers trip={trip} onChange={changePlannedTrip} testIDPrefix="toll" />
      <Segments
        label={t('tolls.tripType')}
        options={TRIP_TYPES.map((value) => ({
          value,
          label: t(`tolls.trip.${value}`),
          testID: `toll-trip-${value}`,
        }))}
        value={tripType}
        onChange={setTripType}
      />
      {route.state !== 'ready' && (
        <Banner tone={route.state === 'samePoint' ? 'danger' : 'neutral'} title={t(`road.${route.state}`)} />
      )}
      {question && <TollBreakdown reference={reference} question={question} tripType={tripType} />}
      {question && <CheapestFare reference={reference} question={question} />}
      <DemoNote />
    </Page>
  );
}
