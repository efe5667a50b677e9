import type { ReactElement } from 'react';
import { StripDot } from '@/components/road/StripMap';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { metresAhead, toMetres } from '@/domain/road/chainage';
import { journeyBetween, liesOn, type Journey } from '@/domain/road/journey';
import { estimateJourney } from '@/domain/tolls/estimate';
import { placeSentence } from '@/helpers/placeWords';
import { useFormat } from '@/hooks/useFormat';
import { useGpsOnShow } from '@/hooks/useGpsOnShow';
import { selectHere, selectPositionStatus, usePosition } from '@/stores/position';
import { EstimateFigures } from './EstimateFigures';
import type { PlannedJourney } from './PlannedJourney';
import { PositionTrouble } from './PositionTrouble';

const useChainage = (): number | undefined => usePosition((state) => selectHere(state)?.chainageM);

/** What is left of the journey from the user's position. */
export function LiveTrip({ result }: { result: PlannedJourney }): ReactElement | null {
  const format = useFormat();
  const { t } = format;
  const status = usePosition(selectPositionStatus);
  const direction = usePosition((state) => state.here?.direction);
  const chainageM = useChainage();
  useGpsOnShow({ asks: true });

  if (status !== 'located') return <PositionTrouble status={status} />;
  if (chainageM === undefined) return <Banner tone="warning" title={t('road.position.offRoad')} />;

  const { reference, question } = result;
  const planned = question.journey;
  const here = (
    <Text variant="label" color="secondary" testID="live-place">
      {placeSentence(reference, { standing: 'on', chainageM, direction }, format)}
    </Text>
  );
  if (metresAhead(chainageM, planned.toM, planned.direction) <= 0) {
    return (
      <>
        {here}
        <Banner tone="neutral" icon="flag-outline" title={t('plan.live.pastExit')} />
      </>
    );
  }

  const left = estimateJourney(reference, { ...question, journey: journeyBetween(chainageM, planned.toM) });
  const next = left.toll.lines[0];
  return (
    <>
      {here}
      {direction && direction !== planned.direction && (
        <Banner tone="warning" title={t('plan.live.wrongWay')} />
      )}
      <Text variant="label" isMedium>
        {t('plan.live.left')}
      </Text>
      <EstimateFigures estimate={left} testIDPrefix="live" />
      <Row
        icon="cash-outline"
        caption={next && t('plan.live.nextPlaza')}
        title={next ? format.name(next.paidAt) : t('plan.live.noPlazaLeft')}
        detail={
          next &&
          t('plan.live.ahead', {
            distance: format.distance(Math.abs(toMetres(next.paidAt.chainageKm) - chainageM)),
          })
        }
        value={next?.fare === undefined ? undefined : format.rupees(next.fare)}
        testID="live-next-plaza"
      />
    </>
  );
}

/** Follows the position by itself, so that a fix does not redraw the strip. */
export function YouOnStrip({
  journey,
  yOf,
}: {
  journey: Journey;
  yOf: (chainageM: number) => number;
}): ReactElement | null {
  const chainageM = useChainage();
  return chainageM !== undefined && liesOn(journey, chainageM) ? <StripDot y={yOf(chainageM)} /> : null;
}
