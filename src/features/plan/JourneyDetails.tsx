import { memo, useMemo, useState, type ReactElement } from 'react';
import { FeedAge } from '@/components/incidents/FeedAge';
import { IncidentLinkRow } from '@/components/incidents/IncidentLinkRow';
import { StripMap } from '@/components/road/StripMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { filterFeed } from '@/domain/timeline/feed';
import { towards } from '@/helpers/placeWords';
import { useFeed } from '@/hooks/useAnswer';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { journeyStops } from './journeyStops';
import { LiveTrip, YouOnStrip } from './LiveTrip';
import type { PlannedJourney } from './PlannedJourney';
import { TripActions } from './TripActions';

/** More would bury the plazas. The rest are in History, under "On my trip". */
const MAX_INCIDENTS_SHOWN = 10;

/** All that Plan shows under a result: open incidents, the live position and the strip map. */
export const JourneyDetails = memo(function JourneyDetails({
  result,
}: {
  result: PlannedJourney;
}): ReactElement {
  const format = useFormat();
  const { t } = format;
  const now = useNow();
  const feed = useFeed();
  const [isLive, setIsLive] = useState(false);

  const { journey } = result.route;
  const rows = feed.data?.rows;
  const open = useMemo(() => filterFeed(rows ?? [], { isOpenOnly: true, journey }), [rows, journey]);
  const incidents = open.slice(0, MAX_INCIDENTS_SHOWN);

  return (
    <>
      <FeedAge data={feed.data} isError={feed.isError} />
      {open.length > 0 && (
        <Card title={t('plan.incidents', { count: open.length })}>
          {incidents.map((row) => (
            <IncidentLinkRow key={row.id} row={row} testID="plan-incident" />
          ))}
          {open.length > incidents.length && (
            <Text variant="label" color="secondary">
              {t('plan.moreIncidents')}
            </Text>
          )}
        </Card>
      )}
      <Card title={t('plan.route', { towards: towards(result.reference, journey.direction, format) })}>
        <Button
          icon={isLive ? 'close' : 'navigate-outline'}
          label={t(isLive ? 'plan.live.stop' : 'plan.live.start')}
          onPress={() => setIsLive(!isLive)}
          testID="plan-live"
        />
        {isLive && <LiveTrip result={result} />}
        <StripMap label={t('plan.stripLabel')} stops={journeyStops(result, incidents, format, now)}>
          {(yOf) => isLive && <YouOnStrip journey={journey} yOf={yOf} />}
        </StripMap>
      </Card>
      <TripActions result={result} />
    </>
  );
});
