import { memo, type ReactElement } from 'react';
import { StripMap } from '@/components/road/StripMap';
import { Card } from '@/components/ui/Card';
import { towards } from '@/helpers/placeWords';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useDrive } from '@/stores/drive';
import { journeyStops } from './journeyStops';
import type { PlannedJourney } from './PlannedJourney';
import { StartDrive, type OnDrive } from './StartDrive';
import { TripActions } from './TripActions';
import { useOpenIncidents } from './useOpenIncidents';

/** The strip map, and what else can be done with a result. */
export const JourneyDetails = memo(function JourneyDetails({
  result,
  onDrive,
}: {
  result: PlannedJourney;
  onDrive: OnDrive;
}): ReactElement {
  const format = useFormat();
  const { t } = format;
  const now = useNow();
  const { journey } = result.route;
  const { shown } = useOpenIncidents(journey);
  const isDriving = useDrive(({ drive }) => drive !== undefined);

  return (
    <>
      <Card title={t('plan.route', { towards: towards(result.reference, journey.direction, format) })}>
        <StripMap label={t('plan.stripLabel')} stops={journeyStops(result, shown, format, now)} />
      </Card>
      <TripActions result={result} />
      {/* Plan remembers its trip, and has no other way to go without one. */}
      {!isDriving && (
        <StartDrive
          trip={{ vehicleClass: result.trip.vehicleClass }}
          onDrive={onDrive}
          kind="link"
          testID="plan-drive-no-exit"
        />
      )}
    </>
  );
});
